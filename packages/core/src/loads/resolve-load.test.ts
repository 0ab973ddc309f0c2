import { describe, expect, it } from 'vitest';

import { buildExercise, createTestId } from '../../test/builders';
import { convertFromKg, convertToKg } from '../common';
import { isRetestDue } from './max-tests';
import { resolveLoad, suggestUntestedLoadKg } from './resolve-load';

const EDGE = { number: 10, type: 'edge', depthMm: 20, fingerCount: 4 };

function buildTest(overrides = {}) {
  return {
    id: createTestId(),
    updatedAt: '2027-01-04T09:00:00.000Z',
    deleted: false,
    date: '2027-01-04',
    depthMm: 20,
    gripPosition: 'halfCrimp',
    movement: 'hang',
    hand: 'both',
    bodyWeightKg: 70,
    addedKg: 30,
    ...overrides,
  };
}

function resolve(exerciseFields, { grip = EDGE, ...context } = {}) {
  return resolveLoad(
    buildExercise({ gripPosition: 'halfCrimp', ...exerciseFields }),
    { leftGrip: grip, rightGrip: grip },
    { tests: [buildTest()], bodyWeightKg: 70, smallestWeightKg: 1.25, ...context },
  );
}

describe('resolveLoad', () => {
  it.each([
    [80, 10],
    [50, -20],
  ])('turns %d %% of +30 kg at 70 kg body weight into %d kg', (loadPercent, addedKg) => {
    expect(resolve({ loadPercent })).toEqual({ status: 'resolved', addedKg });
  });

  it.each([
    [84, 12.5],
    [64, -7.5],
  ])('rounds %d %% down to %d kg in steps of 2.5 kg', (loadPercent, expectedKg) => {
    expect(resolve({ loadPercent }, { smallestWeightKg: 2.5 }).addedKg).toBe(expectedKg);
  });

  it('rounds to whole plates in pounds', () => {
    const { addedKg } = resolve({ loadPercent: 80 }, { smallestWeightKg: convertToKg(5, 'lb') });
    expect(convertFromKg(addedKg, 'lb')).toBe(20);
  });

  it("subtracts today's body weight, not that of the test", () => {
    expect(resolve({ loadPercent: 80 }, { bodyWeightKg: 75 }).addedKg).toBe(5);
  });

  it('uses the latest test, also when it is weaker', () => {
    const tests = [buildTest({ date: '2027-01-10', addedKg: 20 }), buildTest()];
    expect(resolve({ loadPercent: 100 }, { tests }).addedKg).toBe(20);
  });

  it.each([{ depthMm: 15 }, { gripPosition: 'openHand' }, { movement: 'lift' }, { hand: 'left' }])(
    'does not use a test with %j',
    (fields) => {
      const tests = [buildTest(fields)];
      expect(resolve({ loadPercent: 80 }, { tests }).status).toBe('testMissing');
    },
  );

  it('uses the weaker hand when the hands alternate', () => {
    const tests = [
      buildTest({ movement: 'lift', hand: 'left', addedKg: 40 }),
      buildTest({ movement: 'lift', hand: 'right', addedKg: 50 }),
    ];
    const exercise = { loadPercent: 50, movement: 'lift', handMode: 'alternating' };
    expect(resolve(exercise, { tests }).addedKg).toBe(20);
  });

  it('matches no test to a grip of unknown depth', () => {
    const grip = { ...EDGE, depthMm: null };
    expect(resolve({ loadPercent: 80 }, { grip }).status).toBe('untestable');
  });

  it('does not apply a half-crimp test to a two-finger pocket of the same depth', () => {
    const grip = { ...EDGE, type: 'pocket', fingerCount: 2 };
    expect(resolve({ loadPercent: 80 }, { grip }).status).toBe('untestable');
  });

  it('applies a two-finger test to a two-finger pocket', () => {
    const grip = { ...EDGE, type: 'pocket', fingerCount: 2 };
    const tests = [buildTest({ gripPosition: 'middleTwo' })];
    expect(resolve({ loadPercent: 80, gripPosition: 'middleTwo' }, { grip, tests }).addedKg).toBe(
      10,
    );
  });

  it('asks for a missing body weight', () => {
    expect(resolve({ loadPercent: 80 }, { bodyWeightKg: null }).status).toBe('bodyWeightMissing');
  });

  it('reports a load beyond the limits without clamping it', () => {
    expect(resolve({ loadPercent: 10 })).toEqual({ status: 'outOfRange', addedKg: -60 });
  });

  it('keeps the planned load of an exercise without a percentage', () => {
    expect(resolve({ addedKg: 7 })).toEqual({ status: 'resolved', addedKg: 7 });
  });
});

describe('suggestUntestedLoadKg', () => {
  it.each([
    { handMode: 'alternating', movement: 'hang', expectedKg: -40 },
    { handMode: 'both', movement: 'hang', expectedKg: 0 },
    { handMode: 'left', movement: 'lift', expectedKg: 0 },
  ])('offers $expectedKg kg for $handMode $movement at 80 kg', ({ expectedKg, ...fields }) => {
    const context = { tests: [], bodyWeightKg: 80, smallestWeightKg: 1.25 };
    expect(suggestUntestedLoadKg(buildExercise({ addedKg: 0, ...fields }), context)).toBe(
      expectedKg,
    );
  });
});

describe('isRetestDue', () => {
  it.each([
    ['2027-02-14', false],
    ['2027-02-15', true],
  ])('on %s, for a test of 4 January, returns %s', (today, expected) => {
    expect(isRetestDue(buildTest(), today)).toBe(expected);
  });
});
