import { z } from 'zod';

import { createIntegerSchema } from '../common';
import type { Exercise, Hand } from '../plans';
import { getRepHand } from '../timeline';
import { createLoadSchema } from './load-limits';
import type { WorkoutDraft, WorkoutExercise, WorkoutSet } from './workout';

export const MAX_SET_HANG_TIME_SEC = 3_600;

export interface SetTotals {
  repsDone: number;
  repsPlanned: number;
  hangTimeSec: number;
}

export interface SetLocation {
  exerciseIndex: number;
  /** The index in `sets`, which differs from `setIndex` when the hands alternate. */
  entryIndex: number;
}

export type SetCorrection = Partial<Pick<WorkoutSet, 'repsDone' | 'addedKg' | 'hangTimeSec'>>;

export function createSetCorrectionSchema(
  exercise: Exercise,
  set: WorkoutSet,
): z.ZodObject<Record<keyof SetCorrection, z.ZodNumber>> {
  return z.object({
    repsDone: createIntegerSchema({ min: 0, max: set.repsPlanned }, 'reps'),
    addedKg: createLoadSchema(exercise),
    hangTimeSec: createIntegerSchema({ min: 0, max: MAX_SET_HANG_TIME_SEC }, 'seconds'),
  });
}

export function calculateSetTotals(sets: readonly WorkoutSet[]): SetTotals {
  const totals = { repsDone: 0, repsPlanned: 0, hangTimeSec: 0 };
  for (const set of sets) {
    totals.repsDone += set.repsDone;
    totals.repsPlanned += set.repsPlanned;
    totals.hangTimeSec += set.hangTimeSec;
  }
  return totals;
}

export function calculateWorkoutTotals(exercises: readonly WorkoutExercise[]): SetTotals {
  return calculateSetTotals(exercises.flatMap((exercise) => exercise.sets));
}

function listRepCountsByHand(exercise: Exercise, setIndex: number): [Hand, number][] {
  const repCountsByHand = new Map<Hand, number>();
  for (let repIndex = 0; repIndex < exercise.reps; repIndex++) {
    const hand = getRepHand(exercise, setIndex, repIndex);
    repCountsByHand.set(hand, (repCountsByHand.get(hand) ?? 0) + 1);
  }
  return [...repCountsByHand];
}

/** Returns the sets of `exercise` with every rep done at the planned load. */
export function createPlannedSets(exercise: Exercise): WorkoutSet[] {
  return Array.from({ length: exercise.sets }, (_, setIndex) =>
    listRepCountsByHand(exercise, setIndex).map(([hand, repCount]) => ({
      setIndex,
      hand,
      repsPlanned: repCount,
      repsDone: repCount,
      addedKg: exercise.addedKg,
      hangTimeSec: repCount * exercise.hangSec,
    })),
  ).flat();
}

/** Returns `workout` with `exercises` and the rep counts that follow from them. */
export function replaceWorkoutExercises<Draft extends WorkoutDraft>(
  workout: Draft,
  exercises: WorkoutExercise[],
): Draft {
  const { repsDone, repsPlanned } = calculateWorkoutTotals(exercises);
  return { ...workout, exercises, repsDone, repsPlanned };
}

function correctSet(set: WorkoutSet, exercise: Exercise, correction: SetCorrection): WorkoutSet {
  const repsDone = correction.repsDone ?? set.repsDone;
  // A to-failure rep has no fixed length, so the set keeps its measured average.
  const repTimeSec = set.repsDone > 0 ? set.hangTimeSec / set.repsDone : exercise.hangSec;
  return { ...set, hangTimeSec: repsDone * repTimeSec, ...correction };
}

/** Applies `correction` to one set, and updates its hang time and the workout's rep counts. */
export function correctWorkoutSet<Draft extends WorkoutDraft>(
  workout: Draft,
  { exerciseIndex, entryIndex }: SetLocation,
  correction: SetCorrection,
): Draft {
  const exercises = workout.exercises.map((workoutExercise, index) => {
    if (index !== exerciseIndex) return workoutExercise;
    const sets = workoutExercise.sets.map((set, setEntryIndex) =>
      setEntryIndex === entryIndex ? correctSet(set, workoutExercise.exercise, correction) : set,
    );
    return { ...workoutExercise, sets };
  });
  return replaceWorkoutExercises(workout, exercises);
}

/** Copies the load of one set to every set of its exercise. */
export function correctExerciseLoad<Draft extends WorkoutDraft>(
  workout: Draft,
  { exerciseIndex, entryIndex }: SetLocation,
): Draft {
  const exercises = workout.exercises.map((workoutExercise, index) => {
    const addedKg = workoutExercise.sets[entryIndex]?.addedKg;
    if (index !== exerciseIndex || addedKg === undefined) return workoutExercise;
    return { ...workoutExercise, sets: workoutExercise.sets.map((set) => ({ ...set, addedKg })) };
  });
  return { ...workout, exercises };
}
