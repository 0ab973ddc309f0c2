import { randomUUID } from 'node:crypto';

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_DATABASE_CODE = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const statement = `create database ${getQuotedName(databaseUrl)}`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    await createDatabase(databaseUrl);
  }
}

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database with a random name on the server of `serverUrl`. */
export async function createTemporaryDatabase(serverUrl: string): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(serverUrl, `hangboard_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url);
  const dropStatement = `drop database ${getQuotedName(url)} with (force)`;
  return { url, drop: () => executeStatement(replaceDatabaseName(url, 'postgres'), dropStatement) };
}
