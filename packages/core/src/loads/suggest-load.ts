import { countDaysBetween } from '../common';
import type { Exercise } from '../plans';
import {
  calculateSetTotals,
  calculateTotalLoadKg,
  getAddedKgRange,
  type WorkoutExercise,
} from '../workouts';
import { isSameLoad, roundDownToIncrement } from './load-increments';

const MAX_RAISE_FRACTION = 0.025;
const MISSED_REPS_REDUCTION_FRACTION = 0.05;
const BREAK_REDUCTION_FRACTION = 0.1;
const MIN_HELD_FRACTION = 0.8;
const BREAK_DAY_COUNT = 21;
const EFFORT = { steady: 2, hard: 4, limit: 5 };

export type SuggestionReason =
  | 'feltEasy'
  | 'feltSolid'
  | 'feltHard'
  | 'missedReps'
  | 'missedManyReps'
  | 'missedRepsAtLimit'
  | 'deload'
  | 'effortMissing'
  | 'loadVaried'
  | 'heldToFailure'
  | 'feetDown'
  | 'bodyWeightMissing'
  | 'incrementTooLarge'
  | 'loadAtLimit'
  | 'longBreak';

export interface LoadSuggestion {
  action: 'raise' | 'hold' | 'lower';
  addedKg: number;
  reason: SuggestionReason;
}

export interface SuggestionContext {
  effort: number | null;
  isDeload: boolean;
  bodyWeightKg: number | null;
  smallestWeightKg: number;
}

type ExerciseResult = Pick<WorkoutExercise, 'exercise' | 'sets'>;
type WeightContext = Pick<SuggestionContext, 'bodyWeightKg' | 'smallestWeightKg'>;

function holdLoad(addedKg: number, reason: SuggestionReason): LoadSuggestion {
  return { action: 'hold', addedKg, reason };
}

/** Takes off `fraction` of the total load in whole increments, and at least one increment. */
function calculateReducedKg(
  exercise: Exercise,
  addedKg: number,
  fraction: number,
  { bodyWeightKg, smallestWeightKg }: WeightContext,
): number {
  const totalLoadKg = calculateTotalLoadKg({ exercise, addedKg, bodyWeightKg }) ?? addedKg;
  const changeKg = roundDownToIncrement(-totalLoadKg * fraction, smallestWeightKg);
  return Math.max(addedKg + Math.min(changeKg, -smallestWeightKg), getAddedKgRange(exercise).min);
}

function suggestAfterMissedReps(
  { exercise, sets }: ExerciseResult,
  context: SuggestionContext,
): LoadSuggestion {
  const { repsDone, repsPlanned } = calculateSetTotals(sets);
  const lightestKg = Math.min(...sets.map((set) => set.addedKg));
  // Reps missed in an easy session were skipped, not failed.
  const feltEasy = context.effort !== null && context.effort <= EFFORT.steady;
  const missedMany = repsDone / repsPlanned < MIN_HELD_FRACTION && !feltEasy;
  if (!missedMany && context.effort !== EFFORT.limit) return holdLoad(lightestKg, 'missedReps');

  const addedKg = calculateReducedKg(exercise, lightestKg, MISSED_REPS_REDUCTION_FRACTION, context);
  if (addedKg >= lightestKg) return holdLoad(lightestKg, 'missedReps');
  return { action: 'lower', addedKg, reason: missedMany ? 'missedManyReps' : 'missedRepsAtLimit' };
}

function suggestRaise(
  exercise: Exercise,
  addedKg: number,
  { effort, bodyWeightKg, smallestWeightKg }: SuggestionContext,
): LoadSuggestion {
  if (effort === null) return holdLoad(addedKg, 'effortMissing');
  if (effort >= EFFORT.hard) return holdLoad(addedKg, 'feltHard');
  const totalLoadKg = calculateTotalLoadKg({ exercise, addedKg, bodyWeightKg });
  if (totalLoadKg === null) return holdLoad(addedKg, 'bodyWeightMissing');

  const maxRaiseKg = roundDownToIncrement(totalLoadKg * MAX_RAISE_FRACTION, smallestWeightKg);
  if (maxRaiseKg <= 0) return holdLoad(addedKg, 'incrementTooLarge');
  const feltEasy = effort <= EFFORT.steady;
  const raisedKg = addedKg + (feltEasy ? maxRaiseKg : smallestWeightKg);
  if (raisedKg > getAddedKgRange(exercise).max) return holdLoad(addedKg, 'loadAtLimit');
  return { action: 'raise', addedKg: raisedKg, reason: feltEasy ? 'feltEasy' : 'feltSolid' };
}

/**
 * Returns the load for the next time, by the rules in docs/progression.md.
 * Returns null for a warm-up and for an exercise in which no rep was held.
 */
export function suggestNextLoad(
  result: ExerciseResult,
  context: SuggestionContext,
): LoadSuggestion | null {
  const { exercise, sets } = result;
  const { repsDone, repsPlanned } = calculateSetTotals(sets);
  const lastKg = sets.at(-1)?.addedKg;
  if (exercise.isWarmUp || repsDone === 0 || lastKg === undefined) return null;

  if (exercise.isFeetDown && exercise.movement !== 'lift') return holdLoad(lastKg, 'feetDown');
  if (repsDone < repsPlanned) return suggestAfterMissedReps(result, context);
  if (context.isDeload) return holdLoad(lastKg, 'deload');
  if (exercise.isToFailure) return holdLoad(lastKg, 'heldToFailure');
  if (sets.some((set) => !isSameLoad(set.addedKg, lastKg))) return holdLoad(lastKg, 'loadVaried');
  return suggestRaise(exercise, lastKg, context);
}

export function isLongBreak(lastWorkoutDate: string, today: string): boolean {
  return countDaysBetween(lastWorkoutDate, today) >= BREAK_DAY_COUNT;
}

/** Returns a load below `lastAddedKg`, or null where there is no weight to take off. */
export function suggestLoadAfterBreak(
  exercise: Exercise,
  lastAddedKg: number,
  context: WeightContext,
): LoadSuggestion | null {
  if (exercise.isFeetDown && exercise.movement !== 'lift') return null;
  const addedKg = calculateReducedKg(exercise, lastAddedKg, BREAK_REDUCTION_FRACTION, context);
  return addedKg < lastAddedKg ? { action: 'lower', addedKg, reason: 'longBreak' } : null;
}
