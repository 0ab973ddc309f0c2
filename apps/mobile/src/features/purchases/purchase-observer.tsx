import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../services/services-context';
import { useEntitlement } from './entitlement-query';

const RETRY_INTERVAL_MS = 60_000;
const REFRESH_INTERVAL_MS = 6 * 3_600_000;

/** Checks the entitlement at launch, on foreground, on reconnection and after a store event. */
export function PurchaseObserver(): ReactNode {
  const { purchases } = useServices();
  const { refetch } = useEntitlement({
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });

  useEffect(() => purchases.subscribe(() => void refetch()), [purchases, refetch]);

  return null;
}
