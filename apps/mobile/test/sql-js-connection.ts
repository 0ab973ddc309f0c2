import initSqlJs from 'sql.js';

import type { SqliteConnection } from '../src/database/sqlite-connection';

export interface TestConnection extends SqliteConnection {
  /** Makes each statement that matches `pattern` fail as on a full disk; null ends the fault. */
  failStatements: (pattern: RegExp | null) => void;
  exportBytes: () => Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  let failingPattern: RegExp | null = null;
  return {
    async execute(sql, parameters = []) {
      if (failingPattern?.test(sql)) throw new Error('database or disk is full');
      return sqlite.exec(sql, parameters)[0]?.values ?? [];
    },
    failStatements(pattern) {
      failingPattern = pattern;
    },
    exportBytes: () => sqlite.export(),
  };
}
