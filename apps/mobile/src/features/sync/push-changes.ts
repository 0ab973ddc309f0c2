import type { UploadResult } from '@hangboard/core';

import { parseJson } from '../../database/parse-json';
import { hasHttpStatus, type HttpError } from '../../services/http/http-client';
import {
  applyUploadResult,
  listPendingBatches,
  type PendingRecord,
  readRecordRows,
} from './outbox';
import type { SyncContext } from './sync-context';
import { readSyncState, updateSyncState } from './sync-state';

export function convertToRejection({ code = 'rejected', message }: HttpError): UploadResult {
  return { status: 'rejected', error: { code, message } };
}

export async function pushRows(context: SyncContext, rows: PendingRecord[]): Promise<void> {
  const { api, token, write } = context;
  const { deviceId, checkpoint } = await write(readSyncState);
  const uploads = rows.map(({ collection, body, serverVersion }) => ({
    collection,
    // The server rejects the null of a corrupt row, which reports it and blocks no other.
    record: parseJson(body) ?? null,
    baseVersion: serverVersion,
  }));

  let response: { results: UploadResult[]; checkpoint?: string | null };
  try {
    response = await api.uploadRecords(token, { uploads, deviceId, checkpoint });
  } catch (error) {
    if (!hasHttpStatus(error, 400, 413)) throw error;
    if (rows.length > 1) {
      // The server refused the whole request, so each record is sent alone to find the cause.
      for (const row of rows) await pushRows(context, [row]);
      return;
    }
    response = { results: [convertToRejection(error)], checkpoint };
  }

  await write(async (transaction) => {
    for (const [rowIndex, row] of rows.entries()) {
      const result = response.results[rowIndex];
      if (result) await applyUploadResult(transaction, row, result);
    }
    await updateSyncState(transaction, { checkpoint: response.checkpoint ?? undefined });
  });
}

/** Uploads every pending record but the boards, which wait for their photos. */
export async function pushChanges(context: SyncContext): Promise<void> {
  for (const keys of await context.write(listPendingBatches)) {
    await pushRows(
      context,
      await context.write((transaction) => readRecordRows(transaction, keys)),
    );
  }
}
