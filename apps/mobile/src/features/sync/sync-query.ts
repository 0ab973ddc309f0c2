import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useDatabaseMutation } from '../../database/database-hooks';
import { OfflineError } from '../../services/http/http-client';
import { useServices } from '../../services/services-context';
import { useAccount } from '../account/use-account';
import { clearRejections } from './outbox';
import { useSyncStatus } from './sync-status';
import { synchronize } from './synchronize';

const UPLOAD_DELAY_MS = 1_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const POLL_INTERVAL_MS = 5 * 60_000;

/** A failure is data, not an error: a query that waits for its own retry ignores reconnects. */
interface SyncOutcome {
  consecutiveFailureCount: number;
  isOffline: boolean;
}

function calculateSyncDelayMs(failureCount: number, hasPendingChanges: boolean): number {
  if (failureCount === 0) return hasPendingChanges ? UPLOAD_DELAY_MS : POLL_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
}

/** Sync is a query, so that its runs never overlap and it pauses while the phone is offline. */
function useSyncQueryOptions(): UseQueryOptions<SyncOutcome> {
  const services = useServices();
  const { sessionId } = useAccount();
  return {
    queryKey: ['sync', sessionId],
    enabled: sessionId !== null,
    async queryFn({ client, queryKey }) {
      try {
        await synchronize(services);
        return { consecutiveFailureCount: 0, isOffline: false };
      } catch (error) {
        const previous = client.getQueryData<SyncOutcome>(queryKey);
        return {
          consecutiveFailureCount: (previous?.consecutiveFailureCount ?? 0) + 1,
          isOffline: error instanceof OfflineError,
        };
      }
    },
  };
}

/** Syncs at launch, on foreground, on reconnect, after each edit, and again after a failure. */
export function useAutomaticSync(): void {
  const hasPendingChanges = (useSyncStatus().data?.pendingCount ?? 0) > 0;
  useQuery({
    ...useSyncQueryOptions(),
    refetchInterval: ({ state }) =>
      calculateSyncDelayMs(state.data?.consecutiveFailureCount ?? 0, hasPendingChanges),
    // A workout is often saved just before the phone is locked.
    refetchIntervalInBackground: hasPendingChanges,
  });
}

export type SyncActivity = 'syncing' | 'offline' | 'failed' | 'idle';

export function useSyncControls(): { activity: SyncActivity; syncNow: () => void } {
  const { mutate: queueRejected } = useDatabaseMutation(clearRejections);
  const { data: outcome, isFetching, isPaused, refetch } = useQuery(useSyncQueryOptions());

  function getActivity(): SyncActivity {
    if (isFetching) return 'syncing';
    if (isPaused || outcome?.isOffline) return 'offline';
    return outcome?.consecutiveFailureCount ? 'failed' : 'idle';
  }

  return {
    activity: getActivity(),
    syncNow: () =>
      queueRejected(undefined, { onSuccess: () => void refetch({ cancelRefetch: false }) }),
  };
}
