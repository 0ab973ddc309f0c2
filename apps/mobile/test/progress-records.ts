import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { ACTIVE_PLAN_RECORD_ID, type Exercise, findGripPair, type MaxTest } from '@hangboard/core';
import {
  buildExercise,
  buildPlan,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
  createTestId,
} from '@hangboard/core/testing';

const RECORD_FIELDS = { updatedAt: '2026-11-01T09:00:00.000Z', deleted: false };
const GRIPS = findBuiltInBoard(INITIAL_BOARD_ID)?.grips ?? [];
const EDGE_20_MM = findGripPair(GRIPS, GRIPS.find(({ number }) => number === 10)?.id ?? '');

/** Two sets of two 5 s hangs on the 20 mm edge, which take 24 s. */
export function buildEdgeExercise(overrides: Partial<Exercise> = {}) {
  const timing = { hangSec: 5, restSec: 1, reps: 2, sets: 2, setRestSec: 2 };
  return buildExercise({ ...EDGE_20_MM, ...timing, gripPosition: 'halfCrimp', ...overrides });
}

export function buildEdgeWorkout(date: string, overrides: Partial<Exercise> = {}) {
  return buildWorkout({ date, exercises: [buildWorkoutExercise(buildEdgeExercise(overrides))] });
}

/** An active plan of two sessions with the same edge exercises. */
export function buildActivePlanRecords(...exerciseOverrides: Partial<Exercise>[]) {
  const sessions = [1, 2].map((week) =>
    buildSession({ week, title: 'Max hangs', exercises: exerciseOverrides.map(buildEdgeExercise) }),
  );
  const plan = buildPlan({ weeks: 2, sessions });
  return {
    plans: [plan],
    activePlan: [{ ...RECORD_FIELDS, id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id }],
  };
}

export function buildBodyWeight(date: string, weightKg: number) {
  return { ...RECORD_FIELDS, id: createTestId(), date, weightKg };
}

/** +30 kg at 70 kg body weight, on the 20 mm edge. */
export function buildMaxTest(date: string): MaxTest {
  return {
    ...RECORD_FIELDS,
    id: createTestId(),
    date,
    depthMm: 20,
    gripPosition: 'halfCrimp',
    movement: 'hang',
    hand: 'both',
    bodyWeightKg: 70,
    addedKg: 30,
  };
}
