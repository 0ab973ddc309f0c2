import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPlan, buildSession, createTestId } from '../../test/builders';
import { listWeekSessions, listWeekVolumes, type PlanDraft, planDraftSchema } from '../plans';
import { countSessionsRemovedByResize, createEmptyPlan, resizePlan } from './plan-length';

/** Week 1 has two sessions, week 2 is a deload and week 3 a rest week. */
const plan = buildPlan({
  weeks: 3,
  sessionsPerWeek: 2,
  sessions: [
    buildSession({ title: 'A' }),
    buildSession({ title: 'B', exercises: [] }),
    buildSession({ title: 'Deload', week: 2, isDeload: true }),
  ],
});

function listSessionCounts(draft: PlanDraft) {
  return listWeekVolumes(draft).map(({ sessionCount }) => sessionCount);
}

describe('resizePlan', () => {
  it('repeats the last working week in a new week', () => {
    const resizedPlan = resizePlan(plan, { weeks: 4, sessionsPerWeek: 2 }, createTestId);
    expect(listWeekSessions(resizedPlan, 4).map(({ title }) => title)).toEqual(['A', 'B']);
  });

  it('leaves existing weeks alone when only weeks are added', () => {
    const resizedPlan = resizePlan(plan, { weeks: 4, sessionsPerWeek: 2 }, createTestId);
    expect(listSessionCounts(resizedPlan)).toEqual([2, 1, 0, 2]);
  });

  it('adds sessions to every week but a rest week', () => {
    const resizedPlan = resizePlan(plan, { weeks: 3, sessionsPerWeek: 3 }, createTestId);
    expect(listSessionCounts(resizedPlan)).toEqual([3, 3, 0]);
  });

  it('removes the last weeks and the last sessions of a week', () => {
    const resizedPlan = resizePlan(plan, { weeks: 1, sessionsPerWeek: 1 }, createTestId);
    expect(resizedPlan.sessions.map(({ title }) => title)).toEqual(['A']);
  });

  it('keeps the plan valid through any sequence of lengths', () => {
    const lengthArbitrary = fc.record({
      weeks: fc.integer({ min: 1, max: 16 }),
      sessionsPerWeek: fc.integer({ min: 1, max: 14 }),
    });
    fc.assert(
      fc.property(fc.array(lengthArbitrary, { maxLength: 3 }), (lengths) => {
        const resizedPlan = lengths.reduce<PlanDraft>(
          (draft, length) => resizePlan(draft, length, createTestId),
          plan,
        );
        expect(planDraftSchema.safeParse(resizedPlan).error).toBeUndefined();
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('countSessionsRemovedByResize', () => {
  it('counts only sessions with exercises', () => {
    expect(countSessionsRemovedByResize(plan, { weeks: 1, sessionsPerWeek: 1 })).toBe(1);
  });
});

describe('createEmptyPlan', () => {
  it('has four weeks of two sessions', () => {
    expect(listSessionCounts(createEmptyPlan(plan, createTestId))).toEqual([2, 2, 2, 2]);
  });
});
