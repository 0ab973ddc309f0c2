import {
  listNewRecords,
  listSeriesResults,
  LOAD_TOLERANCE_KG,
  type NewRecord,
  parseSeriesKey,
  type StrengthSeries,
  type WorkoutDraft,
} from '@hangboard/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { and, countDistinct, desc, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { workoutSets } from '../../database/workout-tables';

/** The heaviest total load of a series, on the first date that it was held. */
export interface PersonalRecord {
  seriesKey: string;
  series: StrengthSeries;
  lastTrainedDate: string;
  workoutId: string;
  date: string;
  addedKg: number;
  totalLoadKg: number;
  bodyWeightKg: number | null;
}

// Seeks from each key to the next in the index. `select distinct` would read the whole history.
const seriesKeys = sql`(
  with recursive series(key) as (
    select min(series_key) from workout_sets where series_key > ''
    union all
    select (select min(series_key) from workout_sets where series_key > key)
    from series where key is not null
  )
  select key from series
) as series`;

const isBestSetOfSeries = sql`workout_sets.rowid = (
  select rowid from workout_sets where series_key = series.key and total_load_kg is not null
  order by total_load_kg desc, date limit 1
)`;

const lastTrainedDate = sql<string>`(
  select max(date) from workout_sets where series_key = series.key
)`;

/** Returns one record per series: strength before endurance, then the most recently trained. */
export async function listPersonalRecords({ orm }: DatabaseReader): Promise<PersonalRecord[]> {
  const rows = await orm
    .select({
      seriesKey: sql<string>`series.key`,
      lastTrainedDate,
      workoutId: workoutSets.workoutId,
      date: workoutSets.date,
      addedKg: workoutSets.addedKg,
      totalLoadKg: sql<number>`${workoutSets.totalLoadKg}`,
      bodyWeightKg: workoutSets.bodyWeightKg,
    })
    .from(seriesKeys)
    .innerJoin(workoutSets, isBestSetOfSeries)
    .orderBy(desc(lastTrainedDate), workoutSets.rowIndex);
  const records = rows.map((row) => ({ ...row, series: parseSeriesKey(row.seriesKey) }));
  return [
    ...records.filter(({ series }) => series.kind === 'strength'),
    ...records.filter(({ series }) => series.kind !== 'strength'),
  ];
}

/** Returns the best total load in each series of `keys` outside the workout `workoutId`. */
async function readPreviousLoadsKg(
  { orm }: DatabaseReader,
  keys: readonly string[],
  workoutId: string,
): Promise<Record<string, number>> {
  const loadsKgByKey: Record<string, number> = {};
  for (const key of keys) {
    const [best] = await orm
      .select({ totalLoadKg: sql<number>`${workoutSets.totalLoadKg}` })
      .from(workoutSets)
      .where(
        and(
          eq(workoutSets.seriesKey, key),
          isNotNull(workoutSets.totalLoadKg),
          ne(workoutSets.workoutId, workoutId),
        ),
      )
      .orderBy(desc(workoutSets.totalLoadKg))
      .limit(1);
    if (best) loadsKgByKey[key] = best.totalLoadKg;
  }
  return loadsKgByKey;
}

/** Counts the workouts that beat an earlier total load. It reads every result in the history. */
export async function countRecordWorkouts({ orm }: DatabaseReader): Promise<number> {
  const results = orm
    .select({
      workoutId: workoutSets.workoutId,
      gainKg: sql<number>`total_load_kg - max(total_load_kg) over (
        partition by series_key order by date, started_at
        rows between unbounded preceding and 1 preceding
      )`.as('gain_kg'),
    })
    .from(workoutSets)
    .where(isNotNull(workoutSets.seriesKey))
    .as('results');
  const [row] = await orm
    .select({ workoutCount: countDistinct(results.workoutId) })
    .from(results)
    .where(gt(results.gainKg, LOAD_TOLERANCE_KG));
  return row?.workoutCount ?? 0;
}

export function usePersonalRecords(): UseQueryResult<PersonalRecord[]> {
  return useDatabaseQuery({
    queryKey: ['personalRecords'],
    topics: ['workouts'],
    read: listPersonalRecords,
  });
}

/** Returns the results of `workout` that beat every other workout. Follows unsaved corrections. */
export function useNewRecords(
  workout: Pick<WorkoutDraft, 'id' | 'exercises' | 'bodyWeightKg'>,
): NewRecord[] {
  const results = listSeriesResults(workout);
  const keys = results.map((result) => result.seriesKey);
  const previousLoads = useDatabaseQuery({
    queryKey: ['previousLoads', workout.id, keys],
    topics: ['workouts'],
    read: (reader) => readPreviousLoadsKg(reader, keys, workout.id),
  });
  return listNewRecords(results, previousLoads.data ?? {});
}
