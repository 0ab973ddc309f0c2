import { COLLECTION_NAMES, type SyncedRecord } from '@hangboard/core';
import { eq, notInArray, sql } from 'drizzle-orm';

import { checkInMonths } from '../../database/check-in-tables';
import type { Transaction } from '../../database/database';
import { localValues } from '../../database/local-value-tables';
import { parseJson } from '../../database/parse-json';
import { listRecordsWithTombstones, putRecord } from '../../database/record-store';
import {
  archivedRecords,
  LOCAL_VALUE_COLLECTION,
  outbox,
  records,
} from '../../database/record-tables';
import { workouts, workoutSets } from '../../database/workout-tables';
import { PREFERENCES } from '../backup/backup-preferences';
import { STORED_ACCOUNT } from './account-state';

/** Local values such as drafts and the runner's checkpoint, which belong to the records' owner. */
const IS_OWNED_LOCAL_VALUE = notInArray(
  localValues.key,
  [STORED_ACCOUNT, ...PREFERENCES].map(({ key }) => key),
);

/** Removes every record and owned local value from this phone, without tombstones. */
async function clearRecords(transaction: Transaction): Promise<void> {
  const { orm } = transaction;
  for (const table of [records, outbox, workouts, workoutSets, checkInMonths]) {
    await orm.delete(table);
  }
  const clearedValues = await orm
    .delete(localValues)
    .where(IS_OWNED_LOCAL_VALUE)
    .returning({ key: localValues.key });
  const topics = [...COLLECTION_NAMES, 'outbox', ...clearedValues.map(({ key }) => key)];
  for (const topic of topics) transaction.markChanged(topic);
}

/** Returns the names of the photo files, for the caller to delete. */
export async function eraseRecords(transaction: Transaction): Promise<string[]> {
  const boards = await listRecordsWithTombstones(transaction, 'boards');
  await clearRecords(transaction);
  return boards.map(({ photoFileName }) => photoFileName);
}

/** Moves every record and draft out of the app's view, until `ownerEmail` signs in again. */
export async function archiveRecords(transaction: Transaction, ownerEmail: string): Promise<void> {
  const { orm } = transaction;
  const { collection, id, serverVersion, body } = records;
  const owner = sql<string>`${ownerEmail}`.as('owner_email');
  await orm
    .insert(archivedRecords)
    .select(orm.select({ ownerEmail: owner, collection, id, serverVersion, body }).from(records));
  for (const { key, value } of await orm.select().from(localValues).where(IS_OWNED_LOCAL_VALUE)) {
    await orm
      .insert(archivedRecords)
      .values({ ownerEmail, collection: LOCAL_VALUE_COLLECTION, id: key, body: value });
  }
  await clearRecords(transaction);
}

export async function restoreArchivedRecords(
  transaction: Transaction,
  ownerEmail: string,
): Promise<void> {
  const { orm } = transaction;
  const isOwned = eq(archivedRecords.ownerEmail, ownerEmail);
  const rows = await orm.select().from(archivedRecords).where(isOwned);
  for (const { collection, id, body, serverVersion } of rows) {
    if (collection === LOCAL_VALUE_COLLECTION) {
      await orm.insert(localValues).values({ key: id, value: body }).onConflictDoNothing();
      transaction.markChanged(id);
    } else {
      const record = parseJson(body) as SyncedRecord | undefined;
      if (record) await putRecord(transaction, collection, record, serverVersion);
    }
  }
  await orm.delete(archivedRecords).where(isOwned);
}
