import { useCallback } from 'react';

import { useLocalValue } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { runWithSession, STORED_ACCOUNT, type StoredAccount } from './account-state';

interface Account {
  status: StoredAccount['status'] | 'loading';
  isSignedIn: boolean;
  /** The address of the account that owns this phone's records, also while it is signed out. */
  email: string | null;
  /** Changes with each sign-in. Null unless signed in. */
  sessionId: string | null;
}

export function useAccount(): Account {
  const { data: account, isPending } = useLocalValue(STORED_ACCOUNT);
  const isSignedIn = account?.status === 'signedIn';
  return {
    status: isPending ? 'loading' : (account?.status ?? 'signedOut'),
    isSignedIn,
    email: account?.email ?? null,
    sessionId: isSignedIn ? account.sessionId : null,
  };
}

type WithSession = <Result>(request: (token: string) => Promise<Result>) => Promise<Result>;

/** Returns a function that supplies the bearer token, or rejects with `SignInRequiredError`. */
export function useWithSession(): WithSession {
  const services = useServices();
  return useCallback(
    (request) => runWithSession(services, ({ token }) => request(token)),
    [services],
  );
}
