import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const MIGRATION_LOCK_KEY = 7_301;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener. The query
  // that used it fails by itself, and the pool opens a new connection for the next one.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/**
 * Use this instead of `database.transaction`, which does not release its connection when `begin`
 * fails. Each database restart could then shrink the pool for good.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(callback);
  } finally {
    client.release();
  }
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
