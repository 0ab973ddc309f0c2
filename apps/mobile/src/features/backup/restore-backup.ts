import {
  type Backup,
  calculateNextUpdatedAt,
  type CollectionName,
  planRestore,
  type RestoreStep,
  selectWrites,
} from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { enqueueRecord, listRecords, putRecord } from '../../database/record-store';
import { records } from '../../database/record-tables';
import { restorePreferences } from './backup-preferences';
import type { BackupServices } from './create-backup';

interface RestoreOptions {
  /** Also restores the records that were deleted on this phone. */
  shouldRecover: boolean;
  /** Receives the completed fraction, 0-1. */
  onProgress?: (fraction: number) => void;
}

const PROGRESS_INTERVAL_RECORDS = 100;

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
      for (const [index, step] of writes.entries()) {
        if (index % PROGRESS_INTERVAL_RECORDS === 0) onProgress?.(index / writes.length);
        await writeStep(transaction, step);
      }
      await restorePreferences(transaction, backup.preferences);
      await addMissingPhotos(transaction);
      return writes;
    });
  } catch (error) {
    await Promise.allSettled(addedPhotoFileNames.map((name) => photoStore.deletePhoto(name)));
    throw error;
  }
}

/**
 * A record keeps its `updatedAt`, so that a newer edit on another phone wins at the next sync.
 * Recovery is a new edit, which must win against the tombstone.
 */
async function writeStep(
  transaction: Transaction,
  { collection, record, action, storedUpdatedAt }: RestoreStep,
): Promise<void> {
  const updatedAt =
    action === 'recover'
      ? calculateNextUpdatedAt(transaction.nowMs, storedUpdatedAt)
      : record.updatedAt;
  await putRecord(transaction, collection, { ...record, updatedAt });
  await enqueueRecord(transaction, collection, record.id);
}
