import type { CollectionName, PullPage, PullQuery, RemoteRecord } from '@hangboard/core';

import { createUnauthorizedError } from '../accounts/authentication';
import type { Database } from '../database/database';
import { assertKnownCheckpoint } from './checkpoint';

const PAGE_RECORD_COUNT = 500;
/** A page ends with the record that crosses this size, so that it loads on a slow connection. */
const PAGE_BYTES = 512 * 1024;

// The upper bound excludes no row. With it, PostgreSQL expects a narrow range, so it reads the index
// in order instead of sorting a long history, and it reuses one plan for every cursor.
function selectChanges(table: 'plans' | 'records'): string {
  return `(
    select collection, id, version, body, is_conflict_copy, sequence, size_bytes from ${table}
    where owner_id = accounts.id and sequence > $2 and sequence <= accounts.last_sequence
      and ($3::text is null or collection = $3)
    order by sequence limit ${PAGE_RECORD_COUNT}
  )`;
}

// Pulls are most of the traffic, so one statement authenticates and reads. It also gives the
// checkpoint and the records from one snapshot.
const PULL_SQL = `
  select accounts.id as "accountId", accounts.checkpoint, page.collection, page.id, page.version,
    page.body as record, page.is_conflict_copy as "isConflictCopy", page.sequence,
    page.end_offset as "endOffset"
  from sessions
  join accounts on accounts.id = sessions.account_id
  left join lateral (
    select *, sum(size_bytes) over (order by sequence rows unbounded preceding) as end_offset
    from (${selectChanges('plans')} union all ${selectChanges('records')}) as changes
    order by sequence limit ${PAGE_RECORD_COUNT}
  ) as page on page.end_offset - page.size_bytes < ${PAGE_BYTES}
  where sessions.token_hash = $1
  order by page.sequence`;

/** An account without changes gives one row whose record columns are null. */
interface PullRow extends RemoteRecord {
  accountId: string;
  checkpoint: string | null;
  sequence: string | null;
  endOffset: string | null;
}

/** Returns the next page of the changes of the session's account, in commit order. */
export async function pullRecords(
  database: Database,
  tokenHash: string,
  query: PullQuery,
  collection?: CollectionName,
): Promise<PullPage> {
  const since = query.since || '0';
  const { rows } = await database.$client.query<PullRow>({
    name: 'pull_records',
    text: PULL_SQL,
    values: [tokenHash, since, collection ?? null],
  });
  const lastRow = rows.at(-1);
  if (!lastRow) throw createUnauthorizedError();
  const { accountId, checkpoint, sequence, endOffset } = lastRow;
  await assertKnownCheckpoint(database, { id: accountId, checkpoint }, query.checkpoint);

  if (sequence === null) return { records: [], cursor: since, hasMore: false, checkpoint };
  return {
    records: rows.map(({ collection, id, version, record, isConflictCopy }) => ({
      collection,
      id,
      version,
      record,
      isConflictCopy,
    })),
    cursor: sequence,
    hasMore: rows.length === PAGE_RECORD_COUNT || Number(endOffset) >= PAGE_BYTES,
    checkpoint,
  };
}
