import { countDaysBetween } from '../common';
import type { MaxTest } from './measurements';

const RETEST_INTERVAL_DAYS = 42;

/** A tested maximum applies only where all four are equal. */
export type TestConditions = Pick<MaxTest, 'depthMm' | 'gripPosition' | 'movement' | 'hand'>;

export function formatTestKey({ depthMm, gripPosition, movement, hand }: TestConditions): string {
  return [depthMm, gripPosition, movement, hand].join('/');
}

export function calculateMaxLoadKg(
  test: Pick<MaxTest, 'movement' | 'bodyWeightKg' | 'addedKg'>,
): number {
  return test.movement === 'lift' ? test.addedKg : test.bodyWeightKg + test.addedKg;
}

/** Returns `tests` from the newest to the oldest. */
export function sortTestsByRecency(tests: readonly MaxTest[]): MaxTest[] {
  return [...tests].sort(
    (first, second) =>
      second.date.localeCompare(first.date) || second.updatedAt.localeCompare(first.updatedAt),
  );
}

/** Returns the latest test for each set of conditions, the newest first. */
export function listCurrentTests(tests: readonly MaxTest[]): MaxTest[] {
  const testsByKey = new Map<string, MaxTest>();
  for (const test of sortTestsByRecency(tests)) {
    const key = formatTestKey(test);
    if (!testsByKey.has(key)) testsByKey.set(key, test);
  }
  return [...testsByKey.values()];
}

export function isRetestDue(test: Pick<MaxTest, 'date'>, today: string): boolean {
  return countDaysBetween(test.date, today) >= RETEST_INTERVAL_DAYS;
}
