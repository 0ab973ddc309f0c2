import type { PaidTier, PurchaseState, StoreName } from '@hangboard/core';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/account-tables';

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<StoreName>().notNull(),
    transactionId: text().notNull(),
    isSandbox: boolean().notNull(),
    tier: text().$type<PaidTier>().notNull(),
    state: text().$type<PurchaseState>().notNull(),
    expiresAt: timestamp({ withTimezone: true }),
    willRenew: boolean().notNull(),
    /** When the store request that gave this state started. */
    verifiedAt: timestamp({ withTimezone: true }).notNull(),
    /** A purchase outlives its account, and the store's proof links it to the next one. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index().on(table.accountId),
  ],
);

/** Voided and replaced transactions. An entry can precede its row in `purchases`. */
export const revokedTransactions = pgTable(
  'revoked_transactions',
  { store: text().$type<StoreName>().notNull(), transactionId: text().notNull() },
  (table) => [primaryKey({ columns: [table.store, table.transactionId] })],
);
