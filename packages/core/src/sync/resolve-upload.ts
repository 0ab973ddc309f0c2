import type { SyncedRecord } from '../common';
import type { Habit } from '../habits';
import type { Plan } from '../plans';
import type { CollectionName } from '../records';
import { createConflictCopy, mergeHabits } from './conflicts';
import { calculateRecordVersion } from './record-version';

const MAX_WRITE_COUNT = 10;

export interface RecordWrite {
  /** Null for the server, and for a client that sent no id. */
  deviceId: string | null;
  version: string;
}

/** The server's state of one record. */
export interface RecordState {
  record: SyncedRecord;
  version: string;
  /** The latest write of each recent device, newest first. It identifies repeated uploads. */
  writes: RecordWrite[];
}

export interface ValidUpload {
  collection: CollectionName;
  record: SyncedRecord;
  baseVersion?: string | null;
  deviceId?: string;
}

interface UploadResolution {
  /** The same object as `current` when the upload changes nothing. */
  state: RecordState;
  /** True when `state` holds the uploaded record. */
  isStored: boolean;
  conflictCopy?: Plan;
}

export function createRecordState(
  record: SyncedRecord,
  deviceId: string | null = null,
  previousWrites: RecordWrite[] = [],
): RecordState {
  const version = calculateRecordVersion(record);
  const otherWrites = previousWrites.filter((write) => write.deviceId !== deviceId);
  const writes = [{ deviceId, version }, ...otherWrites].slice(0, MAX_WRITE_COUNT);
  return { record, version, writes };
}

/** True when `upload`, whose version is `version`, is an edit made without knowing `current`. */
function isConflict(current: RecordState, upload: ValidUpload, version: string): boolean {
  const { baseVersion, deviceId } = upload;
  if (baseVersion === undefined) return false;
  // A base above the current version means that the server was restored from a backup.
  if (baseVersion !== null && baseVersion >= current.version) return false;
  // After a restore, clients upload records again that they did not edit.
  if (baseVersion === version) return false;

  // After a lost response, the base of a device lags behind its own write.
  const ownWrite = current.writes.find((write) => write.deviceId === deviceId);
  if (!ownWrite) return true;
  return ownWrite.version !== current.version && ownWrite.version < version;
}

/** Applies `upload` to `current` by last write wins, and keeps what a conflict would lose. */
export function resolveUpload(
  current: RecordState | undefined,
  upload: ValidUpload,
): UploadResolution {
  const uploaded = createRecordState(upload.record, upload.deviceId, current?.writes);
  if (!current) return { state: uploaded, isStored: true };
  if (uploaded.version === current.version) return { state: current, isStored: true };

  const isStored = uploaded.version > current.version;
  const [winner, loser] = isStored ? [uploaded, current] : [current, uploaded];
  if (!isConflict(current, upload, uploaded.version)) return { state: winner, isStored };

  if (upload.collection === 'plans') {
    const conflictCopy = createConflictCopy(winner.record as Plan, loser.record as Plan);
    return { state: winner, isStored, conflictCopy };
  }
  if (upload.collection === 'habits') {
    const habit = mergeHabits(winner.record as Habit, loser.record as Habit);
    if (habit !== winner.record) {
      return { state: createRecordState(habit, null, uploaded.writes), isStored: false };
    }
  }
  return { state: winner, isStored };
}
