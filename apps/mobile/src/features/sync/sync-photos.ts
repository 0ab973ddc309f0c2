import { type CustomBoard, isValidRecord } from '@hangboard/core';

import { parseJson } from '../../database/parse-json';
import { listRecords } from '../../database/record-store';
import { hasHttpStatus } from '../../services/http/http-client';
import { applyUploadResult, listPendingBoards } from './outbox';
import { convertToRejection, pushRows } from './push-changes';
import type { SyncContext } from './sync-context';

async function uploadPhoto(context: SyncContext, { photoFileName }: CustomBoard): Promise<void> {
  const bytes = await context.photoStore.readPhoto(photoFileName);
  if (bytes) await context.api.uploadPhoto(context.token, photoFileName, bytes);
}

/** Uploads each pending board after its photo, so that no phone receives a board without one. */
export async function pushBoards(context: SyncContext): Promise<void> {
  const rows = await context.write(listPendingBoards);
  if (rows.length === 0) return;

  const uploadedFileNames = await context.api.listPhotos(context.token);
  for (const row of rows) {
    const board = parseJson(row.body);
    try {
      if (isValidRecord('boards', board) && !uploadedFileNames.includes(board.photoFileName)) {
        await uploadPhoto(context, board);
      }
    } catch (error) {
      if (!hasHttpStatus(error, 400, 403, 413)) throw error;
      const rejection = convertToRejection(error);
      await context.write((transaction) => applyUploadResult(transaction, row, rejection));
      continue;
    }
    await pushRows(context, [row]);
  }
}

export async function downloadMissingPhotos(context: SyncContext): Promise<void> {
  const { api, photoStore, token, write } = context;
  const boards = await write((transaction) => listRecords(transaction, 'boards'));
  const storedFileNames = await photoStore.listPhotoFileNames();
  for (const { photoFileName } of boards) {
    if (storedFileNames.includes(photoFileName)) continue;
    try {
      await photoStore.writePhoto(photoFileName, await api.downloadPhoto(token, photoFileName));
    } catch (error) {
      // The phone that made the board had lost the file. The board still works without it.
      if (!hasHttpStatus(error, 404)) throw error;
    }
  }
}
