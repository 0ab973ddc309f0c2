import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, notifyManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { refreshQueriesOnWrite } from '../../database/database-hooks';
import type { KeyValueStorage } from '../../services/key-value-storage';
import { useServices } from '../../services/services-context';

// The default is a timer, which delays each database result by up to a frame.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage }),
    // The default of 24 h would delete the cache after a day without the app.
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refresh sets the status to `error` but keeps the data, which must stay cached.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { appState, cacheStorage, database, network } = useServices();
  const [queryClient] = useState(() => new QueryClient());
  const [persistOptions] = useState(() => createPersistOptions(cacheStorage));

  useEffect(() => refreshQueriesOnWrite(database, queryClient), [database, queryClient]);
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(
    () => appState.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [appState],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
