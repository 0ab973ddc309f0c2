import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { DatabaseReader, Transaction } from '../../database/database';
import {
  clearLocalValue,
  type LocalValue,
  readLocalValue,
  writeLocalValue,
} from '../../database/local-values';
import { outbox, records } from '../../database/record-tables';

const syncStateSchema = z
  .object({
    /** Lets the server tell this phone's repeated uploads from a conflict. */
    deviceId: z.string(),
    cursor: z.string(),
    checkpoint: z.string(),
    lastSyncedAtMs: z.number(),
    /** The plans that were kept from a conflict, until the user has been told. */
    conflictCopyIds: z.array(z.string()),
  })
  .partial();
type SyncState = z.infer<typeof syncStateSchema>;

export const SYNC_STATE: LocalValue<SyncState> = { key: 'syncState', schema: syncStateSchema };

export async function readSyncState(reader: DatabaseReader): Promise<SyncState> {
  return (await readLocalValue(reader, SYNC_STATE)) ?? {};
}

export async function updateSyncState(transaction: Transaction, changes: SyncState): Promise<void> {
  const state = await readSyncState(transaction);
  await writeLocalValue(transaction, SYNC_STATE, { ...state, ...changes });
}

/** Makes the next sync upload and pull every record. Both are idempotent, so this is always safe. */
export async function restartSync(transaction: Transaction): Promise<void> {
  const { orm } = transaction;
  const rejectionCode = sql<null>`null`.as('rejection_code');
  await orm.delete(outbox);
  await orm
    .insert(outbox)
    .select(
      orm.select({ collection: records.collection, id: records.id, rejectionCode }).from(records),
    );
  transaction.markChanged('outbox');
  await clearLocalValue(transaction, SYNC_STATE);
}
