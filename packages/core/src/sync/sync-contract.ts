import { z } from 'zod';

import { idSchema } from '../common';
import { apiErrorSchema } from './api-error';

const MEBIBYTE = 1024 * 1024;

export const SYNC_LIMITS = {
  recordBytes: 4 * MEBIBYTE,
  uploadRecordCount: 200,
  uploadBodyBytes: 5 * MEBIBYTE,
  photoBytes: 5 * MEBIBYTE,
  accountRecordCount: 200_000,
  /** Records, photos and shares together. */
  accountBytes: 500 * MEBIBYTE,
} as const;

/** A record in transit. It is validated on its own, so that it cannot fail a whole batch. */
const rawRecordSchema = z.unknown().meta({ description: 'A whole record, as it is stored' });

const collectionSchema = z.string().max(60);
export const versionSchema = z.string().max(100);
const cursorSchema = z.string().regex(/^\d{1,15}$/, 'expected a cursor of an earlier page');

/**
 * Names the account's latest commit. A client sends the last one that it received; if the server
 * no longer has that commit (it was restored from a backup), it replies 409 `unknownCheckpoint`.
 */
const checkpointSchema = idSchema;

const remoteRecordSchema = z.object({
  /** Any string, because a newer app version may define further collections. */
  collection: collectionSchema,
  id: z.string(),
  version: versionSchema,
  record: rawRecordSchema,
  /** True for a plan that the server made from the losing edit of a conflict. */
  isConflictCopy: z.boolean(),
});
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

export const pullQuerySchema = z.object({
  /** Absent or empty for the first page. */
  since: cursorSchema.or(z.literal('')).optional(),
  checkpoint: checkpointSchema.optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullPageSchema = z.object({
  records: z.array(remoteRecordSchema),
  /** The `since` of the next request. */
  cursor: cursorSchema,
  hasMore: z.boolean(),
  checkpoint: checkpointSchema.nullable(),
});
export type PullPage = z.infer<typeof pullPageSchema>;

const uploadSchema = z.object({
  collection: collectionSchema,
  record: rawRecordSchema,
  /**
   * The server version that the edit started from, or null for a record that the client created.
   * Without the field, the last write wins and no conflict is detected.
   */
  baseVersion: versionSchema.nullable().optional(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadBatchSchema = z.object({
  deviceId: idSchema.optional(),
  checkpoint: checkpointSchema.optional(),
  uploads: z.array(uploadSchema).max(SYNC_LIMITS.uploadRecordCount),
});
export type UploadBatch = z.infer<typeof uploadBatchSchema>;

export const uploadResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('stored'), version: versionSchema }),
  z.object({ status: z.literal('superseded'), current: remoteRecordSchema }),
  z.object({ status: z.literal('rejected'), error: apiErrorSchema }),
]);
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const uploadBatchResultSchema = z.object({
  /** One for each upload, in the same order. */
  results: z.array(uploadResultSchema),
  checkpoint: checkpointSchema.nullable(),
});
export type UploadBatchResult = z.infer<typeof uploadBatchResultSchema>;

export const photoListSchema = z.object({ fileNames: z.array(z.string()) });
