import { randomInt } from 'node:crypto';

import {
  hashContent,
  MAX_SHARES_PER_ACCOUNT,
  parseShareCode,
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  type ShareSnapshot,
} from '@hangboard/core';
import { and, desc, eq } from 'drizzle-orm';

import { addStoredBytes, writeToAccount } from '../accounts/account-repository';
import type { Database } from '../database/database';
import { measureJsonBytes } from '../database/json';
import { ApiError } from '../http/api-error';
import { hasPhoto } from '../photos/photo-repository';
import { shares } from './share-tables';

export type ShareRow = typeof shares.$inferSelect;
export type ShareSummary = Pick<ShareRow, 'code' | 'planName' | 'createdAt'>;

const SUMMARY_COLUMNS = {
  code: shares.code,
  planName: shares.planName,
  createdAt: shares.createdAt,
};

function createShareCode(): string {
  return Array.from({ length: SHARE_CODE_LENGTH }, () =>
    SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns the owner's existing share of an equal snapshot, so a retry gives the same code. */
export function saveShare(
  database: Database,
  ownerId: string,
  snapshot: ShareSnapshot,
  createdAt: Date,
): Promise<ShareSummary> {
  const snapshotHash = hashContent(snapshot);
  const sizeBytes = measureJsonBytes(snapshot);
  const planName = snapshot.plan.name;

  return writeToAccount(database, ownerId, async (transaction, account) => {
    const fileName = snapshot.customBoard?.photoFileName;
    if (fileName && !(await hasPhoto(transaction, { ownerId, fileName }))) {
      throw new ApiError(409, 'photoMissing', 'Upload customBoard.photoFileName first');
    }
    const isOwned = eq(shares.ownerId, ownerId);
    let [share] = await transaction
      .select(SUMMARY_COLUMNS)
      .from(shares)
      .where(and(isOwned, eq(shares.snapshotHash, snapshotHash)));
    if (share) return share;

    if ((await transaction.$count(shares, isOwned)) >= MAX_SHARES_PER_ACCOUNT) {
      const message = `An account can have at most ${MAX_SHARES_PER_ACCOUNT} shares`;
      throw new ApiError(403, 'tooManyShares', message);
    }
    await addStoredBytes(transaction, account, sizeBytes);
    const values = { ownerId, snapshot, snapshotHash, planName, sizeBytes, createdAt };
    while (!share) {
      [share] = await transaction
        .insert(shares)
        .values({ ...values, code: createShareCode() })
        .onConflictDoNothing({ target: shares.code })
        .returning(SUMMARY_COLUMNS);
    }
    return share;
  });
}

export function listShares(database: Database, ownerId: string): Promise<ShareSummary[]> {
  return database
    .select(SUMMARY_COLUMNS)
    .from(shares)
    .where(eq(shares.ownerId, ownerId))
    .orderBy(desc(shares.createdAt));
}

/** `codeText` can be any spelling that `parseShareCode` accepts. */
export async function findShare(
  database: Database,
  codeText: string,
): Promise<ShareRow | undefined> {
  const code = parseShareCode(codeText);
  if (code === undefined) return undefined;
  const [share] = await database.select().from(shares).where(eq(shares.code, code));
  return share;
}

/** Does nothing when `ownerId` has no such share, so a retry succeeds. */
export async function deleteShare(
  database: Database,
  ownerId: string,
  codeText: string,
): Promise<void> {
  const code = parseShareCode(codeText);
  if (code === undefined) return;
  await writeToAccount(database, ownerId, async (transaction, account) => {
    const [share] = await transaction
      .delete(shares)
      .where(and(eq(shares.code, code), eq(shares.ownerId, ownerId)))
      .returning({ sizeBytes: shares.sizeBytes });
    if (share) await addStoredBytes(transaction, account, -share.sizeBytes);
  });
}
