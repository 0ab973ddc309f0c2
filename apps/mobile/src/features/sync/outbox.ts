import { SYNC_LIMITS, type SyncedRecord, type UploadResult } from '@hangboard/core';
import { and, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';

import type { DatabaseReader, Transaction } from '../../database/database';
import { matchRecord, putRecord, type RecordKey } from '../../database/record-store';
import { outbox, records } from '../../database/record-tables';

/** Small enough to upload within the request timeout on a slow connection. */
const BATCH_CHARACTER_COUNT = 256 * 1024;

export const JOINS_RECORD = and(
  eq(outbox.collection, records.collection),
  eq(outbox.id, records.id),
);

export interface PendingRecord extends RecordKey {
  body: string;
  serverVersion: string | null;
}

const ROW_COLUMNS = {
  collection: records.collection,
  id: records.id,
  body: records.body,
  serverVersion: records.serverVersion,
};

export function listPendingBoards({ orm }: DatabaseReader): Promise<PendingRecord[]> {
  return orm
    .select(ROW_COLUMNS)
    .from(outbox)
    .innerJoin(records, JOINS_RECORD)
    .where(and(isNull(outbox.rejectionCode), eq(outbox.collection, 'boards')));
}

/** Groups the other pending records, smallest first, so that a slow upload delays no other. */
export async function listPendingBatches({ orm }: DatabaseReader): Promise<RecordKey[][]> {
  const bodyLength = sql<number>`length(${records.body})`;
  const entries = await orm
    .select({ collection: outbox.collection, id: outbox.id, bodyLength })
    .from(outbox)
    .innerJoin(records, JOINS_RECORD)
    .where(and(isNull(outbox.rejectionCode), ne(outbox.collection, 'boards')))
    .orderBy(bodyLength);

  const batches: RecordKey[][] = [];
  let characterCount = 0;
  for (const entry of entries) {
    const batch = batches.at(-1);
    characterCount += entry.bodyLength;
    if (
      batch &&
      batch.length < SYNC_LIMITS.uploadRecordCount &&
      characterCount <= BATCH_CHARACTER_COUNT
    ) {
      batch.push(entry);
    } else {
      batches.push([entry]);
      characterCount = entry.bodyLength;
    }
  }
  return batches;
}

export async function readRecordRows(
  { orm }: DatabaseReader,
  keys: RecordKey[],
): Promise<PendingRecord[]> {
  const rows: PendingRecord[] = [];
  for (const name of new Set(keys.map((key) => key.collection))) {
    const ids = keys.filter((key) => key.collection === name).map((key) => key.id);
    const matchesKeys = and(eq(records.collection, name), inArray(records.id, ids));
    rows.push(...(await orm.select(ROW_COLUMNS).from(records).where(matchesKeys)));
  }
  return rows;
}

/** Records what the server did with `sent`. An edit made since then stays in the outbox. */
export async function applyUploadResult(
  transaction: Transaction,
  sent: PendingRecord,
  result: UploadResult,
): Promise<void> {
  const { orm } = transaction;
  if (result.status === 'stored') {
    await orm
      .update(records)
      .set({ serverVersion: result.version })
      .where(matchRecord(records, sent));
  }
  const [current] = await readRecordRows(transaction, [sent]);
  if (current?.body !== sent.body) return;

  if (result.status === 'superseded') {
    const { record, version } = result.current;
    await putRecord(transaction, sent.collection, record as SyncedRecord, version);
  }
  if (result.status === 'rejected') {
    const rejectionCode = result.error.code;
    await orm.update(outbox).set({ rejectionCode }).where(matchRecord(outbox, sent));
  } else {
    await orm.delete(outbox).where(matchRecord(outbox, sent));
  }
  transaction.markChanged('outbox');
}

/** Queues the rejected records again, because the server or its limits may have changed. */
export async function clearRejections(transaction: Transaction): Promise<void> {
  const clearedEntries = await transaction.orm
    .update(outbox)
    .set({ rejectionCode: null })
    .where(isNotNull(outbox.rejectionCode))
    .returning({ id: outbox.id });
  if (clearedEntries.length > 0) transaction.markChanged('outbox');
}
