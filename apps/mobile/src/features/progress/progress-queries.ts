import {
  calculateDateRange,
  createLineBuckets,
  createWeekBuckets,
  type DateBuckets,
  type DateRange,
  formatSeriesKey,
  type Hand,
  listWeeklyHangTimes,
  parseSeriesKey,
  type ProgressRange,
  type StrengthSeries,
  type WeeklyHangTime,
} from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { and, between, count, eq, isNotNull, min, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { workouts, workoutSets } from '../../database/workout-tables';
import { useCalendar } from '../../services/calendar-context';

export type StrengthMetric = 'totalLoad' | 'bodyWeightPercent';

export interface StrengthPoint {
  bucketIndex: number;
  date: string;
  /** In kg for `totalLoad`. */
  value: number;
  addedKg: number;
}

export interface StrengthTrendData {
  series: StrengthSeries;
  metric: StrengthMetric;
  points: StrengthPoint[];
}

export interface HandComparisonPoint {
  date: string;
  leftKg: number;
  rightKg: number;
}

export interface ProgressOverview {
  /** False until the first workout is logged, in any range. */
  hasWorkouts: boolean;
  dateRange: DateRange;
  workoutCount: number;
  repsDone: number;
  repsPlanned: number;
  hangTimeSec: number;
  weeklyHangTimes: WeeklyHangTime[];
}

interface OverviewInput {
  range: ProgressRange;
  today: string;
  firstWeekday: number;
}

interface StrengthInput {
  seriesKey: string;
  metric: StrengthMetric;
  dateRange: DateRange;
}

const METRIC_EXPRESSIONS: Record<StrengthMetric, SQL> = {
  totalLoad: sql`${workoutSets.totalLoadKg}`,
  bodyWeightPercent: sql`${workoutSets.totalLoadKg} * 100 / ${workoutSets.bodyWeightKg}`,
};

function selectBucketIndex(dateColumn: SQLiteColumn, buckets: DateBuckets): SQL.Aliased<number> {
  const dayIndex = sql`julianday(${dateColumn}) - julianday(${buckets.startDate})`;
  return sql<number>`cast((${dayIndex}) / ${buckets.dayCount} as integer)`.as('bucket_index');
}

function selectTotal(column: SQLiteColumn): SQL<number> {
  return sql<number>`total(${column})`;
}

export async function readProgressOverview(
  { orm }: DatabaseReader,
  { range, today, firstWeekday }: OverviewInput,
): Promise<ProgressOverview> {
  const [first] = await orm.select({ date: min(workouts.date) }).from(workouts);
  const firstDate = first?.date ?? null;
  const dateRange = calculateDateRange(range, today, firstDate);
  const [totals = { workoutCount: 0, repsDone: 0, repsPlanned: 0, hangTimeSec: 0 }] = await orm
    .select({
      workoutCount: count(),
      repsDone: selectTotal(workouts.repsDone),
      repsPlanned: selectTotal(workouts.repsPlanned),
      hangTimeSec: selectTotal(workouts.hangTimeSec),
    })
    .from(workouts)
    .where(between(workouts.date, dateRange.startDate, dateRange.endDate));

  const buckets = createWeekBuckets(dateRange, firstWeekday);
  const bucketRows = await orm
    .select({
      bucketIndex: selectBucketIndex(workouts.date, buckets),
      hangTimeSec: selectTotal(workouts.hangTimeSec),
    })
    .from(workouts)
    .where(between(workouts.date, buckets.startDate, buckets.endDate))
    .groupBy(({ bucketIndex }) => bucketIndex);
  const totalsSecByIndex = new Map(bucketRows.map((row) => [row.bucketIndex, row.hangTimeSec]));

  return {
    hasWorkouts: firstDate !== null,
    dateRange,
    ...totals,
    weeklyHangTimes: listWeeklyHangTimes(buckets, totalsSecByIndex),
  };
}

/** Returns the best result of each day, or of each longer period in a long range, in order. */
export function listStrengthPoints(
  { orm }: DatabaseReader,
  { seriesKey, metric, dateRange }: StrengthInput,
): Promise<StrengthPoint[]> {
  // Beside max(), SQLite returns the other columns of the row that holds the maximum.
  return orm
    .select({
      bucketIndex: selectBucketIndex(workoutSets.date, createLineBuckets(dateRange)),
      date: workoutSets.date,
      value: sql<number>`max(${METRIC_EXPRESSIONS[metric]})`,
      addedKg: workoutSets.addedKg,
    })
    .from(workoutSets)
    .where(
      and(
        eq(workoutSets.seriesKey, seriesKey),
        between(workoutSets.date, dateRange.startDate, dateRange.endDate),
        isNotNull(METRIC_EXPRESSIONS[metric]),
      ),
    )
    .groupBy(({ bucketIndex }) => bucketIndex)
    .orderBy(({ bucketIndex }) => bucketIndex);
}

export function useProgressOverview(range: ProgressRange): UseQueryResult<ProgressOverview> {
  const { today, firstWeekday } = useCalendar();
  const input = { range, today, firstWeekday };
  return useDatabaseQuery({
    queryKey: ['progressOverview', input],
    topics: ['workouts'],
    read: (reader) => readProgressOverview(reader, input),
    placeholderData: keepPreviousData,
  });
}

/** The data names its own series and metric, because it stays while the next input loads. */
export function useStrengthTrend(input: StrengthInput): UseQueryResult<StrengthTrendData> {
  return useDatabaseQuery({
    queryKey: ['strengthTrend', input],
    topics: ['workouts'],
    read: async (reader) => ({
      series: parseSeriesKey(input.seriesKey),
      metric: input.metric,
      points: await listStrengthPoints(reader, input),
    }),
    enabled: input.seriesKey !== '',
    placeholderData: keepPreviousData,
  });
}

/** Returns the total loads of the periods in which both hands were trained in `series`. */
export function useHandComparison(
  series: StrengthSeries,
  dateRange: DateRange,
): UseQueryResult<HandComparisonPoint[]> {
  return useDatabaseQuery({
    queryKey: ['handComparison', series, dateRange],
    topics: ['workouts'],
    async read(reader) {
      const listHandPoints = (hand: Hand): Promise<StrengthPoint[]> => {
        const seriesKey = formatSeriesKey({ ...series, hand });
        return listStrengthPoints(reader, { seriesKey, metric: 'totalLoad', dateRange });
      };
      const rightPoints = await listHandPoints('right');
      return (await listHandPoints('left')).flatMap((left) => {
        const right = rightPoints.find(({ bucketIndex }) => bucketIndex === left.bucketIndex);
        return right ? [{ date: left.date, leftKg: left.value, rightKg: right.value }] : [];
      });
    },
    placeholderData: keepPreviousData,
  });
}
