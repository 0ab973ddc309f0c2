import { type BodyWeight, createBodyWeightId } from '@hangboard/core';
import { and, asc, desc, eq, gt, isNull, lte, type SQL, sql } from 'drizzle-orm';

import type { DatabaseReader, Transaction } from '../../database/database';
import { findRecord, saveRecord } from '../../database/record-store';
import { records } from '../../database/record-tables';
import { workouts } from '../../database/workout-tables';

export type BodyWeightEntry = Pick<BodyWeight, 'date' | 'weightKg'>;

const entryDate = sql<string>`json_extract(${records.body}, '$.date')`;
const entryWeightKg = sql<number>`json_extract(${records.body}, '$.weightKg')`;

function selectEntries(
  { orm }: DatabaseReader,
  { condition, order, limit }: { condition?: SQL; order: SQL; limit: number },
): Promise<BodyWeightEntry[]> {
  return orm
    .select({ date: entryDate, weightKg: entryWeightKg })
    .from(records)
    .where(and(eq(records.collection, 'bodyWeights'), eq(records.deleted, false), condition))
    .orderBy(order)
    .limit(limit);
}

/** Returns the latest `limit` entries, the newest first. */
export function listBodyWeights(reader: DatabaseReader, limit: number): Promise<BodyWeightEntry[]> {
  return selectEntries(reader, { order: desc(entryDate), limit });
}

/** Returns the last entry up to `date`, or the first later one, or null without any. */
export async function findBodyWeightKg(
  reader: DatabaseReader,
  date: string,
): Promise<number | null> {
  const [earlierEntry] = await selectEntries(reader, {
    condition: lte(entryDate, date),
    order: desc(entryDate),
    limit: 1,
  });
  if (earlierEntry) return earlierEntry.weightKg;
  const [laterEntry] = await selectEntries(reader, {
    condition: gt(entryDate, date),
    order: asc(entryDate),
    limit: 1,
  });
  return laterEntry?.weightKg ?? null;
}

/**
 * Stores the body weight of `entry.date`, and copies it to the workouts of that date and to those
 * that have none. Every other workout keeps the body weight that it was logged with.
 */
export async function saveBodyWeight(
  transaction: Transaction,
  entry: BodyWeightEntry,
): Promise<void> {
  await saveRecord(transaction, 'bodyWeights', { ...entry, id: createBodyWeightId(entry.date) });

  const selectIds = (condition: SQL): Promise<{ id: string }[]> =>
    transaction.orm.select({ id: workouts.id }).from(workouts).where(condition);
  const rows = [
    ...(await selectIds(isNull(workouts.bodyWeightKg))),
    ...(await selectIds(eq(workouts.date, entry.date))),
  ];
  for (const { id } of rows) {
    const workout = await findRecord(transaction, 'workouts', id);
    if (!workout || workout.bodyWeightKg === entry.weightKg) continue;
    await saveRecord(transaction, 'workouts', { ...workout, bodyWeightKg: entry.weightKg });
  }
}
