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
    hasWarmUp: integer('has_warm_up', { mode: 'boolean' }).notNull(),
    isDeload: integer('is_deload', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('workouts_date').on(table.date, table.startedAt),
    index('workouts_plan').on(table.planId),
  ],
);

/** One row for each set of each row in `workouts`. */
export const workoutSets = sqliteTable(
  'workout_sets',
  {
    workoutId: text('workout_id').notNull(),
    rowIndex: integer('row_index').notNull(),
    date: text('date').notNull(),
    isWarmUp: integer('is_warm_up', { mode: 'boolean' }).notNull(),
    movement: text('movement').notNull(),
    hand: text('hand').notNull(),
    gripPosition: text('grip_position'),
    depthMm: real('depth_mm'),
    hangSec: integer('hang_sec').notNull(),
    repsPlanned: integer('reps_planned').notNull(),
    repsDone: integer('reps_done').notNull(),
    addedKg: real('added_kg').notNull(),
    totalLoadKg: real('total_load_kg'),
  },
  (table) => [primaryKey({ columns: [table.workoutId, table.rowIndex] })],
);
