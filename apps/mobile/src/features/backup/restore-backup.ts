import {
  type Backup,
  type CollectionName,
  planRestore,
  type RestoreStep,
  selectWrites,
} from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { enqueueRecord, listRecords, putRecord, saveRecord } from '../../database/record-store';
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

async function writeStep(
  transaction: Transaction,
  { collection, record, action }: RestoreStep,
): Promise<void> {
  if (action === 'recover') {
    // Recovery is a new edit: its `updatedAt` must exceed the tombstone's on every phone.
    await saveRecord(transaction, collection, record);
  } else {
    // The original `updatedAt` lets a newer edit from another phone win at the next sync.
    await putRecord(transaction, collection, record);
    await enqueueRecord(transaction, collection, record.id);
  }
}
