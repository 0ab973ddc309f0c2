import type { PullPage, SyncedRecord } from '@hangboard/core';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { parseJson } from '../../database/parse-json';
import {
  isReadableRecord,
  listRecordsWithTombstones,
  putRecord,
  putRecords,
  saveRecord,
} from '../../database/record-store';
import { BODY_JSON, IS_UNREADABLE, outbox, records } from '../../database/record-tables';
import { JOINS_RECORD } from './outbox';
import type { SyncContext } from './sync-context';
import { readSyncState, updateSyncState } from './sync-state';

/** Stores the page's records and its cursor in one transaction. */
async function applyPage(
  transaction: Transaction,
  page: PullPage,
  reportsConflicts: boolean,
): Promise<void> {
  const collections = [...new Set(page.records.map(({ collection }) => collection))];
  const ids = page.records.map(({ id }) => id);
  const localRows = await transaction.orm
    .select({
      collection: records.collection,
      id: records.id,
      serverVersion: records.serverVersion,
      pendingId: outbox.id,
    })
    .from(records)
    .leftJoin(outbox, JOINS_RECORD)
    .where(and(inArray(records.collection, collections), inArray(records.id, ids)));
  const localRowsByKey = new Map(localRows.map((row) => [`${row.collection}/${row.id}`, row]));

  const changes = page.records.filter(({ collection, id, version }) => {
    const local = localRowsByKey.get(`${collection}/${id}`);
    // The server resolves a pending edit when it is uploaded, and replies with the winner.
    return !local?.pendingId && local?.serverVersion !== version;
  });
  for (const collection of collections) {
    const collectionChanges = changes.filter((change) => change.collection === collection);
    const newRecords = collectionChanges.map(({ record }) => record as SyncedRecord);
    const versions = collectionChanges.map(({ version }) => version);
    await putRecords(transaction, collection, newRecords, versions);
  }

  const conflictCopyIds = [
    ...((await readSyncState(transaction)).conflictCopyIds ?? []),
    ...changes
      .filter(({ isConflictCopy }) => reportsConflicts && isConflictCopy)
      .map(({ id }) => id),
  ];
  const checkpoint = page.checkpoint ?? undefined;
  await updateSyncState(transaction, { cursor: page.cursor, checkpoint, conflictCopyIds });
}

/** A plan edited on one phone can use a board that another phone deleted meanwhile. */
async function restoreBoardsInUse(transaction: Transaction): Promise<void> {
  const boards = await listRecordsWithTombstones(transaction, 'boards');
  for (const board of boards.filter(({ deleted }) => deleted)) {
    const usesBoard = sql`json_extract(${BODY_JSON}, '$.boardId') = ${board.id}`;
    const planCount = await transaction.orm.$count(
      records,
      and(eq(records.collection, 'plans'), eq(records.deleted, false), usesBoard),
    );
    if (planCount > 0) await saveRecord(transaction, 'boards', board);
  }
}

async function hasPlans({ orm }: Transaction): Promise<boolean> {
  return (await orm.$count(records, eq(records.collection, 'plans'))) > 0;
}

export async function pullChanges({ api, token, write }: SyncContext): Promise<void> {
  // A phone without plans took no part in a conflict, so a new one reports no old copies.
  const reportsConflicts = await write(hasPlans);
  let hasMore = true;
  while (hasMore) {
    const { cursor, checkpoint } = await write(readSyncState);
    const page = await api.pullRecords(token, { since: cursor, checkpoint });
    await write((transaction) => applyPage(transaction, page, reportsConflicts));
    hasMore = page.hasMore;
  }
  await write(restoreBoardsInUse);
}

/** After an app update, derives the rows of the records that the previous version could not read. */
export async function recoverUnreadableRecords(transaction: Transaction): Promise<void> {
  const rows = await transaction.orm.select().from(records).where(IS_UNREADABLE);
  for (const { collection, body } of rows) {
    const record = parseJson(body) as SyncedRecord;
    if (isReadableRecord(collection, record)) await putRecord(transaction, collection, record);
  }
}
