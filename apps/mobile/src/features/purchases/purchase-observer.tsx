import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';

import { useServices } from '../../services/services-context';
import { useAccount } from '../account/use-account';
import { ENTITLEMENT_QUERY_KEY, useEntitlement } from './entitlement-query';

const RETRY_INTERVAL_MS = 60_000;
const REFRESH_INTERVAL_MS = 6 * 3_600_000;

/**
 * Checks the entitlement at launch, on foreground, on reconnection, after a store event, and
 * after a sign-in or sign-out. A failed check repeats, which completes an interrupted purchase.
 */
export function PurchaseObserver(): ReactNode {
  const { purchases } = useServices();
  const queryClient = useQueryClient();
  const { status, sessionId } = useAccount();
  const checkedSessionId = useRef<string | null>(undefined);
  const { refetch } = useEntitlement({
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });

  // Without cached data, `refetch` alone would reuse a check that started before the change.
  const restartCheck = useCallback(
    () => void queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY }).then(() => refetch()),
    [queryClient, refetch],
  );

  useEffect(() => purchases.subscribe(restartCheck), [purchases, restartCheck]);

  useEffect(() => {
    if (status === 'loading') return;
    // The launch check already covers the first session.
    if (checkedSessionId.current !== undefined && checkedSessionId.current !== sessionId) {
      restartCheck();
    }
    checkedSessionId.current = sessionId;
  }, [status, sessionId, restartCheck]);

  return null;
}
