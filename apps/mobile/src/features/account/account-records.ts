import { COLLECTION_NAMES, type SyncedRecord } from '@hangboard/core';
import { eq, sql } from 'drizzle-orm';

import { checkInMonths } from '../../database/check-in-tables';
import type { Transaction } from '../../database/database';
import { clearLocalValue, readLocalValue } from '../../database/local-values';
import { listRecordsWithTombstones, putRecord } from '../../database/record-store';
import { archivedRecords, outbox, records } from '../../database/record-tables';
import { workouts, workoutSets } from '../../database/workout-tables';
import { BOARD_DRAFTS } from '../boards/editor/board-draft';
import { deleteDraft, DRAFT_INDEX } from '../plan-editor/draft-store';

/** Removes every record from this phone, without tombstones. */
async function clearRecords(transaction: Transaction): Promise<void> {
  for (const table of [records, outbox, workouts, workoutSets, checkInMonths]) {
    await transaction.orm.delete(table);
  }
  for (const topic of [...COLLECTION_NAMES, 'outbox']) transaction.markChanged(topic);
}

/** Also erases the drafts. Returns the names of the photo files, for the caller to delete. */
export async function eraseRecords(transaction: Transaction): Promise<string[]> {
  const boards = await listRecordsWithTombstones(transaction, 'boards');
  for (const { planId } of (await readLocalValue(transaction, DRAFT_INDEX)) ?? []) {
    await deleteDraft(transaction, planId);
  }
  await clearLocalValue(transaction, BOARD_DRAFTS);
  await clearRecords(transaction);
  return boards.map(({ photoFileName }) => photoFileName);
}

/** Moves every record out of the app's view, until `ownerEmail` signs in again. */
export async function archiveRecords(transaction: Transaction, ownerEmail: string): Promise<void> {
  const { orm } = transaction;
  const { collection, id, serverVersion, body } = records;
  const owner = sql<string>`${ownerEmail}`.as('owner_email');
  await orm
    .insert(archivedRecords)
    .select(orm.select({ ownerEmail: owner, collection, id, serverVersion, body }).from(records));
  await clearRecords(transaction);
}

export async function restoreArchivedRecords(
  transaction: Transaction,
  ownerEmail: string,
): Promise<void> {
  const isOwned = eq(archivedRecords.ownerEmail, ownerEmail);
  const rows = await transaction.orm.select().from(archivedRecords).where(isOwned);
  for (const { collection, body, serverVersion } of rows) {
    await putRecord(transaction, collection, JSON.parse(body) as SyncedRecord, serverVersion);
  }
  await transaction.orm.delete(archivedRecords).where(isOwned);
}
