import { SYNC_LIMITS } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { type Database, runTransaction, type Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { accounts, emailCodes } from './account-tables';
import { createUnauthorizedError } from './authentication';

export type Account = typeof accounts.$inferSelect;

/**
 * Runs `write` in a transaction that holds the account's row lock. The writes of one account are
 * therefore serial, which keeps its totals exact and its sequence numbers in commit order.
 */
export function writeToAccount<Result>(
  database: Database,
  accountId: string,
  write: (transaction: Transaction, account: Account) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) throw createUnauthorizedError();
    return write(transaction, account);
  });
}

export function createStorageLimitError(): ApiError {
  const message = `An account can store at most ${SYNC_LIMITS.accountBytes} bytes`;
  return new ApiError(403, 'accountFull', message);
}

/** Adds `byteCount`, which can be negative, to the total of a locked `account`. */
export async function addStoredBytes(
  transaction: Transaction,
  account: Account,
  byteCount: number,
): Promise<void> {
  const storedBytes = account.storedBytes + byteCount;
  if (storedBytes > SYNC_LIMITS.accountBytes) throw createStorageLimitError();
  await transaction.update(accounts).set({ storedBytes }).where(eq(accounts.id, account.id));
}

/** Foreign keys delete the account's records, photos, shares and sessions with it. */
export async function deleteAccount(
  database: Database,
  key: { id: string } | { email: string },
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [account] = await transaction
      .delete(accounts)
      .where('id' in key ? eq(accounts.id, key.id) : eq(accounts.email, key.email))
      .returning({ email: accounts.email });
    if (account) await transaction.delete(emailCodes).where(eq(emailCodes.email, account.email));
  });
}
