import type { Entitlement, EntitlementStatus } from '@hangboard/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Clock } from '../../services/clock';
import { useServices } from '../../services/services-context';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

type EntitlementQueryOptions = Omit<UseQueryOptions<Entitlement>, 'queryKey' | 'queryFn'>;

function stampEntitlement(status: EntitlementStatus, clock: Clock): Entitlement {
  return { ...status, checkedAt: new Date(clock.getNowMs()).toISOString() };
}

/** By default it only reads the cache, which `PurchaseObserver` keeps current. */
export function useEntitlement(
  options: EntitlementQueryOptions = { enabled: false },
): UseQueryResult<Entitlement> {
  const { clock, purchases } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: async () => stampEntitlement(await purchases.getPurchases(), clock),
    meta: { isPersisted: true },
    gcTime: Infinity,
    // Offline, the check must fail instead of pausing, so that the paywall can say why.
    networkMode: 'always',
    retry: false,
    ...options,
  });
}

/** Returns a function that caches the result of a purchase or a restore. */
export function useStoreEntitlement(): (status: EntitlementStatus) => Promise<void> {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return async (status) => {
    // A check that started before the purchase would overwrite it.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, stampEntitlement(status, clock));
  };
}
