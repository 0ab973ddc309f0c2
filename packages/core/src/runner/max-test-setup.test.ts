import { describe, expect, it } from 'vitest';

import { buildGrip, createTestId } from '../../test/builders';
import type { MaxTest } from '../loads';
import { findTestGrip, findTestGripProblem, suggestFirstAttemptKg } from './max-test-setup';

const conditions = { depthMm: 20, gripPosition: 'halfCrimp', movement: 'hang' } as const;
const input = { ...conditions, isPerHand: false, bodyWeightKg: 70, incrementKg: 1, tests: [] };
const previousTest: MaxTest = {
  ...conditions,
  id: createTestId(),
  updatedAt: '2027-01-04T09:00:00.000Z',
  deleted: false,
  date: '2027-01-04',
  hand: 'both',
  bodyWeightKg: 70,
  addedKg: 30,
};

describe('findTestGrip', () => {
  it('offers the deeper of two equally near edges', () => {
    const grips = [buildGrip({ depthMm: 18 }), buildGrip({ depthMm: 22 })];
    expect(findTestGrip(grips, 20)?.depthMm).toBe(22);
  });

  it('offers no pocket and no edge of unknown depth', () => {
    const grips = [buildGrip({ type: 'pocket' }), buildGrip({ depthMm: null })];
    expect(findTestGrip(grips, 20)).toBeUndefined();
  });
});

describe('findTestGripProblem', () => {
  it('refuses a grip of unknown depth', () => {
    const grip = buildGrip({ depthMm: null });
    expect(findTestGripProblem([grip], grip, false)).toBe('unknownDepth');
  });

  it('refuses two hands on an unpaired grip for one hand', () => {
    const grip = buildGrip({ handCount: 1 });
    expect(findTestGripProblem([grip], grip, false)).toBe('tooNarrow');
  });
});

describe('suggestFirstAttemptKg', () => {
  it('starts a first two-handed test at body weight', () => {
    expect(suggestFirstAttemptKg(input)).toBe(0);
  });

  it('starts a retest at 85 % of the previous total load', () => {
    expect(suggestFirstAttemptKg({ ...input, tests: [previousTest] })).toBe(15);
  });

  it('does not apply a two-handed result to one hand', () => {
    expect(suggestFirstAttemptKg({ ...input, isPerHand: true, tests: [previousTest] })).toBe(-35);
  });
});
