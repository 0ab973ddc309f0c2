import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPlan, buildSession } from '../../test/builders';
import { addDays } from '../common';
import { calculateSchedule } from './calculate-schedule';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const NEXT_MONDAY = '2027-01-11';

interface Scenario {
  sessionCounts?: number[];
  weekdays?: number[];
  startDate?: string;
  /** Workout dates by session index. */
  logs?: Record<number, string>;
  skippedIndices?: number[];
  today: string;
}

/** By default: one week of three sessions on Monday, Wednesday and Friday. */
function calculate({ sessionCounts = [3], weekdays = [1, 3, 5], ...scenario }: Scenario) {
  const sessions = sessionCounts
    .flatMap((count, weekIndex) => Array.from({ length: count }, () => weekIndex + 1))
    .map((week, index) => buildSession({ id: String(index), week }));
  const schedule = calculateSchedule({
    plan: buildPlan({ weeks: sessionCounts.length, sessions }),
    schedule: {
      startDate: scenario.startDate ?? MONDAY,
      trainingWeekdays: weekdays,
      skippedSessionIds: (scenario.skippedIndices ?? []).map(String),
    },
    loggedSessions: Object.entries(scenario.logs ?? {}).map(([sessionId, date]) => ({
      sessionId,
      date,
    })),
    today: scenario.today,
  });
  return {
    ...schedule,
    dates: schedule.upcomingSessions.map(({ date }) => date),
    indices: schedule.upcomingSessions.map(({ session }) => Number(session.id)),
  };
}

describe('session dates', () => {
  it('puts one session on each training day from the start date', () => {
    expect(calculate({ today: MONDAY }).dates).toEqual([MONDAY, WEDNESDAY, FRIDAY]);
  });

  it('waits for a start date in the future', () => {
    expect(calculate({ today: MONDAY, startDate: SATURDAY }).dates[0]).toBe(NEXT_MONDAY);
  });

  it('moves every session later after a missed day', () => {
    expect(calculate({ today: TUESDAY }).dates).toEqual([WEDNESDAY, FRIDAY, NEXT_MONDAY]);
  });

  it('keeps 48 h after a workout on the day before a training day', () => {
    expect(calculate({ today: TUESDAY, logs: { 0: TUESDAY } }).dates[0]).toBe(FRIDAY);
  });

  it('keeps a training day that is two days after a workout on a rest day', () => {
    expect(calculate({ today: SATURDAY, logs: { 0: SATURDAY } }).dates[0]).toBe(NEXT_MONDAY);
  });

  it('leaves the day of a skipped session free', () => {
    expect(calculate({ today: MONDAY, skippedIndices: [0] }).dates).toEqual([WEDNESDAY, FRIDAY]);
  });

  it('keeps the earlier sessions after a workout out of order', () => {
    expect(calculate({ today: MONDAY, logs: { 1: MONDAY } })).toMatchObject({
      indices: [0, 2],
      dates: [WEDNESDAY, FRIDAY],
    });
  });

  it('keeps a rest week when the plan runs late', () => {
    const scenario = { sessionCounts: [1, 0, 1], weekdays: [1], logs: { 0: '2027-02-01' } };
    expect(calculate({ ...scenario, today: '2027-02-02' }).dates).toEqual(['2027-02-15']);
  });

  it('starts the week after a shorter week on time', () => {
    const { dates } = calculate({ sessionCounts: [2, 1], today: MONDAY });
    expect(dates).toEqual([MONDAY, WEDNESDAY, NEXT_MONDAY]);
  });

  it('lengthens a week that has more sessions than training days', () => {
    const { dates } = calculate({ weekdays: [1, 5], today: MONDAY });
    expect(dates).toEqual([MONDAY, FRIDAY, NEXT_MONDAY]);
  });

  it('puts two sessions on each day of a week of 14', () => {
    const scenario = { sessionCounts: [14], weekdays: [0, 1, 2, 3, 4, 5, 6], today: MONDAY };
    expect(calculate(scenario).dates.slice(0, 4)).toEqual([MONDAY, MONDAY, TUESDAY, TUESDAY]);
  });

  it('dates every open session, in order and never in the past', () => {
    const dateArbitrary = fc.integer({ min: 0, max: 90 }).map((count) => addDays(MONDAY, count));
    const scenarioArbitrary = fc.record({
      sessionCounts: fc.array(fc.integer({ min: 0, max: 14 }), { minLength: 1, maxLength: 6 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      startDate: dateArbitrary,
      logs: fc.dictionary(fc.nat(20).map(String), dateArbitrary),
      skippedIndices: fc.array(fc.nat(20)),
      today: dateArbitrary,
    });
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const { dates, indices } = calculate(scenario);
        const sessionCount = scenario.sessionCounts.reduce((sum, count) => sum + count, 0);
        const openIndices = [...Array(sessionCount).keys()].filter(
          (index) => !scenario.logs[index] && !scenario.skippedIndices.includes(index),
        );
        expect(indices).toEqual(openIndices);
        expect([scenario.today, ...dates].sort()).toEqual([scenario.today, ...dates]);
      }),
      { seed: 4 },
    );
  });
});

describe('status', () => {
  it.each<[string, string, Scenario]>([
    ['trainingDay', 'a session is due today', { today: MONDAY }],
    ['doneToday', 'it is logged', { today: MONDAY, logs: { 0: MONDAY } }],
    ['restDay', 'the next one is due later', { today: TUESDAY, logs: { 0: MONDAY } }],
    ['behind', 'a training day was missed', { today: WEDNESDAY }],
    ['trainingDay', 'the missed session is skipped', { today: WEDNESDAY, skippedIndices: [0] }],
    ['trainingDay', 'the missed session was made up', { today: FRIDAY, logs: { 0: WEDNESDAY } }],
    ['finished', 'none is open', { today: FRIDAY, logs: { 0: MONDAY }, skippedIndices: [1, 2] }],
    ['empty', 'the plan has no sessions', { today: MONDAY, sessionCounts: [0] }],
    [
      'trainingDay',
      'the second session of the day is open',
      { today: MONDAY, sessionCounts: [14], logs: { 0: MONDAY } },
    ],
  ])('is %s when %s', (expectedStatus, _, scenario) => {
    expect(calculate(scenario).status).toBe(expectedStatus);
  });

  it('names the missed date', () => {
    expect(calculate({ today: SATURDAY, logs: { 0: MONDAY } }).missedDate).toBe(WEDNESDAY);
  });
});
