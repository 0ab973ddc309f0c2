import { type BuiltInBoard, findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import type { UseQueryResult } from '@tanstack/react-query';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';

export type Board = BuiltInBoard;

export function findBoard(_reader: DatabaseReader, id: string): Promise<Board | null> {
  return Promise.resolve(findBuiltInBoard(id) ?? null);
}

export function useBoard(id: string | null | undefined): UseQueryResult<Board | null> {
  return useDatabaseQuery({
    queryKey: ['board', id],
    topics: ['boards'],
    read: (reader) => findBoard(reader, id ?? ''),
  });
}

export function useDefaultBoard(): UseQueryResult<Board> {
  return useBoard(INITIAL_BOARD_ID) as UseQueryResult<Board>;
}
