import { describe, expect, it } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  findDayStartMs,
  formatLocalDate,
  getWeekday,
  getWeekStartDate,
} from './local-date';

describe('formatLocalDate', () => {
  it.each([
    ['Asia/Kolkata', '2027-01-10T19:25:00Z', '2027-01-11'],
    ['America/Los_Angeles', '2027-01-11T07:55:00Z', '2027-01-10'],
  ])('returns the date in %s when UTC is on another day', (timeZone, instant, expectedDate) => {
    expect(formatLocalDate(Date.parse(instant), timeZone)).toBe(expectedDate);
  });
});

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('limits an added month to its last day', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('counts whole days across a DST change', () => {
    expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });

  it('numbers Sunday as 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
  ])('starts the week on weekday %d', (firstWeekday, expectedDate) => {
    expect(getWeekStartDate('2027-01-10', firstWeekday)).toBe(expectedDate);
  });
});

describe('findDayStartMs', () => {
  it('returns local midnight', () => {
    expect(findDayStartMs('2027-01-11', 'Asia/Kolkata')).toBe(Date.parse('2027-01-10T18:30:00Z'));
  });

  it('returns 01:00 when a DST change skips midnight', () => {
    expect(findDayStartMs('2018-11-04', 'America/Sao_Paulo')).toBe(
      Date.parse('2018-11-04T03:00:00Z'),
    );
  });
});
