import { ACTIVE_PLAN_RECORD_ID, type Exercise, type MaxTest } from '../src';
import {
  buildExercise,
  buildPlan,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
  createTestId,
} from './builders';

const RECORD_FIELDS = { updatedAt: '2026-11-01T09:00:00.000Z', deleted: false };
/** Grip 10 of the Beastmaker 1000, whose ids never change. */
const EDGE_20_MM = {
  leftGripId: 'caf1cb5a-c0cc-4fbe-9212-cab90bb1b79a',
  rightGripId: 'b4ee1c58-997c-4419-9a8d-c38bd417d9af',
};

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
