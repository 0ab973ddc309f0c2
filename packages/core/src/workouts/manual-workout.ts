import { z } from 'zod';

import type { Grip } from '../boards';
import { findDayStartMs, formatLocalDate } from '../common';
import type { Exercise } from '../plans';
import { calculateDurationSec } from '../timeline';
import {
  type GripSnapshot,
  type WorkoutDraft,
  type WorkoutExercise,
  workoutSchema,
} from './workout';
import {
  calculateWorkoutTotals,
  createPlannedSets,
  replaceWorkoutExercises,
} from './workout-results';

const NOON_OFFSET_MS = 12 * 3_600_000;

export const MAX_WORKOUT_DURATION_MIN = 1_440;
const DURATION_MESSAGE = `Enter 0 to ${MAX_WORKOUT_DURATION_MIN} minutes`;

/** The fields that the user types when adding or correcting a workout. */
export const editedWorkoutSchema = workoutSchema.pick({ title: true, bodyWeightKg: true }).extend({
  durationSec: z
    .number(DURATION_MESSAGE)
    .min(0, DURATION_MESSAGE)
    .max(MAX_WORKOUT_DURATION_MIN * 60, DURATION_MESSAGE),
  exercises: z.array(z.unknown()).min(1, 'Add at least one exercise'),
});

export type ExerciseGrips = Pick<WorkoutExercise, 'leftGrip' | 'rightGrip'>;

function findGripSnapshot(grips: readonly Grip[], gripId: string | null): GripSnapshot | null {
  const grip = grips.find(({ id }) => id === gripId);
  if (!grip) return null;
  const { number, type, depthMm, fingerCount } = grip;
  return { number, type, depthMm, fingerCount };
}

/** Copies the grips of `exercise` from its board's `grips`. */
export function findExerciseGrips(exercise: Exercise, grips: readonly Grip[]): ExerciseGrips {
  return {
    leftGrip: findGripSnapshot(grips, exercise.leftGripId),
    rightGrip: findGripSnapshot(grips, exercise.rightGripId),
  };
}

/** Logs `exercise` as planned. */
export function createWorkoutExercise(exercise: Exercise, grips: readonly Grip[]): WorkoutExercise {
  return { exercise, ...findExerciseGrips(exercise, grips), sets: createPlannedSets(exercise) };
}

/** Returns the `startedAt` of a workout that is logged by hand: now, or noon on an earlier `date`. */
export function calculateManualStartedAt(date: string, nowMs: number, timeZone: string): string {
  const isToday = date === formatLocalDate(nowMs, timeZone);
  return new Date(isToday ? nowMs : findDayStartMs(date, timeZone) + NOON_OFFSET_MS).toISOString();
}

function calculatePlannedDurationSec(exercises: readonly WorkoutExercise[]): number {
  return calculateDurationSec(
    exercises.map(({ exercise }) => exercise),
    0,
  );
}

/** Replaces the exercises. A duration that was neither measured nor typed follows them. */
export function replanWorkout(workout: WorkoutDraft, exercises: WorkoutExercise[]): WorkoutDraft {
  const isEstimated = workout.durationSec === calculatePlannedDurationSec(workout.exercises);
  const durationSec = isEstimated ? calculatePlannedDurationSec(exercises) : workout.durationSec;
  return { ...replaceWorkoutExercises(workout, exercises), durationSec };
}

type ManualWorkoutInput = Pick<WorkoutDraft, 'id' | 'title' | 'date' | 'startedAt' | 'exercises'> &
  Partial<Pick<WorkoutDraft, 'planId' | 'sessionId' | 'boardId' | 'boardName' | 'isDeload'>>;

/** Creates a workout that the timer did not run. It lasts as long as its exercises are planned. */
export function createManualWorkout(input: ManualWorkoutInput): WorkoutDraft {
  const { repsDone, repsPlanned } = calculateWorkoutTotals(input.exercises);
  return {
    planId: null,
    sessionId: null,
    boardId: null,
    boardName: null,
    isDeload: false,
    durationSec: calculatePlannedDurationSec(input.exercises),
    repsDone,
    repsPlanned,
    effort: null,
    note: '',
    bodyWeightKg: null,
    ...input,
  };
}
