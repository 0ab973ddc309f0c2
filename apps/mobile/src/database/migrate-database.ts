import statementsByMigration from './migrations.generated.json';
import { runTransaction } from './run-transaction';
import type { SqliteConnection } from './sqlite-connection';

export class NewerDatabaseError extends Error {}

/** Applies each missing migration in its own transaction. `user_version` counts those applied. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.execute('pragma user_version');
  const storedVersion = Number(versionRow?.[0]);
  const latestVersion = statementsByMigration.length;
  if (storedVersion > latestVersion) {
    throw new NewerDatabaseError(
      `user_version must be at most ${latestVersion}, received ${storedVersion}`,
    );
  }

  for (const [index, statements] of statementsByMigration.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      await connection.execute(`pragma user_version = ${index + 1}`);
    });
  }
}
