import { describe, expect, it } from 'vitest';

import { buildSession } from '../../test/builders';
import { createEarnedMedal } from './earned-medal';
import { evaluateMedals, listDueMedals, listLockedMetrics } from './evaluate-medals';
import { MEDAL_DEFINITIONS } from './medal-definitions';
import {
  calculateMedalStreak,
  countCompletedDeloadWeeks,
  countFinishedPlans,
} from './medal-metrics';

const NOW_MS = Date.parse('2027-01-04T09:00:00.000Z');

function listDueCodes(values, earnedCodes = []) {
  const earnedMedals = earnedCodes.map((code) => createEarnedMedal(code, NOW_MS));
  return listDueMedals(evaluateMedals(earnedMedals, values)).map(({ code }) => code);
}

describe('the evaluator', () => {
  it('has 35 medals with distinct codes', () => {
    expect(new Set(MEDAL_DEFINITIONS.map(({ code }) => code)).size).toBe(35);
  });

  it.each([
    ['firstWorkout', 'workoutCount', 1],
    ['workouts10', 'workoutCount', 10],
    ['workouts50', 'workoutCount', 50],
    ['workouts100', 'workoutCount', 100],
    ['streak7', 'bestStreak', 7],
    ['streak30', 'bestStreak', 30],
    ['firstCustomBoard', 'customBoardCount', 1],
    ['firstSharedPlan', 'sharedPlanCount', 1],
  ])('awards %s when %s reaches %i and not before', (code, metric, threshold) => {
    expect(listDueCodes({ [metric]: threshold - 1 })).not.toContain(code);
    expect(listDueCodes({ [metric]: threshold })).toContain(code);
  });

  it('awards a medal once', () => {
    expect(listDueCodes({ workoutCount: 10 }, ['firstWorkout'])).toEqual(['workouts10']);
  });

  it('keeps a medal whose metric has fallen', () => {
    const [medal] = evaluateMedals([createEarnedMedal('firstWorkout', NOW_MS)], {
      workoutCount: 0,
    });
    expect(medal).toMatchObject({ earnedAt: '2027-01-04T09:00:00.000Z', progress: 1 });
  });

  it('does not round a metric up to its threshold', () => {
    expect(listDueCodes({ hangMinuteCount: 9.9 })).toEqual([]);
  });

  it('needs no metric whose medals are all earned', () => {
    expect(listLockedMetrics([createEarnedMedal('firstCustomBoard', NOW_MS)])).not.toContain(
      'customBoardCount',
    );
  });
});

describe('createEarnedMedal', () => {
  it('gives the earlier of two awards the higher updatedAt', () => {
    const earlier = createEarnedMedal('firstWorkout', NOW_MS);
    const later = createEarnedMedal('firstWorkout', NOW_MS + 1_000);
    expect(later.id).toBe(earlier.id);
    expect(earlier.updatedAt > later.updatedAt).toBe(true);
  });
});

describe('calculateMedalStreak', () => {
  const schedules = [{ startDate: '1970-01-01', targetDays: [0, 1, 2, 3, 4, 5, 6] }];
  const checkInDays = [0, 1, 2, 3, 4, 5, 6];

  it('does not reward training every day', () => {
    expect(calculateMedalStreak({ role: 'train', schedules }, checkInDays, 6)).toBe(0);
  });

  it('rewards any other daily habit', () => {
    expect(calculateMedalStreak({ role: null, schedules }, checkInDays, 6)).toBe(7);
  });
});

describe('plan metrics', () => {
  const sessions = [
    buildSession({ id: 'a', week: 1 }),
    buildSession({ id: 'b', week: 1 }),
    buildSession({ id: 'c', week: 2, isDeload: true }),
    buildSession({ id: 'd', week: 2, isDeload: true }),
  ];

  function buildHistories(loggedIds, skippedSessionIds = []) {
    return [{ plan: { sessions }, loggedSessionIds: new Set(loggedIds), skippedSessionIds }];
  }

  it('counts a plan with a skipped session as finished', () => {
    expect(countFinishedPlans(buildHistories(['a', 'b', 'c'], ['d']))).toBe(1);
  });

  it('does not count a plan with an open session', () => {
    expect(countFinishedPlans(buildHistories(['a', 'b', 'c']))).toBe(0);
  });

  it('does not count a plan that was mostly skipped', () => {
    expect(countFinishedPlans(buildHistories(['a'], ['b', 'c', 'd']))).toBe(0);
  });

  it('counts a deload week when its last session is logged', () => {
    expect(countCompletedDeloadWeeks(buildHistories(['a', 'b', 'c']))).toBe(0);
    expect(countCompletedDeloadWeeks(buildHistories(['a', 'b', 'c', 'd']))).toBe(1);
  });
});
