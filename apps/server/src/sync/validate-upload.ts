import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  SYNC_LIMITS,
  type SyncedRecord,
  type Upload,
  type ValidUpload,
} from '@hangboard/core';
import { z } from 'zod';

import { findStorageProblem, measureJsonBytes } from '../database/json';
import { ApiError } from '../http/api-error';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Returns the error instead of throwing it, because it concerns only this upload of a batch. */
export function validateUpload(upload: Upload, deviceId?: string): ValidUpload | ApiError {
  const collection = COLLECTION_NAMES.find((name) => name === upload.collection);
  if (!collection) {
    const message = `collection must be one of ${COLLECTION_NAMES.join(', ')}`;
    return new ApiError(400, 'unknownCollection', message);
  }

  const storageProblem = findStorageProblem(upload.record);
  if (storageProblem) return new ApiError(400, 'invalidRecord', storageProblem);
  if (measureJsonBytes(upload.record ?? null) > SYNC_LIMITS.recordBytes) {
    const message = `A record can have at most ${SYNC_LIMITS.recordBytes} bytes`;
    return new ApiError(413, 'recordTooLarge', message);
  }

  const { error } = COLLECTION_SCHEMAS[collection].safeParse(upload.record);
  if (error) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    return new ApiError(400, 'invalidRecord', z.prettifyError({ issues }));
  }

  // The input is stored, not the parsed value, so that the fields of a newer app version survive.
  const record = upload.record as SyncedRecord;
  if (record.updatedAt < '0001') {
    return new ApiError(400, 'invalidRecord', 'updatedAt must be in the year 1 or later');
  }
  return { collection, record, baseVersion: upload.baseVersion, deviceId };
}
