import { randomUUID } from 'node:crypto';

import type { AccountSession, CollectionName } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { createFakePhotoStore } from '../../../mobile/dev/fakes/fake-photo-store';
import { createFakeTokenStore } from '../../../mobile/dev/fakes/fake-token-store';
import { createMemoryStorage } from '../../../mobile/dev/fakes/memory-storage';
import { openDatabase } from '../../../mobile/src/database/database';
import { deleteRecord, listRecords, saveRecord } from '../../../mobile/src/database/record-store';
import { records } from '../../../mobile/src/database/record-tables';
import { signOut, startSession } from '../../../mobile/src/features/account/account-actions';
import { readSyncStatus } from '../../../mobile/src/features/sync/sync-status';
import { synchronize } from '../../../mobile/src/features/sync/synchronize';
import { createHttpApiService } from '../../../mobile/src/services/api/http-api-service';
import { createHttpClient } from '../../../mobile/src/services/http/http-client';
import { openSqlJsConnection } from '../../../mobile/test/sql-js-connection';

/** Stands between the phone and the server. `send` performs the request. */
export type Interceptor = (
  send: () => Promise<Response>,
  request: { method: string; path: string },
) => Promise<Response>;

/** The app's sync engine, SQLite database and HTTP client, without its screens. */
export async function createSimulatedPhone(serverUrl: string) {
  let nowMs = Date.parse('2027-01-11T09:00:00Z');
  let interceptor: Interceptor | undefined;
  let connection = await openSqlJsConnection();

  const http = createHttpClient(serverUrl, (url, init) => {
    const send = () => fetch(url, init);
    const request = { method: init?.method ?? 'GET', path: new URL(String(url)).pathname };
    return interceptor ? interceptor(send, request) : send();
  });
  const services = {
    api: createHttpApiService({ http }),
    createId: () => randomUUID(),
    database: await openDatabase(connection, () => nowMs),
    photoStore: createFakePhotoStore(),
    tokenStore: createFakeTokenStore(createMemoryStorage()),
  };

  return {
    services,
    setTime(time: string | number) {
      nowMs = new Date(time).getTime();
    },
    signIn: (session: AccountSession) => startSession(services, session),
    signOut: () => signOut(services),
    async sync(syncInterceptor?: Interceptor) {
      interceptor = syncInterceptor;
      try {
        await synchronize(services);
      } finally {
        interceptor = undefined;
      }
    },
    /** Keeps only what is on disk. */
    async restart() {
      connection = await openSqlJsConnection(connection.exportBytes());
      services.database = await openDatabase(connection, () => nowMs);
    },
    /** Replaces the database with a copy of `source`'s, as a system backup does. */
    async copyDatabase(source: { exportBytes: () => Uint8Array }) {
      connection = await openSqlJsConnection(source.exportBytes());
      services.database = await openDatabase(connection, () => nowMs);
    },
    exportBytes: () => connection.exportBytes(),
    corruptRecord: (id: string) =>
      services.database.orm.update(records).set({ body: '{"id' }).where(eq(records.id, id)),
    failStatements: (pattern: RegExp | null) => connection.failStatements(pattern),
    save: (collection: CollectionName, record: Parameters<typeof saveRecord>[2]) =>
      services.database.write((transaction) => saveRecord(transaction, collection, record)),
    delete: (collection: CollectionName, id: string) =>
      services.database.write((transaction) => deleteRecord(transaction, collection, id)),
    list: (collection: CollectionName) => listRecords(services.database, collection),
    readStatus: () => readSyncStatus(services.database),
    /** Returns every record, tombstones included, by collection and id. */
    async readAllRecords() {
      const rows = await services.database.orm.select().from(records);
      return Object.fromEntries(
        rows.map(({ collection, id, body }) => [`${collection}/${id}`, JSON.parse(body)]),
      );
    },
  };
}
