import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '../../src/database/expo-sqlite-connection';

/** Replaces the app's database with the SQLite file at `url`. Call it before the app starts. */
export async function importDatabase(url: string): Promise<void> {
  const response = await fetch(url);
  const fileBytes = new Uint8Array(await response.arrayBuffer());
  await backupDatabaseAsync({
    sourceDatabase: await deserializeDatabaseAsync(fileBytes),
    destDatabase: await openDatabaseAsync(DATABASE_FILE_NAME),
  });
}
