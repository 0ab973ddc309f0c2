import type { AccountSession } from '@hangboard/core';

import { clearLocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import type { Services } from '../../services/services';
import { restartSync, updateSyncState } from '../sync/sync-state';
import { archiveRecords, eraseRecords, restoreArchivedRecords } from './account-records';
import { runWithSession, STORED_ACCOUNT } from './account-state';

type AccountServices = Pick<
  Services,
  'api' | 'createId' | 'database' | 'photoStore' | 'tokenStore'
>;

/**
 * Signs this phone in. Records without an owner join the account; those of another account are
 * archived. The status stays `signedOut` until both the records and the token are the new
 * account's, so an interruption can never pair the token of one with the records of the other.
 */
export async function startSession(
  { createId, database, tokenStore }: AccountServices,
  { token, account: { email } }: AccountSession,
): Promise<void> {
  const account = { email, sessionId: createId() };
  await database.write(async (transaction) => {
    const previous = await readLocalValue(transaction, STORED_ACCOUNT);
    if (previous?.email !== email) {
      if (previous) await archiveRecords(transaction, previous.email);
      await restoreArchivedRecords(transaction, email);
      await restartSync(transaction);
    }
    // A system backup copies `deviceId` to a new phone, and a shared one would hide conflicts.
    await updateSyncState(transaction, { deviceId: account.sessionId });
    await writeLocalValue(transaction, STORED_ACCOUNT, { ...account, status: 'signedOut' });
  });
  await tokenStore.writeToken(token);
  await database.write((transaction) =>
    writeLocalValue(transaction, STORED_ACCOUNT, { ...account, status: 'signedIn' }),
  );
}

/** Keeps the records and the outbox. It works offline too: the only copy of the token is erased. */
export async function signOut({ api, database, tokenStore }: AccountServices): Promise<void> {
  const token = await tokenStore.readToken();
  await database.write(async (transaction) => {
    const account = await readLocalValue(transaction, STORED_ACCOUNT);
    if (!account) return;
    await writeLocalValue(transaction, STORED_ACCOUNT, { ...account, status: 'signedOut' });
  });
  await tokenStore.clearToken();
  if (token !== null) await api.signOut(token).catch(() => undefined);
}

/** Deletes the account on the server. Records that stay on the phone then have no owner. */
export async function deleteAccount(
  services: AccountServices,
  { keepsRecords }: { keepsRecords: boolean },
): Promise<void> {
  const { api, database, photoStore, tokenStore } = services;
  await runWithSession(services, ({ token }) => api.deleteAccount(token));

  const erasedFileNames = await database.write(async (transaction) => {
    const fileNames = keepsRecords ? [] : await eraseRecords(transaction);
    await restartSync(transaction);
    await clearLocalValue(transaction, STORED_ACCOUNT);
    return fileNames;
  });
  // The account is deleted by now, and the next launch removes whatever fails here.
  await Promise.allSettled([
    tokenStore.clearToken(),
    ...erasedFileNames.map(async (fileName) => photoStore.deletePhoto(fileName)),
  ]);
}

/** iOS keeps the keychain after an uninstall, so a new install can find an old token. */
export async function discardOrphanedToken({
  database,
  tokenStore,
}: AccountServices): Promise<void> {
  const account = await readLocalValue(database, STORED_ACCOUNT);
  if (account?.status !== 'signedIn') await tokenStore.clearToken();
}
