import {
  calculateNextUpdatedAt,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type CollectionRecord,
  isValidRecord,
  type RecordInput,
  type SyncedRecord,
} from '@hangboard/core';
import { and, eq, type SQL } from 'drizzle-orm';

import { replaceCheckInRow } from './check-in-rows';
import type { DatabaseReader, Transaction } from './database';
import { parseJson } from './parse-json';
import { outbox, records } from './record-tables';
import { replaceWorkoutRows } from './workout-rows';

async function selectRecords<Name extends CollectionName>(
  { orm }: DatabaseReader,
  collection: Name,
  condition?: SQL,
): Promise<CollectionRecord<Name>[]> {
  const rows = await orm
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.collection, collection), eq(records.deleted, false), condition));
  // An invalid row stays in the table, where a newer app version may be able to read it.
  return rows.map((row) => parseJson(row.body)).filter((body) => isValidRecord(collection, body));
}

/** Returns the valid records of `collection` that are not deleted, in no defined order. */
export function listRecords<Name extends CollectionName>(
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
  const [record] = await selectRecords(reader, collection, eq(records.id, id));
  return record ?? null;
}

/** Writes `record` unchanged, with the rows derived from it, and without an outbox entry. */
export async function putRecord(
  transaction: Transaction,
  collection: CollectionName,
  record: SyncedRecord,
): Promise<void> {
  const columns = {
    updatedAt: record.updatedAt,
    deleted: record.deleted,
    body: JSON.stringify(record),
  };
  await transaction.orm
    .insert(records)
    .values({ collection, id: record.id, ...columns })
    .onConflictDoUpdate({ target: [records.collection, records.id], set: columns });

  if (collection === 'workouts' && isValidRecord(collection, record)) {
    await replaceWorkoutRows(transaction, record);
  }
  if (collection === 'checkIns' && isValidRecord(collection, record)) {
    await replaceCheckInRow(transaction, record);
  }
  transaction.markChanged(collection);
}

/** Marks the record for upload. */
export async function enqueueRecord(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
): Promise<void> {
  await transaction.orm
    .insert(outbox)
    .values({ collection, id })
    .onConflictDoUpdate({
      target: [outbox.collection, outbox.id],
      set: { rejectionMessage: null },
    });
  transaction.markChanged('outbox');
}

async function saveNextVersion<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  input: RecordInput<CollectionRecord<Name>> & { id: string },
  deleted: boolean,
): Promise<CollectionRecord<Name>> {
  const [previous] = await transaction.orm
    .select({ updatedAt: records.updatedAt })
    .from(records)
    .where(and(eq(records.collection, collection), eq(records.id, input.id)));
  const updatedAt = calculateNextUpdatedAt(transaction.nowMs, previous?.updatedAt);
  const record = { ...input, updatedAt, deleted };
  COLLECTION_SCHEMAS[collection].parse(record);

  await putRecord(transaction, collection, record);
  await enqueueRecord(transaction, collection, record.id);
  return record as unknown as CollectionRecord<Name>;
}

/**
 * Validates and stores a local edit, and queues it for upload. Build `input` by spreading the
 * stored record, so that the fields of a newer app version survive.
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
