import { hasErrorCode } from '../../services/http/http-client';
import { runWithSession } from '../account/account-state';
import { adoptDefaultBoard } from './adopt-default-board';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import type { SyncContext, SyncServices } from './sync-context';
import { downloadMissingPhotos, pushBoards } from './sync-photos';
import { readSyncState, restartSync, updateSyncState } from './sync-state';

async function runSyncSteps(context: SyncContext, createId: () => string): Promise<void> {
  await context.write(async (transaction) => {
    const { deviceId } = await readSyncState(transaction);
    if (!deviceId) await updateSyncState(transaction, { deviceId: createId() });
  });

  // A step that fails, such as a photo that is too slow to upload, must not block the others.
  const errors: unknown[] = [];
  for (const runStep of [pushBoards, pushChanges, pullChanges, downloadMissingPhotos]) {
    await runStep(context).catch((error: unknown) => {
      if (hasErrorCode(error, 'unknownCheckpoint')) throw error;
      errors.push(error);
    });
  }
  if (errors.length > 0) throw errors[0];

  await context.write(async (transaction) => {
    const isFirstSync = (await readSyncState(transaction)).lastSyncedAtMs === undefined;
    if (isFirstSync) await adoptDefaultBoard(transaction);
    await updateSyncState(transaction, { lastSyncedAtMs: transaction.nowMs });
  });
}

/**
 * Uploads the outbox, then pulls the account's changes. It can be interrupted at any point without
 * loss. Calls for one session must not overlap.
 */
export function synchronize(services: SyncServices): Promise<void> {
  const { api, createId, photoStore } = services;
  return runWithSession(services, async (session) => {
    const context = { ...session, api, photoStore };
    try {
      await runSyncSteps(context, createId);
    } catch (error) {
      if (!hasErrorCode(error, 'unknownCheckpoint')) throw error;
      // The server was restored from a backup, or the account was deleted and created again.
      await session.write(restartSync);
      await runSyncSteps(context, createId);
    }
  });
}
