import type { CollectionName, CollectionRecord } from '../records';

export type RecordsByCollection = { [Name in CollectionName]: CollectionRecord<Name>[] };

export interface Backup {
  createdAt: string;
  /** Live records only: a backup holds nothing that the user deleted. */
  records: RecordsByCollection;
  /** The app's preferences by storage key. The app validates them. */
  preferences: Record<string, unknown>;
  /** The photos of `records.boards` by file name. One that has not synced yet is absent. */
  photos: Record<string, Uint8Array>;
}

/** Applies to the archive and to its extracted content, because both are held in memory. */
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupProblem =
  | { type: 'notABackup' }
  | { type: 'tooLarge' }
  | { type: 'newerVersion' }
  | { type: 'damagedArchive' }
  | { type: 'damagedData' }
  | { type: 'damagedPhoto'; boardName: string }
  | { type: 'invalidRecord'; collection: CollectionName; index: number; field: string };

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Unusable backup: ${JSON.stringify(problem)}`);
  }
}
