import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from './sqlite-connection';

export const DATABASE_FILE_NAME = 'hangboard.db';

/** Uses the asynchronous API, which runs statements off the JavaScript thread. */
export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async execute(sql, parameters = []) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
