import { customType, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/account-tables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A photo outlives its board: a share, or a plan on another phone, can still need it. */
export const photos = pgTable(
  'photos',
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    content: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.fileName] })],
);
