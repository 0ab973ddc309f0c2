import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildExercise, buildWorkoutExercise } from '../../test/builders';
import { isLongBreak, suggestLoadAfterBreak, suggestNextLoad } from './suggest-load';

const CONTEXT = { effort: 3, isDeload: false, bodyWeightKg: 70, smallestWeightKg: 0.5 };

/** Logs three sets of six reps at +10 kg. */
function logExercise({ repsDone = [6, 6, 6], ...exerciseFields } = {}) {
  const result = buildWorkoutExercise(buildExercise({ addedKg: 10, ...exerciseFields }));
  result.sets.forEach((set, setIndex) => (set.repsDone = repsDone[setIndex]));
  return result;
}

function suggest(result, context = {}) {
  return suggestNextLoad(result, { ...CONTEXT, ...context });
}

describe('suggestNextLoad', () => {
  it.each([
    [1, 'raise', 12],
    [2, 'raise', 12],
    [3, 'raise', 10.5],
    [4, 'hold', 10],
    [5, 'hold', 10],
    [null, 'hold', 10],
  ])('with every rep held at effort %s, suggests %s at %d kg', (effort, action, addedKg) => {
    expect(suggest(logExercise(), { effort })).toMatchObject({ action, addedKg });
  });

  it('holds after one missed rep', () => {
    const suggestion = suggest(logExercise({ repsDone: [6, 6, 5] }));
    expect(suggestion).toEqual({ action: 'hold', addedKg: 10, reason: 'missedReps' });
  });

  it('lowers by 5 % of the total load when under 80 % of the reps were held', () => {
    const suggestion = suggest(logExercise({ repsDone: [6, 4, 3] }));
    expect(suggestion).toEqual({ action: 'lower', addedKg: 6, reason: 'missedManyReps' });
  });

  it('lowers after a missed rep at the limit', () => {
    expect(suggest(logExercise({ repsDone: [6, 6, 5] }), { effort: 5 }).action).toBe('lower');
  });

  it('holds when an easy session was cut short', () => {
    expect(suggest(logExercise({ repsDone: [6, 0, 0] }), { effort: 1 }).action).toBe('hold');
  });

  it('returns to the lightest load after missing a rep at a heavier one', () => {
    const result = logExercise({ repsDone: [6, 6, 5] });
    result.sets[2].addedKg = 15;
    expect(suggest(result).addedKg).toBe(10);
  });

  it("holds the last set's load when the load changed between sets", () => {
    const result = logExercise();
    result.sets[2].addedKg = 7.5;
    expect(suggest(result, { effort: 1 })).toMatchObject({ action: 'hold', addedKg: 7.5 });
  });

  it('holds when the smallest weight exceeds 2.5 % of the total load', () => {
    const suggestion = suggest(logExercise(), { effort: 1, smallestWeightKg: 2.5 });
    expect(suggestion.reason).toBe('incrementTooLarge');
  });

  it('holds without a body weight', () => {
    expect(suggest(logExercise(), { bodyWeightKg: null }).reason).toBe('bodyWeightMissing');
  });

  it('suggests nothing for a warm-up', () => {
    expect(suggest(logExercise({ isWarmUp: true }))).toBeNull();
  });

  it('suggests nothing for an exercise without a rep held', () => {
    expect(suggest(logExercise({ repsDone: [0, 0, 0] }))).toBeNull();
  });
});

describe('suggestNextLoad, for any session', () => {
  const sessionArbitrary = fc.record({
    addedKg: fc.integer({ min: -200, max: 400 }).map((value) => value / 4),
    repsDone: fc.tuple(fc.constant(6), fc.constantFrom(6, 6, 3), fc.constantFrom(6, 6, 5, 0)),
    context: fc.record({
      effort: fc.option(fc.integer({ min: 1, max: 5 })),
      isDeload: fc.boolean(),
      bodyWeightKg: fc.integer({ min: 51, max: 250 }),
      smallestWeightKg: fc.constantFrom(0.25, 0.5, 1.25, 2.5, 1.133980925),
    }),
  });

  function checkSessions(assertion) {
    const property = fc.property(sessionArbitrary, (session) => {
      const { addedKg, repsDone, context } = session;
      assertion(session, suggest(logExercise({ addedKg, repsDone }), context));
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  }

  it('never raises after a missed rep', () => {
    checkSessions(({ addedKg, repsDone }, suggestion) => {
      fc.pre(repsDone.some((repCount) => repCount < 6));
      expect(suggestion.addedKg).toBeLessThanOrEqual(addedKg);
    });
  });

  it('never raises in a deload week', () => {
    checkSessions(({ addedKg, context }, suggestion) => {
      fc.pre(context.isDeload);
      expect(suggestion.addedKg).toBeLessThanOrEqual(addedKg);
    });
  });

  it('never raises by more than 2.5 % of the total load', () => {
    checkSessions(({ addedKg, context }, suggestion) => {
      const maxRaiseKg = (context.bodyWeightKg + addedKg) * 0.025;
      expect(suggestion.addedKg - addedKg).toBeLessThanOrEqual(maxRaiseKg + 0.001);
    });
  });

  it('stays within the limits of an exercise', () => {
    checkSessions((_, { addedKg }) => {
      expect(addedKg).toSatisfy((value) => value >= -50 && value <= 100);
    });
  });
});

describe('after a break', () => {
  it.each([
    ['2027-01-24', false],
    ['2027-01-25', true],
  ])('on %s, with a last workout on 4 January, isLongBreak returns %s', (today, expected) => {
    expect(isLongBreak('2027-01-04', today)).toBe(expected);
  });

  it('lowers by 10 % of the total load', () => {
    expect(suggestLoadAfterBreak(buildExercise(), 10, CONTEXT).addedKg).toBe(2);
  });

  it('never lowers a lift below 0 kg', () => {
    expect(suggestLoadAfterBreak(buildExercise({ movement: 'lift' }), 0, CONTEXT)).toBeNull();
  });
});
