import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrate-database';
import { runTransaction } from './run-transaction';
import type { SqliteConnection, SqlValue } from './sqlite-connection';

/** What a write changed: a collection name, `outbox`, or the key of a local value. */
export type Topic = string;
type ChangeListener = (changedTopics: ReadonlySet<Topic>) => void;

/** A database or a transaction. Read functions accept either. */
export interface DatabaseReader {
  orm: SqliteRemoteDatabase;
}

export interface Transaction extends DatabaseReader {
  /** The wall-clock time at the start of the transaction. */
  nowMs: number;
  markChanged: (topic: Topic) => void;
}

export interface Database extends DatabaseReader {
  /**
   * Runs `callback` in a transaction, which holds the only connection. Inside it use only its
   * `transaction`: a query on the database itself would wait for the transaction forever.
   */
  write: <Result>(callback: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that changed a topic. Returns the unsubscribe function. */
  subscribe: (listener: ChangeListener) => () => void;
}

function createOrm(execute: SqliteConnection['execute']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await execute(sql, parameters as SqlValue[]);
    // For `get`, Drizzle expects the first row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export async function openDatabase(
  connection: SqliteConnection,
  getNowMs: () => number,
): Promise<Database> {
  await migrateDatabase(connection);

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const transactionOrm = createOrm(connection.execute);

  return {
    orm: createOrm((sql, parameters) =>
      mutex.runExclusive(() => connection.execute(sql, parameters)),
    ),

    async write(callback) {
      const changedTopics = new Set<Topic>();
      const markChanged = (topic: Topic): void => void changedTopics.add(topic);
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () =>
          callback({ orm: transactionOrm, nowMs: getNowMs(), markChanged }),
        ),
      );
      if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
