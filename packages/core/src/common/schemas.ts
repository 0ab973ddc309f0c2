import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
}

export const NAME_MAX_LENGTH = 60;
export const NOTE_MAX_LENGTH = 2_000;

export const idSchema = z.guid();
export const dateTimeSchema = z.iso.datetime();
/** A calendar day in the user's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();
/** 0-6, with Sunday = 0. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);

export const nameSchema = z
  .string()
  .regex(/\S/, 'Enter a name')
  .max(NAME_MAX_LENGTH, `Use at most ${NAME_MAX_LENGTH} characters`);

export const noteSchema = z.string().max(NOTE_MAX_LENGTH, 'Use at most 2,000 characters');

/** The fields of every record that syncs. A record with `deleted: true` is a tombstone. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record as a feature edits it. The record store sets `updatedAt` and `deleted`. */
export type RecordInput<StoredRecord extends SyncedRecord> = Omit<
  StoredRecord,
  'updatedAt' | 'deleted'
>;

function formatRangeMessage({ min, max }: NumberRange, unit?: string): string {
  return [`Enter ${min} to ${max}`, unit].filter(Boolean).join(' ');
}

/** Creates a number schema whose messages state `range` to the user: "Enter 1 to 120 seconds". */
export function createDecimalSchema(range: NumberRange, unit?: string): z.ZodNumber {
  const message = formatRangeMessage(range, unit);
  return z.number(message).min(range.min, message).max(range.max, message);
}

export function createIntegerSchema(range: NumberRange, unit?: string): z.ZodNumber {
  return createDecimalSchema(range, unit).int('Enter a whole number');
}
