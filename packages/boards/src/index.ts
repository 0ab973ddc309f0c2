import { createDeterministicId } from '@hangboard/core';

import type { BuiltInBoard } from './built-in-board';
import { BUILT_IN_BOARD_SUMMARIES, GRIPS_JSON_BY_SLUG } from './catalog.generated';
import { type PackedGrip, unpackGrip } from './packed-grip';

export type * from './built-in-board';
/** Featured boards first, then by maker and name. */
export { BUILT_IN_BOARD_SUMMARIES };

/** The Beastmaker 1000: the default board until the user chooses one. */
export const INITIAL_BOARD_ID = createDeterministicId('board', 'beastmaker-1000');

const loadedBoardsById = new Map<string, BuiltInBoard>();

/** Parses the board's grips on the first call, and returns the same object on later calls. */
export function findBuiltInBoard(id: string): BuiltInBoard | undefined {
  const loadedBoard = loadedBoardsById.get(id);
  if (loadedBoard) return loadedBoard;

  const summary = BUILT_IN_BOARD_SUMMARIES.find((candidate) => candidate.id === id);
  const gripsJson = summary && GRIPS_JSON_BY_SLUG[summary.slug];
  if (!summary || !gripsJson) return undefined;

  const board = { ...summary, grips: (JSON.parse(gripsJson) as PackedGrip[]).map(unpackGrip) };
  loadedBoardsById.set(id, board);
  return board;
}
