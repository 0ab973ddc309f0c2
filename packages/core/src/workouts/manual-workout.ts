import type { Grip } from '../boards';
import { findDayStartMs, formatLocalDate } from '../common';
import type { Exercise } from '../plans';
import { calculateDurationSec } from '../timeline';
import type { GripSnapshot, WorkoutDraft, WorkoutExercise } from './workout';
import { calculateWorkoutTotals, createPlannedSets } from './workout-results';

const NOON_OFFSET_MS = 12 * 3_600_000;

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

type ManualWorkoutInput = Pick<WorkoutDraft, 'id' | 'title' | 'date' | 'startedAt' | 'exercises'> &
  Partial<Pick<WorkoutDraft, 'planId' | 'sessionId' | 'boardId' | 'boardName' | 'isDeload'>>;

/** Creates a workout that the timer did not run. It lasts as long as its exercises are planned. */
export function createManualWorkout(input: ManualWorkoutInput): WorkoutDraft {
  const { repsDone, repsPlanned } = calculateWorkoutTotals(input.exercises);
  const plannedExercises = input.exercises.map(({ exercise }) => exercise);
  return {
    planId: null,
    sessionId: null,
    boardId: null,
    boardName: null,
    isDeload: false,
    durationSec: calculateDurationSec(plannedExercises, 0),
    repsDone,
    repsPlanned,
    effort: null,
    note: '',
    bodyWeightKg: null,
    ...input,
  };
}
