import { describe, expect, it } from 'vitest';

import {
  calculateDateRange,
  createLineBuckets,
  createWeekBuckets,
  listWeeklyHangTimes,
} from './progress-range';

const TODAY = '2027-01-15';
const TEN_YEARS = { startDate: '2017-01-16', endDate: TODAY };

describe('calculateDateRange', () => {
  it.each([
    ['month', '2026-12-16'],
    ['threeMonths', '2026-10-16'],
    ['year', '2026-01-16'],
    ['all', '2020-05-01'],
  ])('starts the range %s on %s', (range, expectedDate) => {
    expect(calculateDateRange(range, TODAY, '2020-05-01').startDate).toBe(expectedDate);
  });

  it('omits the time before the first entry', () => {
    expect(calculateDateRange('year', TODAY, '2026-11-02').startDate).toBe('2026-11-02');
  });

  it('spans a month for all of a shorter history', () => {
    expect(calculateDateRange('all', TODAY, '2027-01-14').startDate).toBe('2026-12-16');
  });
});

describe('chart buckets', () => {
  it('keeps single days within a month', () => {
    expect(createLineBuckets({ startDate: '2026-12-16', endDate: TODAY }).dayCount).toBe(1);
  });

  it('limits a line of ten years to 60 points', () => {
    expect(createLineBuckets(TEN_YEARS).bucketCount).toBe(60);
  });

  it("starts the first bar on the locale's first weekday", () => {
    const buckets = createWeekBuckets({ startDate: '2026-12-16', endDate: TODAY }, 1);
    expect(buckets).toMatchObject({ startDate: '2026-12-14', dayCount: 7, bucketCount: 5 });
  });
});

describe('listWeeklyHangTimes', () => {
  const buckets = { startDate: '2026-12-14', endDate: '2027-01-15', dayCount: 14, bucketCount: 3 };

  it('averages each period over the weeks of it that have started', () => {
    const totalsSecByIndex = new Map([
      [0, 600],
      [2, 600],
    ]);
    const hangTimes = listWeeklyHangTimes(buckets, totalsSecByIndex);
    expect(hangTimes.map((each) => each.hangTimeSec)).toEqual([300, 0, 600]);
  });
});
