import { useMutation } from '@tanstack/react-query';

import { OfflineError } from '../../services/http/http-client';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { formatCount } from '../../ui/formatters';
import { useShowToast } from '../../ui/toasts';
import { readSyncStatus } from '../sync/sync-status';
import { deleteAccount, signOut } from './account-actions';
import { SignInRequiredError } from './account-state';

function describeDeletionError(error: Error): string {
  if (error instanceof OfflineError) return "You're offline. Connect, then try again.";
  if (error instanceof SignInRequiredError) return 'Sign in again, then delete your account.';
  return 'Something went wrong. Try again in a moment.';
}

export function useConfirmSignOut(): () => void {
  const services = useServices();
  const { askConfirmation } = useDialogs();
  const { mutate } = useMutation({
    networkMode: 'always',
    meta: { isDatabaseWrite: true },
    async mutationFn() {
      const { pendingCount } = await readSyncStatus(services.database);
      const pendingText = ` ${formatCount(pendingCount, 'change')} will sync when you sign in again.`;
      const isConfirmed = await askConfirmation({
        title: 'Sign out?',
        message: `Your training stays on this phone.${pendingCount > 0 ? pendingText : ''}`,
        confirmLabel: 'Sign out',
      });
      if (isConfirmed) await signOut(services);
    },
  });
  return () => mutate();
}

export function useConfirmDeletion(): {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
} {
  const services = useServices();
  const { askChoice, showMessage } = useDialogs();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (keepsRecords: boolean) => deleteAccount(services, { keepsRecords }),
    onSuccess: () => showToast({ message: 'Account deleted' }),
    onError: (error) =>
      void showMessage({
        title: 'Couldn’t delete your account',
        message: describeDeletionError(error),
      }),
  });

  async function confirmDeletion(): Promise<void> {
    const keepsRecords = await askChoice({
      title: 'Delete your account?',
      message:
        'Everything saved online is deleted for good, and your shared links stop working. A subscription isn’t cancelled. You can keep your training on this phone.',
      options: [
        { value: true, label: 'Delete online only', variant: 'destructive' },
        { value: false, label: 'Delete online and on this phone', variant: 'destructive' },
      ],
    });
    if (keepsRecords !== null) mutate(keepsRecords);
  }

  return { confirmDeletion, isDeleting: isPending };
}
