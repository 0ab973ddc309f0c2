import {
  createDeterministicId,
  handSchema,
  listMaxTestResults,
  type MaxTest,
  type RecordInput,
  type Workout,
} from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { deleteRecord, findRecord, saveRecord } from '../../database/record-store';
import { saveBodyWeight } from './body-weight-repository';

/** Stores a test result, and its body weight as the entry of that date. */
export async function saveMaxTest(
  transaction: Transaction,
  draft: RecordInput<MaxTest>,
): Promise<void> {
  await saveRecord(transaction, 'maxTests', draft);
  await saveBodyWeight(transaction, { date: draft.date, weightKg: draft.bodyWeightKg });
}

function createLoggedTestId(workout: Workout, hand: MaxTest['hand']): string {
  return createDeterministicId('maxTest', workout.id, hand);
}

/** Stores the result of each hand in the log of a guided test. Repeating it changes nothing. */
export async function saveLoggedMaxTests(
  transaction: Transaction,
  workout: Workout,
): Promise<void> {
  const { bodyWeightKg } = workout;
  for (const result of listMaxTestResults(workout)) {
    if (bodyWeightKg === null) throw new Error('A max test requires bodyWeightKg, received null');
    const id = createLoggedTestId(workout, result.hand);
    await saveMaxTest(transaction, { ...result, id, bodyWeightKg });
  }
}

/** Makes the stored results of a guided test follow its corrected log. A deleted one stays so. */
export async function correctLoggedMaxTests(
  transaction: Transaction,
  workout: Workout,
): Promise<void> {
  const results = listMaxTestResults(workout);
  for (const hand of handSchema.options) {
    const test = await findRecord(transaction, 'maxTests', createLoggedTestId(workout, hand));
    if (!test) continue;
    const result = results.find((each) => each.hand === hand);
    const bodyWeightKg = workout.bodyWeightKg ?? test.bodyWeightKg;
    if (result) await saveRecord(transaction, 'maxTests', { ...test, ...result, bodyWeightKg });
    else await deleteRecord(transaction, 'maxTests', test.id);
  }
}
