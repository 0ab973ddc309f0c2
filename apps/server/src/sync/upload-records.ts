import {
  createRecordState,
  resolveUpload,
  type UploadBatch,
  type UploadResult,
  type ValidUpload,
} from '@hangboard/core';

import { writeToAccount } from '../accounts/account-repository';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { ChangeSet, type RecordChange } from './change-set';
import { assertKnownCheckpoint } from './checkpoint';
import { validateUpload } from './validate-upload';

type UploadOutcome = Exclude<UploadResult, { status: 'rejected' }> | ApiError;

async function applyUpload(changeSet: ChangeSet, upload: ValidUpload): Promise<UploadOutcome> {
  const { collection } = upload;
  const { id } = upload.record;
  const row = changeSet.findRow({ collection, id });
  const current = row && { record: row.body, version: row.version, writes: row.writes };
  const { state, isStored, conflictCopy } = resolveUpload(current, upload);

  const changes: RecordChange[] = [];
  if (state !== current) changes.push({ collection, state, isConflictCopy: false });
  if (conflictCopy) {
    // A repeated upload gives the same copy, which the user may since have edited or deleted.
    const copyKey = { collection, id: conflictCopy.id };
    await changeSet.loadRows([copyKey]);
    if (!changeSet.findRow(copyKey)) {
      changes.push({ collection, state: createRecordState(conflictCopy), isConflictCopy: true });
    }
  }
  const limitError = changeSet.addChanges(changes);
  if (limitError) return limitError;

  const { record, version } = state;
  return isStored
    ? { status: 'stored', version }
    : { status: 'superseded', current: { collection, id, version, record, isConflictCopy: false } };
}

/** Applies `batch` in one transaction. A rejected upload does not affect the others. */
export async function uploadRecords(
  database: Database,
  accountId: string,
  batch: UploadBatch,
): Promise<{ outcomes: UploadOutcome[]; checkpoint: string | null }> {
  const uploads = batch.uploads.map((upload) => validateUpload(upload, batch.deviceId));
  const keys = uploads.flatMap((upload) =>
    upload instanceof ApiError ? [] : [{ collection: upload.collection, id: upload.record.id }],
  );

  return writeToAccount(database, accountId, async (transaction, account) => {
    await assertKnownCheckpoint(transaction, account, batch.checkpoint);
    const changeSet = new ChangeSet(transaction, account);
    await changeSet.loadRows(keys);

    const outcomes: UploadOutcome[] = [];
    for (const upload of uploads) {
      outcomes.push(upload instanceof ApiError ? upload : await applyUpload(changeSet, upload));
    }
    return { outcomes, checkpoint: await changeSet.save() };
  });
}
