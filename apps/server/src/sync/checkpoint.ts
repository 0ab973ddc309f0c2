import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { commits } from './sync-tables';

/**
 * Throws a 409 `ApiError` unless `checkpoint` is in the account's history. After a restore from a
 * backup, the client's cursor is meaningless and the server lacks records that it acknowledged.
 */
export async function assertKnownCheckpoint(
  database: Database | Transaction,
  account: { id: string; checkpoint: string | null },
  checkpoint: string | undefined,
): Promise<void> {
  if (checkpoint === undefined || checkpoint === account.checkpoint) return;
  const commitCount = await database.$count(
    commits,
    and(eq(commits.ownerId, account.id), eq(commits.id, checkpoint)),
  );
  if (commitCount === 0) {
    const message = 'The account has no commit named checkpoint; upload and pull everything again';
    throw new ApiError(409, 'unknownCheckpoint', message);
  }
}
