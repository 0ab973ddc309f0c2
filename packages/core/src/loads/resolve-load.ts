import type { Exercise, Hand } from '../plans';
import { listExerciseHands, listLoadedGrips } from '../progress';
import { type ExerciseGrips, getAddedKgRange } from '../workouts';
import { roundDownToIncrement } from './load-increments';
import {
  calculateMaxLoadKg,
  formatTestKey,
  listCurrentTests,
  type TestConditions,
} from './max-tests';
import type { MaxTest } from './measurements';

export interface LoadContext {
  tests: readonly MaxTest[];
  bodyWeightKg: number | null;
  smallestWeightKg: number;
}

export type LoadResolution =
  | { status: 'resolved'; addedKg: number }
  /** No test can match: the depth or the grip position is unknown, or the depths differ. */
  | { status: 'untestable' }
  | { status: 'testMissing'; conditions: TestConditions }
  | { status: 'bodyWeightMissing' }
  /** `addedKg` is the computed load, which the limits of an exercise do not allow. */
  | { status: 'outOfRange'; addedKg: number };

function findTestConditions(
  { gripPosition, movement = 'hang' }: Exercise,
  grips: ExerciseGrips,
  hand: Hand,
): TestConditions | null {
  const [depthMm, otherDepthMm = depthMm] = listLoadedGrips(grips, hand).map(
    (grip) => grip.depthMm,
  );
  if (!depthMm || depthMm !== otherDepthMm || !gripPosition) return null;
  return { depthMm, gripPosition, movement, hand };
}

/**
 * Returns the added weight at which `exercise` starts. With `loadPercent`, that is a share of the
 * latest matching test, of the weaker hand where the hands alternate, rounded down.
 */
export function resolveLoad(
  exercise: Exercise,
  grips: ExerciseGrips,
  { tests, bodyWeightKg, smallestWeightKg }: LoadContext,
): LoadResolution {
  const { loadPercent, movement } = exercise;
  const hasTotalLoad = movement === 'lift' || !exercise.isFeetDown;
  if (loadPercent === undefined || !hasTotalLoad) {
    return { status: 'resolved', addedKg: exercise.addedKg };
  }

  const currentTests = listCurrentTests(tests);
  let maxLoadKg = Infinity;
  for (const hand of listExerciseHands(exercise)) {
    const conditions = findTestConditions(exercise, grips, hand);
    if (!conditions) return { status: 'untestable' };
    const test = currentTests.find((each) => formatTestKey(each) === formatTestKey(conditions));
    if (!test) return { status: 'testMissing', conditions };
    maxLoadKg = Math.min(maxLoadKg, calculateMaxLoadKg(test));
  }

  const carriedBodyWeightKg = movement === 'lift' ? 0 : bodyWeightKg;
  if (carriedBodyWeightKg === null) return { status: 'bodyWeightMissing' };
  const exactAddedKg = (maxLoadKg * loadPercent) / 100 - carriedBodyWeightKg;
  const addedKg = roundDownToIncrement(exactAddedKg, smallestWeightKg);
  const { min, max } = getAddedKgRange(exercise);
  return { status: addedKg < min || addedKg > max ? 'outOfRange' : 'resolved', addedKg };
}
