import type { Exercise, GripPosition, Hand } from '../plans';
import { listExerciseHands, listLoadedGrips } from '../progress';
import { clampAddedKg, type ExerciseGrips, getAddedKgRange } from '../workouts';
import { roundDownToIncrement } from './load-increments';
import {
  calculateMaxLoadKg,
  formatTestKey,
  listCurrentTests,
  type TestConditions,
} from './max-tests';
import type { MaxTest } from './measurements';

const FINGER_COUNTS: Partial<Record<GripPosition, number>> = {
  openHand: 4,
  halfCrimp: 4,
  fullCrimp: 4,
  threeFingerDrag: 3,
};
const NOMINAL_BODY_WEIGHT_KG = 70;

export interface LoadContext {
  tests: readonly MaxTest[];
  bodyWeightKg: number | null;
  smallestWeightKg: number;
}

export type LoadResolution =
  | { status: 'resolved'; addedKg: number }
  /**
   * No test can match: the depth or the grip position is unknown, the depths differ, or a grip
   * takes fewer fingers than the grip position uses.
   */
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
  const loadedGrips = listLoadedGrips(grips, hand);
  const [depthMm, otherDepthMm = depthMm] = loadedGrips.map((grip) => grip.depthMm);
  if (!depthMm || depthMm !== otherDepthMm || !gripPosition) return null;
  // A four-finger maximum must not set the load of a two-finger pocket of the same depth.
  const fingerCount = FINGER_COUNTS[gripPosition] ?? 0;
  if (loadedGrips.some((grip) => (grip.fingerCount ?? 4) < fingerCount)) return null;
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

/**
 * Returns the added weight to offer for a percentage that no test resolves. One arm starts with
 * half the body weight taken off, because 0 kg would put all of it on that hand.
 */
export function suggestUntestedLoadKg(
  exercise: Exercise,
  { bodyWeightKg, smallestWeightKg }: LoadContext,
): number {
  const isOneArm = (exercise.handMode ?? 'both') !== 'both' && exercise.movement !== 'lift';
  if (!isOneArm) return exercise.addedKg;
  const assistedKg = -(bodyWeightKg ?? NOMINAL_BODY_WEIGHT_KG) / 2;
  return clampAddedKg(exercise, roundDownToIncrement(assistedKg, smallestWeightKg));
}
