import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, convertToEpochDay, formatLocalDate, getWeekday } from '../common';
import { decodeCheckInDays, encodeCheckInDate } from './check-in-month';
import { calculateStreak } from './streak';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAILY = [{ startDate: '2020-01-01', targetDays: EVERY_DAY }];
// 2027-01-04 is a Monday.
const MON_WED_FRI = [{ startDate: '2027-01-04', targetDays: [1, 3, 5] }];
const FIRST_WEEK = ['2027-01-04', '2027-01-06', '2027-01-08'];
const HOUR_MS = 3_600_000;
const SEED = { seed: 5 };

function getCurrentStreak(checkInDates, currentDate, schedules = MON_WED_FRI) {
  return calculateStreak({ schedules, checkInDates, currentDate }).currentStreak;
}

describe('calculateStreak', () => {
  it('acceptance 7: three consecutive target days give a streak of 3', () => {
    expect(getCurrentStreak(FIRST_WEEK, '2027-01-08')).toBe(3);
  });

  it('acceptance 7: a skipped target day resets the streak and keeps the best', () => {
    expect(
      calculateStreak({
        schedules: MON_WED_FRI,
        checkInDates: FIRST_WEEK,
        currentDate: '2027-01-12',
      }),
    ).toEqual({ currentStreak: 0, bestStreak: 3 });
  });

  it('keeps the streak while today is unchecked', () => {
    expect(getCurrentStreak(FIRST_WEEK, '2027-01-11')).toBe(3);
  });

  it('does not count a check-in on a non-target day', () => {
    expect(getCurrentStreak([...FIRST_WEEK, '2027-01-09'], '2027-01-09')).toBe(3);
  });

  it('ignores duplicates and the order of check-ins', () => {
    expect(getCurrentStreak(['2027-01-08', ...FIRST_WEEK, '2027-01-04'], '2027-01-08')).toBe(3);
  });

  it('ignores a check-in after the current date', () => {
    expect(getCurrentStreak(FIRST_WEEK, '2027-01-07')).toBe(2);
  });

  it('counts a check-in added for a day before the habit existed', () => {
    expect(getCurrentStreak(['2027-01-01', '2027-01-04'], '2027-01-04')).toBe(2);
  });

  it('continues a streak of 3 with 4 after a pause of 7 days', () => {
    const schedules = [
      ...MON_WED_FRI,
      { startDate: '2027-01-09', targetDays: [] },
      { startDate: '2027-01-16', targetDays: [1, 3, 5] },
    ];
    expect(getCurrentStreak([...FIRST_WEEK, '2027-01-18'], '2027-01-18', schedules)).toBe(4);
  });

  it('judges past days by the target days that applied then', () => {
    const schedules = [...MON_WED_FRI, { startDate: '2027-01-11', targetDays: [2, 4] }];
    expect(getCurrentStreak([...FIRST_WEEK, '2027-01-12'], '2027-01-12', schedules)).toBe(4);
  });

  it('equals a count of target days back from today', () => {
    const dates = Array.from({ length: 40 }, (_, dayIndex) => addDays('2027-01-04', dayIndex));
    fc.assert(
      fc.property(fc.subarray(EVERY_DAY), fc.subarray(dates), (targetDays, missedDates) => {
        const pastDates = dates.filter((date) => targetDays.includes(getWeekday(date)));
        const lastMissedIndex = pastDates.findLastIndex((date) => missedDates.includes(date));
        const checkInDates = dates.filter((date) => !missedDates.includes(date));
        const schedules = [{ startDate: '2027-01-04', targetDays }];
        expect(getCurrentStreak(checkInDates, '2027-02-13', schedules)).toBe(
          pastDates.length - lastMissedIndex - 1,
        );
      }),
      SEED,
    );
  });
});

describe('a daily streak across clock changes', () => {
  // Santiago changes at midnight, and Lord Howe by 30 minutes.
  const clockChanges = fc.constantFrom(
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/Los_Angeles', '2027-03-14'],
    ['America/Los_Angeles', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-04-04'],
  );
  const timeZones = fc.constantFrom(
    'America/Los_Angeles',
    'America/Sao_Paulo',
    'Europe/London',
    'Asia/Kolkata',
    'Asia/Tokyo',
  );
  const minuteOfDay = fc.integer({ min: 0, max: 1_439 });

  /** Returns the local date every 6 hours for a week, in the zone that `getTimeZone` gives. */
  function listObservedDates(startMs, getTimeZone) {
    return Array.from({ length: 29 }, (_, stepIndex) =>
      formatLocalDate(startMs + stepIndex * 6 * HOUR_MS, getTimeZone(stepIndex)),
    );
  }

  function expectUnbrokenStreak(observedDates) {
    const currentDate = observedDates.at(-1);
    const dayCount = convertToEpochDay(currentDate) - convertToEpochDay(observedDates[0]) + 1;
    expect(getCurrentStreak(observedDates, currentDate, DAILY)).toBe(dayCount);
  }

  it('counts each local day once through a DST change', () => {
    fc.assert(
      fc.property(clockChanges, minuteOfDay, ([timeZone, changeDate], minute) => {
        const startMs = Date.parse(addDays(changeDate, -3)) + minute * 60_000;
        expectUnbrokenStreak(listObservedDates(startMs, () => timeZone));
      }),
      SEED,
    );
  });

  it('counts each local day once through travel east or west', () => {
    const travelStep = fc.integer({ min: 5, max: 22 });
    fc.assert(
      fc.property(timeZones, timeZones, travelStep, minuteOfDay, (from, to, step, minute) => {
        const startMs = Date.parse('2027-06-01') + minute * 60_000;
        expectUnbrokenStreak(listObservedDates(startMs, (index) => (index < step ? from : to)));
      }),
      SEED,
    );
  });
});

describe('check-in months', () => {
  it('decode to the day that was encoded', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 40_000 }), (epochDay) => {
        const month = encodeCheckInDate(addDays('1970-01-01', epochDay));
        expect(decodeCheckInDays([month])).toEqual([epochDay]);
      }),
      SEED,
    );
  });

  it('hold all 31 days of a month', () => {
    expect(decodeCheckInDays([{ month: '2027-01', dayMask: 2 ** 31 - 1 }])).toHaveLength(31);
  });
});
