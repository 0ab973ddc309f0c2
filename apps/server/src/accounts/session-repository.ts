import type { AccountSession } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { type Database, runTransaction } from '../database/database';
import { accounts, sessions } from './account-tables';
import { createToken, hashToken } from './tokens';

/** Opens a session for the account of `email`, and creates that account if it does not exist. */
export async function createSession(
  database: Database,
  email: string,
  now: Date,
): Promise<AccountSession> {
  return runTransaction(database, async (transaction) => {
    const [account] = await transaction
      .insert(accounts)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id, email: accounts.email });
    if (!account) throw new Error('The account upsert returned no row');
    const token = createToken();
    await transaction
      .insert(sessions)
      .values({ tokenHash: hashToken(token), accountId: account.id, createdAt: now });
    return { token, account };
  });
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
