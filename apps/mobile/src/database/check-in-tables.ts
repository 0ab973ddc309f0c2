import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each check-in record that is not deleted. */
export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text('id').primaryKey(),
    habitId: text('habit_id').notNull(),
    date: text('date').notNull(),
  },
  (table) => [index('check_ins_habit_date').on(table.habitId, table.date)],
);
