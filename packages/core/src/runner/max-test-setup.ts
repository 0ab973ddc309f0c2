import { findGripPair, type Grip } from '../boards';
import { calculateMaxLoadKg, listCurrentTests, type MaxTest, roundDownToIncrement } from '../loads';
import { clampAddedKg } from '../workouts';
import type { MaxTestOptions } from './max-test';

/** A retest starts at this fraction of the previous maximum's total load. */
const RETEST_START_FRACTION = 0.85;

/** A first test starts at these total loads, as fractions of body weight. */
const FIRST_TEST_START_FRACTIONS = {
  hang: { twoHands: 1, oneHand: 0.5 },
  lift: { twoHands: 0.5, oneHand: 0.25 },
};

export type TestGripProblem = 'missing' | 'unknownDepth' | 'tooNarrow';

/** Returns the grip to offer for a test at `depthMm`: an edge for four fingers, nearest in depth. */
export function findTestGrip(grips: readonly Grip[], depthMm: number): Grip | undefined {
  const candidates = grips.flatMap((grip) =>
    grip.depthMm !== null && grip.type === 'edge' && (grip.fingerCount ?? 4) === 4
      ? [{ grip, distanceMm: Math.abs(grip.depthMm - depthMm), depthMm: grip.depthMm }]
      : [],
  );
  return candidates.sort(
    (first, second) => first.distanceMm - second.distanceMm || second.depthMm - first.depthMm,
  )[0]?.grip;
}

export function findTestGripProblem(
  grips: readonly Grip[],
  grip: Grip | undefined,
  isPerHand: boolean,
): TestGripProblem | undefined {
  if (!grip) return 'missing';
  if (grip.depthMm === null) return 'unknownDepth';
  const { leftGripId, rightGripId } = findGripPair(grips, grip.id);
  const fitsTwoHands = leftGripId !== rightGripId || grip.handCount === 2;
  return isPerHand || fitsTwoHands ? undefined : 'tooNarrow';
}

interface FirstAttemptInput extends Pick<
  MaxTestOptions,
  'gripPosition' | 'movement' | 'isPerHand'
> {
  depthMm: number | null;
  bodyWeightKg: number;
  tests: readonly MaxTest[];
  incrementKg: number;
}

/** Returns the `addedKg` of the first attempt. With a result for each hand, the weaker decides. */
export function suggestFirstAttemptKg(input: FirstAttemptInput): number {
  const { depthMm, gripPosition, movement, isPerHand, bodyWeightKg } = input;
  const previousLoadsKg = listCurrentTests(input.tests)
    .filter(
      (test) =>
        test.depthMm === depthMm &&
        test.gripPosition === gripPosition &&
        test.movement === movement &&
        (test.hand !== 'both') === isPerHand,
    )
    .map(calculateMaxLoadKg);
  const totalLoadKg =
    previousLoadsKg.length > 0
      ? Math.min(...previousLoadsKg) * RETEST_START_FRACTION
      : bodyWeightKg * FIRST_TEST_START_FRACTIONS[movement][isPerHand ? 'oneHand' : 'twoHands'];
  const addedKg = movement === 'lift' ? totalLoadKg : totalLoadKg - bodyWeightKg;
  return clampAddedKg(input, roundDownToIncrement(addedKg, input.incrementKg));
}
