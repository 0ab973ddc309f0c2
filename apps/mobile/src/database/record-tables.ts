import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);

/** The records with a local change that the server has not confirmed. */
export const outbox = sqliteTable(
  'outbox',
  {
    collection: text('collection').notNull(),
    id: text('id').notNull(),
    /** Why the server rejected the current version, if it did. */
    rejectionMessage: text('rejection_message'),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);
