import { type BuiltInBoard, findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { type CustomBoard, idSchema } from '@hangboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import type { DatabaseReader, Transaction } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { findRecord, listRecords } from '../../database/record-store';

export type Board = (BuiltInBoard & { isBuiltIn: true }) | (CustomBoard & { isBuiltIn: false });

export const DEFAULT_BOARD_ID: LocalValue<string> = { key: 'defaultBoardId', schema: idSchema };

const BOARD_TOPICS = ['boards', 'boardMeasurements'];

/** The grips of a built-in board include the user's own measurements. */
export async function findBoard(reader: DatabaseReader, id: string): Promise<Board | null> {
  const builtInBoard = findBuiltInBoard(id);
  if (!builtInBoard) {
    const customBoard = await findRecord(reader, 'boards', id);
    return customBoard && { ...customBoard, isBuiltIn: false };
  }
  const measurements = await findRecord(reader, 'boardMeasurements', id);
  const grips = builtInBoard.grips.map((grip) => {
    const measurement = measurements?.grips.find((candidate) => candidate.id === grip.id);
    if (!measurement) return grip;
    return { ...grip, depthMm: measurement.depthMm, fingerCount: measurement.fingerCount };
  });
  return { ...builtInBoard, grips, isBuiltIn: true };
}

/** Returns the initial board when none was chosen, or when the chosen one was deleted. */
export async function readDefaultBoard(reader: DatabaseReader): Promise<Board> {
  const boardId = (await readLocalValue(reader, DEFAULT_BOARD_ID)) ?? INITIAL_BOARD_ID;
  const board = (await findBoard(reader, boardId)) ?? (await findBoard(reader, INITIAL_BOARD_ID));
  if (!board) throw new Error(`The catalog has no board with id ${INITIAL_BOARD_ID}`);
  return board;
}

export function setDefaultBoard(transaction: Transaction, boardId: string): Promise<void> {
  return writeLocalValue(transaction, DEFAULT_BOARD_ID, boardId);
}

export function useBoard(id: string | null | undefined): UseQueryResult<Board | null> {
  return useDatabaseQuery({
    queryKey: ['board', id],
    topics: BOARD_TOPICS,
    read: (reader) => findBoard(reader, id ?? ''),
  });
}

export function useDefaultBoard(): UseQueryResult<Board> {
  return useDatabaseQuery({
    queryKey: ['defaultBoard'],
    topics: [...BOARD_TOPICS, DEFAULT_BOARD_ID.key],
    read: readDefaultBoard,
  });
}

/** Newest first. */
export function useCustomBoards(): UseQueryResult<CustomBoard[]> {
  return useDatabaseQuery({
    queryKey: ['customBoards'],
    topics: ['boards'],
    read: async (reader) => {
      const boards = await listRecords(reader, 'boards');
      return boards.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    },
  });
}
