import { z } from 'zod';

import type { Transaction } from '../../database/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { hasHttpStatus } from '../../services/http/http-client';
import type { Services } from '../../services/services';

const storedAccountSchema = z.object({
  email: z.string(),
  status: z.enum(['signedIn', 'sessionExpired', 'signedOut']),
  /** New for each sign-in, so that a late response cannot affect the next session. */
  sessionId: z.string(),
});
export type StoredAccount = z.infer<typeof storedAccountSchema>;

/** The account that owns this phone's records. It stays after a sign-out; null before a sign-in. */
export const STORED_ACCOUNT: LocalValue<StoredAccount> = {
  key: 'account',
  schema: storedAccountSchema,
};

/** The user is not signed in, or the session has just ended. */
export class SignInRequiredError extends Error {}

export interface ActiveSession {
  token: string;
  /** Like `database.write`, but throws `SignInRequiredError` if this session has ended. */
  write: <Result>(callback: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

/**
 * Runs `callback` with the current session. When the server refuses its token, the account is
 * marked as needing a new sign-in, and this rejects with `SignInRequiredError`.
 */
export async function runWithSession<Result>(
  { database, tokenStore }: Pick<Services, 'database' | 'tokenStore'>,
  callback: (session: ActiveSession) => Promise<Result>,
): Promise<Result> {
  const account = await readLocalValue(database, STORED_ACCOUNT);
  if (account?.status !== 'signedIn') throw new SignInRequiredError('No account is signed in');

  const write: ActiveSession['write'] = (writeCallback) =>
    database.write(async (transaction) => {
      const current = await readLocalValue(transaction, STORED_ACCOUNT);
      if (current?.status !== 'signedIn' || current.sessionId !== account.sessionId) {
        throw new SignInRequiredError('The session has ended');
      }
      return writeCallback(transaction);
    });

  // The token is missing on a phone that was set up from another phone's system backup.
  const token = await tokenStore.readToken();
  try {
    if (token !== null) return await callback({ token, write });
  } catch (error) {
    if (!hasHttpStatus(error, 401)) throw error;
  }
  await write((transaction) =>
    writeLocalValue(transaction, STORED_ACCOUNT, { ...account, status: 'sessionExpired' }),
  );
  await tokenStore.clearToken();
  throw new SignInRequiredError('The token is missing or revoked');
}
