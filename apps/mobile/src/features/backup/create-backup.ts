import { type Backup, COLLECTION_NAMES, type RecordsByCollection } from '@hangboard/core';

import { listRecords } from '../../database/record-store';
import type { Services } from '../../services/services';
import { readPreferences } from './backup-preferences';

export type BackupServices = Pick<Services, 'database' | 'photoStore'>;

export async function createBackup({ database, photoStore }: BackupServices): Promise<Backup> {
  // The transaction keeps a sync from changing the records between two reads.
  return database.write(async (transaction) => {
    const entries = await Promise.all(
      COLLECTION_NAMES.map(async (name) => [name, await listRecords(transaction, name)]),
    );
    const records = Object.fromEntries(entries) as RecordsByCollection;

    const photos: Backup['photos'] = {};
    for (const { photoFileName } of records.boards) {
      const bytes = await photoStore.readPhoto(photoFileName);
      if (bytes) photos[photoFileName] = bytes;
    }
    const createdAt = new Date(transaction.nowMs).toISOString();
    return { createdAt, records, preferences: await readPreferences(transaction), photos };
  });
}
