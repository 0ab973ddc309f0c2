import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Account deletion deletes this row; every foreign key to it states what that does to its table. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** The `sequence` of the latest record write. */
  lastSequence: bigint({ mode: 'number' }).notNull().default(0),
  /** The id of the latest row in `commits`. */
  checkpoint: uuid(),
  recordCount: integer().notNull().default(0),
  /** The size of the account's records, photos and shares. */
  storedBytes: bigint({ mode: 'number' }).notNull().default(0),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    challengeHash: text().primaryKey(),
    email: text().notNull(),
    purpose: text({ enum: ['signIn', 'deleteAccount'] }).notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.email), index().on(table.expiresAt)],
);
