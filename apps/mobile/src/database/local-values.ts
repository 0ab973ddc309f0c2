import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { DatabaseReader, Transaction } from './database';
import { localValues } from './local-value-tables';
import { parseJson } from './parse-json';

/** Defines a JSON value that stays on this phone. Its `key` is also its change topic. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** Returns null when the value is missing or invalid. */
export async function readLocalValue<Value>(
  { orm }: DatabaseReader,
  { key, schema }: LocalValue<Value>,
): Promise<Value | null> {
  const [row] = await orm.select().from(localValues).where(eq(localValues.key, key));
  if (!row) return null;
  const json = parseJson(row.value);
  // Keep the stored value instead of the parsed one: parsing would strip unknown fields.
  return schema.safeParse(json).success ? (json as Value) : null;
}

export async function writeLocalValue<Value>(
  transaction: Transaction,
  { key }: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  const json = JSON.stringify(value);
  await transaction.orm
    .insert(localValues)
    .values({ key, value: json })
    .onConflictDoUpdate({ target: localValues.key, set: { value: json } });
  transaction.markChanged(key);
}

export async function clearLocalValue(
  transaction: Transaction,
  { key }: LocalValue<unknown>,
): Promise<void> {
  await transaction.orm.delete(localValues).where(eq(localValues.key, key));
  transaction.markChanged(key);
}
