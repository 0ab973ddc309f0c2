import { type CustomBoard, findGripPair, type GripPair } from '@hangboard/core';
import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  createTestId,
} from '@hangboard/core/testing';

import { findBuiltInBoard, INITIAL_BOARD_ID } from '../src';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

/** "Garage board", with a 20 mm edge (1) and a jug (2). */
export function buildCustomBoard(overrides: Partial<CustomBoard> = {}): CustomBoard {
  return {
    id: createTestId(),
    updatedAt: TIMESTAMP,
    deleted: false,
    name: 'Garage board',
    maker: null,
    photoFileName: `${createTestId()}.jpg`,
    aspectRatio: 2,
    grips: [
      buildGrip({
        number: 1,
        side: 'center',
        type: 'edge',
        depthMm: 20,
        fingerCount: null,
        x: 0.25,
        y: 0.5,
      }),
      buildGrip({
        number: 2,
        side: 'center',
        type: 'jug',
        depthMm: null,
        fingerCount: null,
        x: 0.5,
        y: 0.1,
      }),
    ],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** "Winter strength", whose only exercise hangs on the first grip of `board`. */
export function buildPlanOnBoard(board: CustomBoard) {
  const gripId = board.grips[0]?.id ?? null;
  const exercise = buildExercise({ leftGripId: gripId, rightGripId: gripId });
  return buildPlan({ boardId: board.id, sessions: [buildSession({ exercises: [exercise] })] });
}

/** Returns the ids of the grips with `gripNumber` on the Beastmaker 1000. */
export function getGripPair(gripNumber: number): GripPair {
  const grips = findBuiltInBoard(INITIAL_BOARD_ID)?.grips ?? [];
  const grip = grips.find(({ number }) => number === gripNumber);
  if (!grip) throw new RangeError(`gripNumber must be on the board, received ${gripNumber}`);
  return findGripPair(grips, grip.id);
}
