import { useRouter, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import type { Transaction } from '../../database/database';
import { useDatabaseMutation, useLocalValue } from '../../database/database-hooks';
import { readLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-store';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { discardOrphanedToken } from '../account/account-actions';
import { STORED_ACCOUNT } from '../account/account-state';
import { useAccount } from '../account/use-account';
import { clearRejections } from './outbox';
import { recoverUnreadableRecords } from './pull-changes';
import { useAutomaticSync } from './sync-query';
import { readSyncState, SYNC_STATE, updateSyncState } from './sync-state';

async function prepareLaunch(transaction: Transaction): Promise<void> {
  await recoverUnreadableRecords(transaction);
  const account = await readLocalValue(transaction, STORED_ACCOUNT);
  if (account?.status === 'signedIn') await clearRejections(transaction);
}

/** Returns the names of the conflict copies that still exist, and marks all as reported. */
async function takeConflictCopyNames(transaction: Transaction): Promise<string[]> {
  const names: string[] = [];
  for (const id of (await readSyncState(transaction)).conflictCopyIds ?? []) {
    const plan = await findRecord(transaction, 'plans', id);
    if (plan) names.push(`“${plan.name}”`);
  }
  await updateSyncState(transaction, { conflictCopyIds: [] });
  return names;
}

function useConflictNotice(canInterrupt: boolean): void {
  const { showMessage } = useDialogs();
  const hasCopies = Boolean(useLocalValue(SYNC_STATE).data?.conflictCopyIds?.length);
  const { mutate: takeNames } = useDatabaseMutation(takeConflictCopyNames);

  useEffect(() => {
    if (!hasCopies || !canInterrupt) return;
    takeNames(undefined, {
      onSuccess(names) {
        if (names.length === 0) return;
        void showMessage({
          title: 'Changed on two phones',
          message: `A plan was changed on two phones before they could sync. The later change stands, and nothing is lost: find ${names.join(' and ')} in Plans.`,
        });
      },
    });
  }, [hasCopies, canInterrupt, takeNames, showMessage]);
}

/** Asks once for each launch. Settings keeps asking. */
function useSignInPrompt(canInterrupt: boolean): void {
  const router = useRouter();
  const { askConfirmation } = useDialogs();
  const isExpired = useAccount().status === 'sessionExpired';
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isExpired || !canInterrupt || hasAsked.current) return;
    hasAsked.current = true;
    void askConfirmation({
      title: 'Sign in again',
      message:
        'You’ve been signed out. Your training is safe on this phone, and syncs once you sign in.',
      confirmLabel: 'Sign in',
      cancelLabel: 'Later',
    }).then((isConfirmed) => isConfirmed && router.navigate('/sign-in'));
  }, [isExpired, canInterrupt, askConfirmation, router]);
}

export function SyncObserver(): ReactNode {
  const services = useServices();
  const { mutate: prepare } = useDatabaseMutation(prepareLaunch);
  // A dialog must not cover a running workout or an editor.
  const isOnTab = useSegments()[0] === '(tabs)';

  useEffect(() => {
    prepare();
    // The keychain can be locked at a background launch; the next launch tries again.
    discardOrphanedToken(services).catch(() => undefined);
  }, [prepare, services]);
  useAutomaticSync();
  useConflictNotice(isOnTab);
  useSignInPrompt(isOnTab);
  return null;
}
