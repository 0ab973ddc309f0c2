import { type Entitlement, entitlementSchema, type EntitlementStatus } from '@hangboard/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/key-value-storage';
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

/** Reads the persisted cache outside React. It trails `useEntitlement` by up to one second. */
export async function readCachedEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  const persistedClient = await createAsyncStoragePersister({ storage }).restoreClient();
  const query = persistedClient?.clientState.queries.find(
    ({ queryHash }) => queryHash === hashKey(ENTITLEMENT_QUERY_KEY),
  );
  return entitlementSchema.safeParse(query?.state.data).data ?? null;
}
