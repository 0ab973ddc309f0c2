import type { RecordWrite, SyncedRecord } from '@hangboard/core';
import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/account-tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the table's type.
function defineRecordTable(name: string) {
  return pgTable(
    name,
    {
      ownerId: uuid()
        .notNull()
        .references(() => accounts.id, { onDelete: 'cascade' }),
      collection: text().notNull(),
      id: text().notNull(),
      body: jsonb().$type<SyncedRecord>().notNull(),
      updatedAt: timestamp({ withTimezone: true, mode: 'string' }).notNull(),
      deleted: boolean().notNull(),
      version: text().notNull(),
      writes: jsonb().$type<RecordWrite[]>().notNull(),
      isConflictCopy: boolean().notNull(),
      /** The position in the account's commit order, across both record tables. */
      sequence: bigint({ mode: 'number' }).notNull(),
      sizeBytes: integer().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.ownerId, table.id, table.collection] }),
      uniqueIndex().on(table.ownerId, table.sequence),
    ],
  );
}

export const plans = defineRecordTable('plans');
/** Every collection but plans. */
export const records = defineRecordTable('records');

export type RecordRow = typeof records.$inferSelect;

/** One row for each upload that changed something. Its id is the checkpoint that clients hold. */
export const commits = pgTable(
  'commits',
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
