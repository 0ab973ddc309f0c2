import {
  type Query,
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../services/services-context';
import type { Database, DatabaseReader, Topic, Transaction } from './database';
import { type LocalValue, readLocalValue } from './local-values';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query reads the database and runs again when one of these topics changes. */
      topics?: readonly Topic[];
      /** The query holds a server response that is cached across launches. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The app tells the user that the write failed. */
      isDatabaseWrite?: boolean;
    };
  }
}

interface DatabaseQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData'
> {
  queryKey: QueryKey;
  topics: readonly Topic[];
  /** Returns null, never undefined, for a missing result. */
  read: (reader: DatabaseReader) => Promise<Data>;
}

export function useDatabaseQuery<Data>({
  topics,
  read,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryFn: () => read(database),
    meta: { topics },
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

export function useLocalValue<Value>(localValue: LocalValue<Value>): UseQueryResult<Value | null> {
  return useDatabaseQuery({
    queryKey: ['localValue', localValue.key],
    topics: [localValue.key],
    read: (reader) => readLocalValue(reader, localValue),
  });
}

/** Runs `write` in one transaction. The app reports a failure to the user. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (input) => database.write((transaction) => write(transaction, input)),
    meta: { isDatabaseWrite: true },
    networkMode: 'always',
  });
}

/** Refreshes the queries of `queryClient` after each write. Returns the unsubscribe function. */
export function refreshQueriesOnWrite(database: Database, queryClient: QueryClient): () => void {
  return database.subscribe((changedTopics) => {
    const predicate = (query: Query): boolean =>
      query.meta?.topics?.some((topic) => changedTopics.has(topic)) ?? false;
    // A screen that opens later must not start from the outdated result.
    queryClient.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    // Invalidation alone would reuse a first read that began before the write.
    void queryClient
      .cancelQueries({ predicate })
      .then(() => queryClient.invalidateQueries({ predicate }));
  });
}
