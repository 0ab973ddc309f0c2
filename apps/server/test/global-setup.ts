import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../dev/database-admin';
import { parseDevConfig } from '../dev/dev-config';
import { connectDatabase, migrateDatabase } from '../src/database/database';
import { loadEnvironment } from '../src/environment';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** Creates one migrated database for the run. Tests isolate themselves with random ids. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const { url, drop } = await createTemporaryDatabase(
    parseDevConfig(loadEnvironment()).DATABASE_URL,
  );
  const database = connectDatabase(url);
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('databaseUrl', url);
  return drop;
}
