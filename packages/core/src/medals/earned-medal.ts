import { z } from 'zod';

import { createDeterministicId, dateTimeSchema, syncedRecordSchema } from '../common';

export const earnedMedalSchema = syncedRecordSchema.extend({
  /** Any string, because a newer app version may define further medals. */
  code: z.string().min(1).max(60),
  earnedAt: dateTimeSchema,
});
export type EarnedMedal = z.infer<typeof earnedMedalSchema>;

const UPDATED_AT_ORIGIN_MS = Date.parse('2000-01-01T00:00:00.000Z');

/**
 * Sync and restore keep the version with the highest `updatedAt`. Here it falls by 1 ms for each
 * second of `earnedAtMs`, so the earliest award wins over one that a new phone repeats.
 */
export function createEarnedMedal(code: string, earnedAtMs: number): EarnedMedal {
  return {
    id: createDeterministicId('medal', code),
    code,
    earnedAt: new Date(earnedAtMs).toISOString(),
    updatedAt: new Date(UPDATED_AT_ORIGIN_MS - Math.floor(earnedAtMs / 1_000)).toISOString(),
    deleted: false,
  };
}
