import type { UseQueryResult } from '@tanstack/react-query';
import { isNotNull, isNull, sql } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { BODY_JSON, IS_UNREADABLE, outbox, records } from '../../database/record-tables';
import { useAccount } from '../account/use-account';
import { JOINS_RECORD } from './outbox';
import { readSyncState, SYNC_STATE } from './sync-state';

const MAX_LISTED_REJECTION_COUNT = 3;

export interface RejectedRecord {
  collection: string;
  /** The record's name, title or date, if it has one. */
  label: string | null;
  errorCode: string | null;
}

export interface SyncStatus {
  lastSyncedAtMs: number | null;
  pendingCount: number;
  rejectedCount: number;
  firstRejectedRecords: RejectedRecord[];
  unreadableCount: number;
}

export async function readSyncStatus(reader: DatabaseReader): Promise<SyncStatus> {
  const { orm } = reader;
  const isRejected = isNotNull(outbox.rejectionCode);
  const label = sql<
    string | null
  >`coalesce(${BODY_JSON} ->> 'name', ${BODY_JSON} ->> 'title', ${BODY_JSON} ->> 'date')`;
  return {
    lastSyncedAtMs: (await readSyncState(reader)).lastSyncedAtMs ?? null,
    pendingCount: await orm.$count(outbox, isNull(outbox.rejectionCode)),
    rejectedCount: await orm.$count(outbox, isRejected),
    firstRejectedRecords: await orm
      .select({ collection: outbox.collection, label, errorCode: outbox.rejectionCode })
      .from(outbox)
      .innerJoin(records, JOINS_RECORD)
      .where(isRejected)
      .limit(MAX_LISTED_REJECTION_COUNT),
    unreadableCount: await orm.$count(records, IS_UNREADABLE),
  };
}

/** Reads nothing while signed out, when the outbox holds the whole history. */
export function useSyncStatus(): UseQueryResult<SyncStatus> {
  const { isSignedIn } = useAccount();
  return useDatabaseQuery({
    queryKey: ['syncStatus'],
    topics: ['outbox', SYNC_STATE.key],
    read: readSyncStatus,
    enabled: isSignedIn,
  });
}
