import {
  calculateNextUpdatedAt,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CheckIn,
  type CollectionName,
  type CollectionRecord,
  isValidRecord,
  type RecordInput,
  type SyncedRecord,
  type Workout,
} from '@hangboard/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { replaceCheckInRow } from './check-in-rows';
import type { DatabaseReader, Transaction } from './database';
import { parseJson } from './parse-json';
import { outbox, records } from './record-tables';
import { replaceWorkoutRows } from './workout-rows';

const IS_LIVE = eq(records.deleted, false);

export interface RecordKey {
  collection: string;
  id: string;
}

export function matchRecord(
  table: typeof records | typeof outbox,
  key: RecordKey,
): SQL | undefined {
  return and(eq(table.collection, key.collection), eq(table.id, key.id));
}

async function selectRecords<Name extends CollectionName>(
  { orm }: DatabaseReader,
  collection: Name,
  condition?: SQL,
): Promise<CollectionRecord<Name>[]> {
  const rows = await orm
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.collection, collection), condition));
  // An invalid row stays in the table, where a newer app version may be able to read it.
  return rows.map((row) => parseJson(row.body)).filter((body) => isValidRecord(collection, body));
}

/** Returns the valid records of `collection` that are not deleted, in no defined order. */
export function listRecords<Name extends CollectionName>(
  reader: DatabaseReader,
  collection: Name,
): Promise<CollectionRecord<Name>[]> {
  return selectRecords(reader, collection, IS_LIVE);
}

export function listRecordsWithTombstones<Name extends CollectionName>(
  reader: DatabaseReader,
  collection: Name,
): Promise<CollectionRecord<Name>[]> {
  return selectRecords(reader, collection);
}

/** Returns null when the record is missing, deleted or invalid. */
export async function findRecord<Name extends CollectionName>(
  reader: DatabaseReader,
  collection: Name,
  id: string,
): Promise<CollectionRecord<Name> | null> {
  const [record] = await selectRecords(reader, collection, and(IS_LIVE, eq(records.id, id)));
  return record ?? null;
}

/** False for a record that a newer app version wrote with a collection or value unknown here. */
export function isReadableRecord(collection: string, record: unknown): boolean {
  return COLLECTION_NAMES.some((name) => name === collection && isValidRecord(name, record));
}

/** `record` must be valid for `collection`. */
async function replaceDerivedRows(
  transaction: Transaction,
  collection: string,
  record: SyncedRecord,
): Promise<void> {
  if (collection === 'workouts') await replaceWorkoutRows(transaction, record as Workout);
  if (collection === 'checkIns') await replaceCheckInRow(transaction, record as CheckIn);
}

/** Removes the rows derived from the stored version of a record that is about to be unreadable. */
async function removeDerivedRows(
  transaction: Transaction,
  collection: string,
  id: string,
): Promise<void> {
  if (collection !== 'workouts' && collection !== 'checkIns') return;
  const stored = await findRecord(transaction, collection, id);
  if (stored) await replaceDerivedRows(transaction, collection, { ...stored, deleted: true });
}

/**
 * Writes at most 1,000 `newRecords` unchanged, with the rows derived from them, and without outbox
 * entries. `serverVersions` has one entry for each record; without it, the stored versions stay.
 */
export async function putRecords(
  transaction: Transaction,
  collection: string,
  newRecords: readonly SyncedRecord[],
  serverVersions?: readonly (string | null)[],
): Promise<void> {
  if (newRecords.length === 0) return;
  const rows: (typeof records.$inferInsert)[] = [];
  for (const [recordIndex, record] of newRecords.entries()) {
    const { id, updatedAt, deleted } = record;
    const isUnreadable = !isReadableRecord(collection, record);
    if (isUnreadable) await removeDerivedRows(transaction, collection, id);
    else await replaceDerivedRows(transaction, collection, record);
    const serverVersion = serverVersions?.[recordIndex];
    const body = JSON.stringify(record);
    rows.push({ collection, id, updatedAt, deleted, serverVersion, body, isUnreadable });
  }

  await transaction.orm
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.collection, records.id],
      set: {
        updatedAt: sql`excluded.updated_at`,
        deleted: sql`excluded.deleted`,
        serverVersion: serverVersions && sql`excluded.server_version`,
        body: sql`excluded.body`,
        isUnreadable: sql`excluded.is_unreadable`,
      },
    });
  transaction.markChanged(collection);
}

export function putRecord(
  transaction: Transaction,
  collection: string,
  record: SyncedRecord,
  serverVersion?: string | null,
): Promise<void> {
  const serverVersions = serverVersion === undefined ? undefined : [serverVersion];
  return putRecords(transaction, collection, [record], serverVersions);
}

/** Marks at most 1,000 records for upload. */
export async function enqueueRecords(
  transaction: Transaction,
  collection: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.orm
    .insert(outbox)
    .values(ids.map((id) => ({ collection, id })))
    .onConflictDoUpdate({ target: [outbox.collection, outbox.id], set: { rejectionCode: null } });
  transaction.markChanged('outbox');
}

export function enqueueRecord(
  transaction: Transaction,
  collection: string,
  id: string,
): Promise<void> {
  return enqueueRecords(transaction, collection, [id]);
}

/** Returns the fields of the stored `body` that only a newer app version defines. */
function pickUnknownFields(collection: CollectionName, body: string): object {
  const { shape } = COLLECTION_SCHEMAS[collection];
  const fields = Object.entries(parseJson(body) ?? {});
  return Object.fromEntries(fields.filter(([name]) => !(name in shape)));
}

async function saveNextVersion<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  input: RecordInput<CollectionRecord<Name>> & { id: string },
  deleted: boolean,
): Promise<CollectionRecord<Name>> {
  const [previous] = await transaction.orm
    .select({ updatedAt: records.updatedAt, body: records.body })
    .from(records)
    .where(matchRecord(records, { collection, id: input.id }));
  const updatedAt = calculateNextUpdatedAt(transaction.nowMs, previous?.updatedAt);
  const unknownFields = previous && pickUnknownFields(collection, previous.body);
  const record = { ...unknownFields, ...input, updatedAt, deleted };
  COLLECTION_SCHEMAS[collection].parse(record);

  // Sync can replace a record while an editor holds it. Without a base, the server sees the conflict.
  const isBaseOutdated = 'updatedAt' in input && input.updatedAt !== previous?.updatedAt;
  await putRecord(transaction, collection, record, isBaseOutdated ? null : undefined);
  await enqueueRecord(transaction, collection, record.id);
  return record as unknown as CollectionRecord<Name>;
}

/**
 * Validates and stores a local edit, and queues it for upload. Build `input` by spreading the
 * stored record, so that the nested fields of a newer app version survive, and so that its
 * `updatedAt` tells which version the edit started from.
 */
export function saveRecord<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  input: RecordInput<CollectionRecord<Name>> & { id: string },
): Promise<CollectionRecord<Name>> {
  return saveNextVersion(transaction, collection, input, false);
}

/** Replaces the record with a tombstone. Does nothing when there is no such record. */
export async function deleteRecord(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
): Promise<void> {
  const record = await findRecord(transaction, collection, id);
  if (record) await saveNextVersion(transaction, collection, record, true);
}
