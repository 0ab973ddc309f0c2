import type { StoreName } from '@hangboard/core';
import { and, eq, isNull, lte, notExists, or, type SQL } from 'drizzle-orm';

import { type Database, runTransaction, type Transaction } from '../database/database';
import { purchases, revokedTransactions } from './purchase-tables';
import type { VerifiedPurchase } from './store-verifier';

export type PurchaseRow = typeof purchases.$inferSelect;

export interface PurchaseKey {
  store: StoreName;
  transactionId: string;
}

interface PurchaseUpdate extends PurchaseKey, VerifiedPurchase {
  isSandbox: boolean;
  verifiedAt: Date;
}

function matchKey({ store, transactionId }: PurchaseKey): SQL | undefined {
  return and(eq(purchases.store, store), eq(purchases.transactionId, transactionId));
}

/** Of two concurrent lookups, the one that started later wins. */
export async function savePurchase(database: Database, update: PurchaseUpdate): Promise<void> {
  const { replacedTransactionId, ...values } = update;
  await runTransaction(database, async (transaction) => {
    await transaction
      .insert(purchases)
      .values(values)
      .onConflictDoUpdate({
        target: [purchases.store, purchases.transactionId],
        set: values,
        setWhere: lte(purchases.verifiedAt, values.verifiedAt),
      });
    if (replacedTransactionId === undefined) return;

    const replacedKey = { store: values.store, transactionId: replacedTransactionId };
    await revokeTransaction(transaction, replacedKey);
    await inheritAccount(transaction, replacedKey, values);
  });
}

async function inheritAccount(
  transaction: Transaction,
  replacedKey: PurchaseKey,
  key: PurchaseKey,
): Promise<void> {
  const [replaced] = await transaction.select().from(purchases).where(matchKey(replacedKey));
  if (!replaced?.accountId) return;
  await transaction
    .update(purchases)
    .set({ accountId: replaced.accountId })
    .where(and(matchKey(key), isNull(purchases.accountId)));
}

export async function deactivatePurchase(
  database: Database,
  key: PurchaseKey,
  verifiedAt: Date,
): Promise<void> {
  await database
    .update(purchases)
    .set({ state: 'inactive', verifiedAt })
    .where(and(matchKey(key), lte(purchases.verifiedAt, verifiedAt)));
}

export async function revokeTransaction(
  database: Database | Transaction,
  key: PurchaseKey,
): Promise<void> {
  await database.insert(revokedTransactions).values(key).onConflictDoNothing();
}

/** Moves the purchase to `accountId`, away from any other account. */
export async function linkPurchase(
  database: Database,
  key: PurchaseKey,
  accountId: string,
): Promise<void> {
  await database.update(purchases).set({ accountId }).where(matchKey(key));
}

/** Returns the purchases with one of `keys` or linked to `accountId`, except revoked ones. */
export async function listPurchases(
  database: Database,
  keys: PurchaseKey[],
  accountId: string | null,
): Promise<PurchaseRow[]> {
  const isLinked = accountId === null ? undefined : eq(purchases.accountId, accountId);
  const isSelected = or(isLinked, ...keys.map(matchKey));
  // Without a condition, the query would return every customer's purchases.
  if (isSelected === undefined) return [];

  const revocation = database
    .select()
    .from(revokedTransactions)
    .where(
      and(
        eq(revokedTransactions.store, purchases.store),
        eq(revokedTransactions.transactionId, purchases.transactionId),
      ),
    );
  return database
    .select()
    .from(purchases)
    .where(and(isSelected, notExists(revocation)));
}
