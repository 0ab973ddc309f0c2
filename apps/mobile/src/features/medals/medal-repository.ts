import { createEarnedMedal, type MedalCode } from '@hangboard/core';
import { z } from 'zod';

import type { Transaction } from '../../database/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { enqueueRecord, findRecord, putRecord } from '../../database/record-store';

/** The medals earned on this phone whose reveal the user has not seen, oldest first. */
export const UNREVEALED_MEDAL_CODES: LocalValue<string[]> = {
  key: 'unrevealedMedalCodes',
  schema: z.array(z.string()),
};

/** Does nothing when the medal is already earned. */
export async function awardMedal(
  transaction: Transaction,
  code: MedalCode,
  { hasReveal = true } = {},
): Promise<void> {
  const medal = createEarnedMedal(code, transaction.nowMs);
  if (await findRecord(transaction, 'medals', medal.id)) return;
  // `saveRecord` would replace the `updatedAt` by which the earliest award wins a sync.
  await putRecord(transaction, 'medals', medal);
  await enqueueRecord(transaction, 'medals', medal.id);
  if (!hasReveal) return;
  const codes = (await readLocalValue(transaction, UNREVEALED_MEDAL_CODES)) ?? [];
  await writeLocalValue(transaction, UNREVEALED_MEDAL_CODES, [...codes, code]);
}

export async function markMedalsRevealed(
  transaction: Transaction,
  revealedCodes: readonly string[],
): Promise<void> {
  const codes = (await readLocalValue(transaction, UNREVEALED_MEDAL_CODES)) ?? [];
  const remainingCodes = codes.filter((code) => !revealedCodes.includes(code));
  await writeLocalValue(transaction, UNREVEALED_MEDAL_CODES, remainingCodes);
}
