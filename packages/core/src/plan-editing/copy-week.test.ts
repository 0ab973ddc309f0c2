import { describe, expect, it } from 'vitest';

import { buildExercise, buildPlan, buildSession, createTestId } from '../../test/builders';
import { type Exercise, planDraftSchema } from '../plans';
import { copyWeek, findOutOfRangeWeek, listUnfilledWeeks } from './copy-week';

/** Week 1 has the exercise, week 2 an empty session, and weeks 3 and 4 no sessions. */
function buildSourcePlan(overrides: Partial<Exercise> = {}) {
  const sessions = [
    buildSession({ exercises: [buildExercise({ addedKg: 5, ...overrides })] }),
    buildSession({ week: 2, exercises: [] }),
  ];
  return buildPlan({ weeks: 4, sessions });
}

const COPY = { sourceWeek: 1, targetWeeks: [4, 2], weightStepKg: 2.5 };

function listCopiedWeights(overrides: Partial<Exercise>) {
  const { sessions } = copyWeek(buildSourcePlan(overrides), COPY, createTestId);
  return sessions.map(({ exercises }) => exercises[0]?.addedKg);
}

describe('copyWeek', () => {
  it('adds one more step of weight in each target week', () => {
    expect(listCopiedWeights({})).toEqual([5, 7.5, 10]);
  });

  it.each([{ isWarmUp: true }, { isFeetDown: true }, { loadPercent: 80 }])(
    'adds no weight to an exercise with %o',
    (overrides) => {
      expect(listCopiedWeights(overrides)).toEqual([5, 5, 5]);
    },
  );

  it('keeps the id of a replaced session', () => {
    const plan = buildSourcePlan();
    expect(copyWeek(plan, COPY, createTestId).sessions[1]?.id).toBe(plan.sessions[1]?.id);
  });

  it('produces a valid plan', () => {
    const copiedPlan = copyWeek(buildSourcePlan(), COPY, createTestId);
    expect(planDraftSchema.safeParse(copiedPlan).error).toBeUndefined();
  });

  it('refuses a step that exceeds the weight limit', () => {
    expect(() => listCopiedWeights({ addedKg: 97 })).toThrow('out of range in week 4');
  });
});

describe('findOutOfRangeWeek', () => {
  it('finds the week in which a lift would become negative', () => {
    const plan = buildSourcePlan({ movement: 'lift' });
    expect(findOutOfRangeWeek(plan, { ...COPY, weightStepKg: -5 })).toBe(4);
  });
});

describe('listUnfilledWeeks', () => {
  it('lists weeks of empty sessions and omits rest weeks', () => {
    expect(listUnfilledWeeks(buildSourcePlan(), 1)).toEqual([2]);
  });
});
