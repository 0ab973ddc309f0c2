import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useDialogs } from '../../ui/dialogs';

/** Tells the user about each database mutation that failed and was rolled back. */
export function WriteFailureObserver(): ReactNode {
  const queryClient = useQueryClient();
  const { showMessage } = useDialogs();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const hasFailed = event.type === 'updated' && event.action.type === 'error';
        if (!hasFailed || !event.mutation.meta?.isDatabaseWrite) return;
        void showMessage({
          title: "Couldn't save",
          message:
            'Everything you saved before is safe. Check that your phone has free storage, then try again.',
        });
      }),
    [queryClient, showMessage],
  );

  return null;
}
