import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each workout record that is not deleted. */
export const workouts = sqliteTable(
  'workouts',
  {
    id: text('id').primaryKey(),
    planId: text('plan_id'),
    sessionId: text('session_id'),
    title: text('title').notNull(),
    startedAt: text('started_at').notNull(),
    date: text('date').notNull(),
    durationSec: integer('duration_sec').notNull(),
    repsDone: integer('reps_done').notNull(),
    repsPlanned: integer('reps_planned').notNull(),
    hangTimeSec: real('hang_time_sec').notNull(),
    effort: integer('effort'),
    bodyWeightKg: real('body_weight_kg'),
    hasWarmUp: integer('has_warm_up', { mode: 'boolean' }).notNull(),
    isDeload: integer('is_deload', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('workouts_date').on(table.date, table.startedAt),
    index('workouts_plan').on(table.planId),
    index('workouts_without_body_weight')
      .on(table.date)
      .where(sql`body_weight_kg is null`),
  ],
);

/** One row for each set of each row in `workouts`. */
export const workoutSets = sqliteTable(
  'workout_sets',
  {
    workoutId: text('workout_id').notNull(),
    rowIndex: integer('row_index').notNull(),
    date: text('date').notNull(),
    startedAt: text('started_at').notNull(),
    isWarmUp: integer('is_warm_up', { mode: 'boolean' }).notNull(),
    hand: text('hand').notNull(),
    repsPlanned: integer('reps_planned').notNull(),
    repsDone: integer('reps_done').notNull(),
    addedKg: real('added_kg').notNull(),
    /** Set only on the workout's heaviest set in each series: see `listSeriesResults`. */
    seriesKey: text('series_key'),
    /** Set only beside `seriesKey`, and only where the load is comparable. */
    totalLoadKg: real('total_load_kg'),
    bodyWeightKg: real('body_weight_kg'),
  },
  (table) => [
    primaryKey({ columns: [table.workoutId, table.rowIndex] }),
    // The trailing columns let a chart read a series without visiting the table's pages.
    index('workout_sets_series_date')
      .on(
        table.seriesKey,
        table.date,
        table.startedAt,
        table.totalLoadKg,
        table.addedKg,
        table.bodyWeightKg,
        table.workoutId,
      )
      .where(sql`series_key is not null`),
    index('workout_sets_series_load')
      .on(table.seriesKey, sql`total_load_kg desc`, table.date)
      .where(sql`series_key is not null`),
  ],
);
