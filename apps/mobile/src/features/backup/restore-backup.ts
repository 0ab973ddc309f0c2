import {
  type Backup,
  calculateNextUpdatedAt,
  COLLECTION_NAMES,
  type CollectionName,
  planRestore,
  type RestoreStep,
  selectWrites,
  type SyncedRecord,
} from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { enqueueRecords, listRecords, putRecords } from '../../database/record-store';
import { records } from '../../database/record-tables';
import { restorePreferences } from './backup-preferences';
import type { BackupServices } from './create-backup';

interface RestoreOptions {
  /** Also restores the records that were deleted on this phone. */
  shouldRecover: boolean;
  /** Receives the completed fraction, 0-1. */
  onProgress?: (fraction: number) => void;
}

const BATCH_SIZE = 100;

export async function previewRestore(
  { orm }: DatabaseReader,
  backup: Backup,
): Promise<RestoreStep[]> {
  const { collection, id, updatedAt, deleted } = records;
  const rows = await orm.select({ collection, id, updatedAt, deleted }).from(records);
  const versions = rows.map((row) => ({ ...row, collection: row.collection as CollectionName }));
  return planRestore(backup.records, versions);
}

/** Merges `backup` into the phone's data, whole or not at all. Returns the steps that it wrote. */
export async function restoreBackup(
  { database, photoStore }: BackupServices,
  backup: Backup,
  { shouldRecover, onProgress }: RestoreOptions,
): Promise<RestoreStep[]> {
  const addedPhotoFileNames: string[] = [];

  async function addMissingPhotos(transaction: Transaction): Promise<void> {
    const storedFileNames = new Set(await photoStore.listPhotoFileNames());
    for (const { photoFileName } of await listRecords(transaction, 'boards')) {
      const bytes = backup.photos[photoFileName];
      if (!bytes || storedFileNames.has(photoFileName)) continue;
      await photoStore.writePhoto(photoFileName, bytes);
      addedPhotoFileNames.push(photoFileName);
      transaction.markChanged('boards');
    }
  }

  try {
    return await database.write(async (transaction) => {
      // A sync may have changed the records since the user saw the preview.
      const steps = await previewRestore(transaction, backup);
      const writes = selectWrites(backup.records, steps, shouldRecover);
      await writeSteps(transaction, writes, onProgress);
      await restorePreferences(transaction, backup.preferences);
      await addMissingPhotos(transaction);
      return writes;
    });
  } catch (error) {
    await Promise.allSettled(addedPhotoFileNames.map((name) => photoStore.deletePhoto(name)));
    throw error;
  }
}

async function writeSteps(
  transaction: Transaction,
  steps: RestoreStep[],
  onProgress: RestoreOptions['onProgress'],
): Promise<void> {
  let writtenCount = 0;
  for (const collection of COLLECTION_NAMES) {
    const restoredRecords = steps
      .filter((step) => step.collection === collection)
      .map((step) => createRestoredRecord(step, transaction.nowMs));

    for (let startIndex = 0; startIndex < restoredRecords.length; startIndex += BATCH_SIZE) {
      const batch = restoredRecords.slice(startIndex, startIndex + BATCH_SIZE);
      const ids = batch.map(({ id }) => id);
      await putRecords(transaction, collection, batch);
      await enqueueRecords(transaction, collection, ids);
      writtenCount += batch.length;
      onProgress?.(writtenCount / steps.length);
    }
  }
}

/**
 * A record keeps its `updatedAt`, so that a newer edit on another phone wins at the next sync.
 * Recovery is a new edit, which must win against the tombstone.
 */
function createRestoredRecord(
  { record, action, storedUpdatedAt }: RestoreStep,
  nowMs: number,
): SyncedRecord {
  if (action !== 'recover') return record;
  return { ...record, updatedAt: calculateNextUpdatedAt(nowMs, storedUpdatedAt) };
}
