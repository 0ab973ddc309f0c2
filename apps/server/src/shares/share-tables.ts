import type { ShareSnapshot } from '@hangboard/core';
import { integer, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/account-tables';

export const shares = pgTable(
  'shares',
  {
    code: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    snapshot: jsonb().$type<ShareSnapshot>().notNull(),
    snapshotHash: text().notNull(),
    planName: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.ownerId, table.snapshotHash)],
);
