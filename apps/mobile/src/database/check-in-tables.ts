import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The check-ins that are not deleted, as one `CheckInMonth` for each habit and month. */
export const checkInMonths = sqliteTable(
  'check_in_months',
  {
    habitId: text('habit_id').notNull(),
    month: text('month').notNull(),
    dayMask: integer('day_mask').notNull(),
  },
  (table) => [primaryKey({ columns: [table.habitId, table.month] })],
);
