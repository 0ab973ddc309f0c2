import { randomUUID } from 'node:crypto';

import { type RecordState, SYNC_LIMITS } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { type Account, createStorageLimitError } from '../accounts/account-repository';
import { accounts } from '../accounts/account-tables';
import type { Transaction } from '../database/database';
import { measureJsonBytes } from '../database/json';
import { ApiError } from '../http/api-error';
import { findRecordRows, type RecordKey, saveRecordRows } from './record-repository';
import { commits, type RecordRow } from './sync-tables';

export interface RecordChange {
  collection: string;
  state: RecordState;
  isConflictCopy: boolean;
}

function formatKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

/** Collects the record writes of one batch to a locked account, and saves them together. */
export class ChangeSet {
  private readonly rowsByKey = new Map<string, RecordRow>();
  private totals: Pick<Account, 'lastSequence' | 'recordCount' | 'storedBytes'>;

  constructor(
    private readonly transaction: Transaction,
    private readonly account: Account,
  ) {
    const { lastSequence, recordCount, storedBytes } = account;
    this.totals = { lastSequence, recordCount, storedBytes };
  }

  async loadRows(keys: RecordKey[]): Promise<void> {
    for (const row of await findRecordRows(this.transaction, this.account.id, keys)) {
      if (!this.findRow(row)) this.rowsByKey.set(formatKey(row), row);
    }
  }

  /** Returns a loaded row, with the changes of this batch. */
  findRow(key: RecordKey): RecordRow | undefined {
    return this.rowsByKey.get(formatKey(key));
  }

  /** Adds all of `changes`, or none of them and returns the account limit that they exceed. */
  addChanges(changes: RecordChange[]): ApiError | undefined {
    const totals = { ...this.totals };
    const rows = changes.map(({ collection, state, isConflictCopy }): RecordRow => {
      const { id, updatedAt, deleted } = state.record;
      const sizeBytes = measureJsonBytes(state.record);
      const replacedRow = this.findRow({ collection, id });
      totals.lastSequence += 1;
      totals.recordCount += replacedRow ? 0 : 1;
      totals.storedBytes += sizeBytes - (replacedRow?.sizeBytes ?? 0);
      return {
        ownerId: this.account.id,
        collection,
        id,
        body: state.record,
        updatedAt: new Date(updatedAt).toISOString(),
        deleted,
        version: state.version,
        writes: state.writes,
        isConflictCopy,
        sequence: totals.lastSequence,
        sizeBytes,
      };
    });

    if (totals.storedBytes > SYNC_LIMITS.accountBytes) return createStorageLimitError();
    if (totals.recordCount > SYNC_LIMITS.accountRecordCount) {
      const message = `An account can have at most ${SYNC_LIMITS.accountRecordCount} records`;
      return new ApiError(403, 'accountFull', message);
    }
    this.totals = totals;
    for (const row of rows) this.rowsByKey.set(formatKey(row), row);
    return undefined;
  }

  /** Writes the changes, and returns the account's checkpoint after them. */
  async save(): Promise<string | null> {
    const { transaction, account } = this;
    const changedRows = [...this.rowsByKey.values()].filter(
      ({ sequence }) => sequence > account.lastSequence,
    );
    if (changedRows.length === 0) return account.checkpoint;

    const checkpoint = randomUUID();
    await saveRecordRows(transaction, changedRows);
    await transaction.insert(commits).values({ ownerId: account.id, id: checkpoint });
    await transaction
      .update(accounts)
      .set({ ...this.totals, checkpoint })
      .where(eq(accounts.id, account.id));
    return checkpoint;
  }
}
