import type { MaxTest, RecordInput } from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { saveRecord } from '../../database/record-store';
import { saveBodyWeight } from './body-weight-repository';

/** Stores a test result, and its body weight as the entry of that date. */
export async function saveMaxTest(
  transaction: Transaction,
  draft: RecordInput<MaxTest>,
): Promise<void> {
  await saveRecord(transaction, 'maxTests', draft);
  await saveBodyWeight(transaction, { date: draft.date, weightKg: draft.bodyWeightKg });
}
