import { addDays, addMonths, countDaysBetween, getWeekStartDate } from '../common';

export const PROGRESS_RANGES = ['month', 'threeMonths', 'year', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const MONTH_COUNTS = { month: 1, threeMonths: 3, year: 12 };
const MAX_BAR_COUNT = 27;
const MAX_LINE_POINT_COUNT = 60;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Consecutive periods of `dayCount` days from `startDate`; a chart shows one value for each. */
export interface DateBuckets extends DateRange {
  dayCount: number;
  bucketCount: number;
}

export interface WeeklyHangTime extends DateRange {
  /** The average per week, where the period is longer than one week. */
  hangTimeSec: number;
}

/** A range spans at least a month, and beyond that starts no earlier than the first entry. */
export function calculateDateRange(
  range: ProgressRange,
  today: string,
  firstDate: string | null,
): DateRange {
  const getStartDate = (monthCount: number): string => addDays(addMonths(today, -monthCount), 1);
  const monthStartDate = getStartDate(1);
  const earliestDate =
    firstDate !== null && firstDate < monthStartDate ? firstDate : monthStartDate;
  const startDate = range === 'all' ? earliestDate : getStartDate(MONTH_COUNTS[range]);
  return { startDate: startDate < earliestDate ? earliestDate : startDate, endDate: today };
}

function createBuckets(dateRange: DateRange, unitDayCount: number, maxCount: number): DateBuckets {
  const rangeDayCount = countDaysBetween(dateRange.startDate, dateRange.endDate) + 1;
  const dayCount = Math.ceil(rangeDayCount / unitDayCount / maxCount) * unitDayCount;
  return { ...dateRange, dayCount, bucketCount: Math.ceil(rangeDayCount / dayCount) };
}

/** Splits `dateRange` into single days, or into longer periods where a line would be crowded. */
export function createLineBuckets(dateRange: DateRange): DateBuckets {
  return createBuckets(dateRange, 1, MAX_LINE_POINT_COUNT);
}

/** Splits `dateRange` into calendar weeks, or into groups of weeks where bars would be crowded. */
export function createWeekBuckets(dateRange: DateRange, firstWeekday: number): DateBuckets {
  const startDate = getWeekStartDate(dateRange.startDate, firstWeekday);
  return createBuckets({ ...dateRange, startDate }, 7, MAX_BAR_COUNT);
}

/** Returns one entry for each of `buckets`, with 0 where `totalsSecByIndex` has none. */
export function listWeeklyHangTimes(
  buckets: DateBuckets,
  totalsSecByIndex: ReadonlyMap<number, number>,
): WeeklyHangTime[] {
  return Array.from({ length: buckets.bucketCount }, (_, bucketIndex) => {
    const startDate = addDays(buckets.startDate, bucketIndex * buckets.dayCount);
    const remainingDayCount = countDaysBetween(startDate, buckets.endDate) + 1;
    const dayCount = Math.min(buckets.dayCount, remainingDayCount);
    return {
      startDate,
      endDate: addDays(startDate, dayCount - 1),
      hangTimeSec: (totalsSecByIndex.get(bucketIndex) ?? 0) / Math.ceil(dayCount / 7),
    };
  });
}
