import type { SyncedRecord } from '../common';
import { COLLECTION_NAMES, type CollectionName } from '../records';
import type { RecordsByCollection } from './backup';

interface StoredVersion extends SyncedRecord {
  collection: CollectionName;
}

/**
 * - `add`: the phone never had the record, or deleted an older version of it.
 * - `update`: the backup's version is newer.
 * - `keep`: the phone's version is the same or newer.
 * - `recover`: the phone deleted the record after the backup's version.
 */
export type RestoreAction = 'add' | 'update' | 'keep' | 'recover';

export interface RestoreStep {
  collection: CollectionName;
  record: SyncedRecord;
  action: RestoreAction;
  /** The `updatedAt` of the phone's version or tombstone, if it has one. */
  storedUpdatedAt: string | undefined;
}

/** Returns one step for each of `records`. No step deletes anything. */
export function planRestore(
  records: RecordsByCollection,
  storedVersions: StoredVersion[],
): RestoreStep[] {
  const versionsByKey = new Map(
    storedVersions.map((version) => [`${version.collection}/${version.id}`, version]),
  );
  return COLLECTION_NAMES.flatMap((collection) =>
    records[collection].map((record) => {
      const stored = versionsByKey.get(`${collection}/${record.id}`);
      const action = chooseAction(record, stored);
      return { collection, record, action, storedUpdatedAt: stored?.updatedAt };
    }),
  );
}

/** Returns the steps that change the phone. A restored plan always recovers its deleted board. */
export function selectWrites(
  records: RecordsByCollection,
  steps: RestoreStep[],
  shouldRecover: boolean,
): RestoreStep[] {
  const isRestored = ({ action }: RestoreStep): boolean =>
    action === 'recover' ? shouldRecover : action !== 'keep';
  const restoredRecords = new Set(steps.filter(isRestored).map((step) => step.record));
  const requiredBoardIds = new Set(
    records.plans.filter((plan) => restoredRecords.has(plan)).map((plan) => plan.boardId),
  );
  const isRequiredBoard = ({ collection, record, action }: RestoreStep): boolean =>
    collection === 'boards' && action === 'recover' && requiredBoardIds.has(record.id);
  return steps.filter((step) => isRestored(step) || isRequiredBoard(step));
}

function chooseAction(record: SyncedRecord, stored: StoredVersion | undefined): RestoreAction {
  if (!stored) return 'add';
  const isBackupNewer = Date.parse(record.updatedAt) > Date.parse(stored.updatedAt);
  if (stored.deleted) return isBackupNewer ? 'add' : 'recover';
  return isBackupNewer ? 'update' : 'keep';
}
