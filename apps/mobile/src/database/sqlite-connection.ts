export type SqlValue = string | number | null;

/** One open SQLite connection. The caller runs one statement at a time. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
}
