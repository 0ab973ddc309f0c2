import type { SqliteConnection } from './sqlite-connection';

/** Commits the statements of `callback` together, or rolls them back and rethrows its error. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await callback();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and this statement fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
