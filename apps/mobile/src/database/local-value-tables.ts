import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** JSON values that stay on this phone: settings, drafts and checkpoints. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
