import {
  assignExerciseIds,
  exerciseSchema,
  expandExercises,
  expandLibraryPlan,
  LIBRARY_PLANS,
  LIBRARY_WORKOUTS,
  mapExercisesToBoard,
  mapPlanToBoard,
} from '@hangboard/core';
import { createTestId } from '@hangboard/core/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { findBuiltInBoard, INITIAL_BOARD_ID } from '../src';
import { BUILT_IN_BOARDS, listSafetyViolations } from './grip-safety';

const PLANS = LIBRARY_PLANS.map((entry) =>
  expandLibraryPlan(entry, {
    boardId: INITIAL_BOARD_ID,
    createdAt: '2027-01-04T09:00:00.000Z',
    createId: createTestId,
  }),
);
const WORKOUTS = LIBRARY_WORKOUTS.map((entry) => ({
  ...entry,
  exercises: assignExerciseIds(expandExercises(entry), createTestId),
}));

function mapLibraryToBoard(board) {
  const plans = PLANS.map(({ name, level, ...plan }) => {
    const mapping = mapPlanToBoard({ plan: { ...plan, level }, fromGrips: [], toBoard: board });
    const exercises = mapping.plan.sessions.flatMap((session) => session.exercises);
    return { name, level, exercises, substitutions: mapping.substitutions };
  });
  const workouts = WORKOUTS.map(({ name, level, exercises }) => ({
    name,
    level,
    ...mapExercisesToBoard(exercises, { fromGrips: [], toGrips: board.grips, level }),
  }));
  return [...plans, ...workouts];
}

describe.each(BUILT_IN_BOARDS)('every library entry on $slug', (board) => {
  let entries = [];

  beforeAll(() => {
    entries = mapLibraryToBoard(board);
  });

  afterAll(() => {
    entries = [];
  });

  it('passes the exercise schema', () => {
    const invalidEntries = entries.filter(({ exercises }) =>
      exercises.some((exercise) => !exerciseSchema.safeParse(exercise).success),
    );
    expect(invalidEntries.map(({ name }) => name)).toEqual([]);
  });

  it('uses only safe grips of the board', () => {
    const violations = entries.flatMap(({ name, level, exercises }) =>
      exercises
        .flatMap((exercise) => listSafetyViolations(exercise, board, level))
        .map((violation) => `${name}: ${violation}`),
    );
    expect([...new Set(violations)]).toEqual([]);
  });

  it('asks once for each target that has no grip', () => {
    for (const { exercises, substitutions } of entries) {
      const missingTargets = exercises
        .filter(({ leftGripId, targetGrip }) => leftGripId === null && targetGrip)
        .map(({ targetGrip }) => JSON.stringify(targetGrip));
      const questions = substitutions.filter(({ option }) => option === undefined);
      expect(questions).toHaveLength(new Set(missingTargets).size);
    }
  });
});

describe('the library on the initial board', () => {
  it('needs no choice from the user', () => {
    const entries = mapLibraryToBoard(findBuiltInBoard(INITIAL_BOARD_ID));
    const substitutions = entries.flatMap((entry) => entry.substitutions);
    expect(substitutions.filter(({ option }) => option === undefined)).toEqual([]);
  });
});
