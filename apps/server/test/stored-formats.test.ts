import { readFileSync } from 'node:fs';

import { COLLECTION_NAMES, isValidRecord, parseShareSnapshot } from '@hangboard/core';
import { describe, expect, inject, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../dev/database-admin';
import { migrateDatabase } from '../src/database/database';
import { fetchEntitlement } from './entitlement-requests';
import { pullPage } from './requests';
import { createTestServer } from './test-server';

function readFixture(fileName) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url), 'utf8');
}

const SNAPSHOT = JSON.parse(readFixture('share-v1.json'));

/** Loads and migrates the dump, whose one session `client` uses. */
async function openDatabaseFixture() {
  const { url, drop } = await createTemporaryDatabase(inject('databaseUrl'));
  onTestFinished(drop);
  const server = await createTestServer({ environment: { DATABASE_URL: url } });
  await server.database.$client.query(readFixture('database-v1.sql'));
  await migrateDatabase(server.database);
  const headers = { authorization: 'Bearer fixture-token' };
  const client = { request: (options) => server.app.inject({ ...options, headers }) };
  return { server, client };
}

it('parses every field of a share snapshot of version 1', () => {
  expect(parseShareSnapshot(SNAPSHOT)).toEqual({ status: 'valid', snapshot: SNAPSHOT });
});

describe('a database of version 1', () => {
  it('serves its record of each collection to a phone with its checkpoint', async () => {
    const { client } = await openDatabaseFixture();

    const page = await pullPage(client, { checkpoint: '1fc086d5-0358-4f0e-9229-c878c75ccdd8' });

    const validRecords = page.records.filter(({ collection, record }) =>
      COLLECTION_NAMES.some((name) => name === collection && isValidRecord(name, record)),
    );
    expect(validRecords).toHaveLength(11);
  });

  it('serves its photo', async () => {
    const { client } = await openDatabaseFixture();

    const response = await client.request({ url: `/photos/${SNAPSHOT.customBoard.photoFileName}` });

    expect(response.rawPayload).toHaveLength(287);
  });

  it('serves its share', async () => {
    const { client } = await openDatabaseFixture();

    expect((await client.request({ url: '/shares/MHN3V3P5' })).json().snapshot).toEqual(SNAPSHOT);
  });

  it('grants the purchase of its account', async () => {
    const { client } = await openDatabaseFixture();

    expect((await fetchEntitlement(client)).tier).toBe('lifetime');
  });

  it('grants nothing for its revoked transaction', async () => {
    const { server } = await openDatabaseFixture();
    const proof = { store: 'googlePlay', productId: 'any', token: 'lifetime:refunded' } as const;

    expect((await fetchEntitlement(server.createClient(), proof)).active).toBe(false);
  });
});
