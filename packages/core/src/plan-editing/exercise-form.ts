import { getAddedKgRange } from '../workouts';
import { type Exercise, type ExerciseKind, exerciseSchema } from '../plans';
import { type ExerciseTiming, isCountedMovement } from '../timeline';

type ExerciseType = Pick<Exercise, 'kind' | 'movement'>;

const HANG_TIMINGS: Record<ExerciseKind, ExerciseTiming> = {
  strength: { hangSec: 10, restSec: 50, reps: 3, sets: 3, setRestSec: 180 },
  powerEndurance: { hangSec: 7, restSec: 3, reps: 6, sets: 3, setRestSec: 180 },
};
const COUNTED_TIMING: ExerciseTiming = {
  hangSec: 3,
  restSec: 0,
  reps: 5,
  sets: 3,
  setRestSec: 120,
};
export const TIMING_FIELDS = ['hangSec', 'restSec', 'reps', 'sets', 'setRestSec'] as const;

function getDefaultTiming(type: ExerciseType): ExerciseTiming {
  return isCountedMovement(type) ? COUNTED_TIMING : HANG_TIMINGS[type.kind];
}

/** Returns the default timing of `nextType`, unless the user has changed that of `exercise`. */
export function selectTiming(
  exercise: ExerciseType & ExerciseTiming,
  nextType: ExerciseType,
): ExerciseTiming {
  const defaultTiming = getDefaultTiming(exercise);
  const isDefault = TIMING_FIELDS.every((field) => exercise[field] === defaultTiming[field]);
  return isDefault ? getDefaultTiming(nextType) : exercise;
}

export function createExercise(id: string): Exercise {
  return {
    id,
    kind: 'strength',
    leftGripId: null,
    rightGripId: null,
    ...HANG_TIMINGS.strength,
    addedKg: 0,
    note: '',
  };
}

/**
 * Clears the values that the other choices of `exercise` make irrelevant. The form hides their
 * fields, so they must neither block saving nor reach the runner.
 */
export function normalizeExercise(exercise: Exercise): Exercise {
  const isFeetDown = exercise.movement !== 'lift' && exercise.isFeetDown === true;
  const loadPercent = isFeetDown ? undefined : exercise.loadPercent;
  return {
    ...exercise,
    leftGripId: exercise.handMode === 'right' ? null : exercise.leftGripId,
    rightGripId: exercise.handMode === 'left' ? null : exercise.rightGripId,
    movementName: exercise.movement === 'other' ? (exercise.movementName ?? '').trim() : undefined,
    isFeetDown: isFeetDown || undefined,
    loadPercent,
    addedKg: isFeetDown || loadPercent !== undefined ? 0 : exercise.addedKg,
    note: exercise.note.trim(),
  };
}

/** Validates the result of `normalizeExercise`. */
export const exerciseFormSchema = exerciseSchema.refine(
  (exercise) => exercise.addedKg >= getAddedKgRange(exercise).min,
  { path: ['addedKg'], message: 'A lift cannot have a negative weight' },
);
