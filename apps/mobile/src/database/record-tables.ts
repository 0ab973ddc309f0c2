import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A literal, because SQLite cannot match a bound parameter to a partial index. */
export const IS_UNREADABLE = sql`is_unreadable = 1`;

/** For SQLite's JSON functions, which fail the whole query on one corrupt `body`. */
export const BODY_JSON = sql`iif(json_valid(body), body, null)`;

/** Every record that syncs, stored whole. The other tables of user data derive from it. */
export const records = sqliteTable(
  'records',
  {
    collection: text('collection').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    /** The server version that `body` is based on; null until the record has synced. */
    serverVersion: text('server_version'),
    /** The record as JSON. A tombstone keeps the fields that it had. */
    body: text('body').notNull(),
    /** True when a newer app version wrote `body` and this one cannot validate it. */
    isUnreadable: integer('is_unreadable', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.collection, table.id] }),
    index('records_unreadable').on(table.isUnreadable).where(IS_UNREADABLE),
  ],
);

/** The records with a local change that the server has not confirmed. */
export const outbox = sqliteTable(
  'outbox',
  {
    collection: text('collection').notNull(),
    id: text('id').notNull(),
    /** The error code with which the server rejected the current version, if it did. */
    rejectionCode: text('rejection_code'),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);

/** The `collection` of a local value in `archivedRecords`, whose `id` is then its key. */
export const LOCAL_VALUE_COLLECTION = 'localValues';

/** The records of accounts that used this phone before the current one. */
export const archivedRecords = sqliteTable(
  'archived_records',
  {
    ownerEmail: text('owner_email').notNull(),
    collection: text('collection').notNull(),
    id: text('id').notNull(),
    serverVersion: text('server_version'),
    body: text('body').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerEmail, table.collection, table.id] })],
);
