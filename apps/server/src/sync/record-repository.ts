import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { plans, type RecordRow, records } from './sync-tables';

export interface RecordKey {
  collection: string;
  id: string;
}

const REPLACED_COLUMNS = {
  body: sql`excluded.body`,
  updatedAt: sql`excluded.updated_at`,
  deleted: sql`excluded.deleted`,
  version: sql`excluded.version`,
  writes: sql`excluded.writes`,
  isConflictCopy: sql`excluded.is_conflict_copy`,
  sequence: sql`excluded.sequence`,
  sizeBytes: sql`excluded.size_bytes`,
};

/** Returns each record table with its part of `items`, if that part is not empty. */
function groupByTable<Item extends RecordKey>(items: Item[]): [typeof records, Item[]][] {
  const groups: [typeof records, Item[]][] = [
    [plans, items.filter(({ collection }) => collection === 'plans')],
    [records, items.filter(({ collection }) => collection !== 'plans')],
  ];
  return groups.filter(([, tableItems]) => tableItems.length > 0);
}

/** The result can also hold rows of other collections that have one of the ids. */
export async function findRecordRows(
  transaction: Transaction,
  ownerId: string,
  keys: RecordKey[],
): Promise<RecordRow[]> {
  const rows: RecordRow[] = [];
  for (const [table, tableKeys] of groupByTable(keys)) {
    const ids = tableKeys.map(({ id }) => id);
    const matchesKeys = and(eq(table.ownerId, ownerId), inArray(table.id, ids));
    rows.push(...(await transaction.select().from(table).where(matchesKeys)));
  }
  return rows;
}

export async function saveRecordRows(transaction: Transaction, rows: RecordRow[]): Promise<void> {
  for (const [table, tableRows] of groupByTable(rows)) {
    await transaction
      .insert(table)
      .values(tableRows)
      .onConflictDoUpdate({
        target: [table.ownerId, table.id, table.collection],
        set: REPLACED_COLUMNS,
      });
  }
}
