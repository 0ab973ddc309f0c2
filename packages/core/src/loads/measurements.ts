import type { z } from 'zod';

import { depthMmSchema } from '../boards';
import { createDeterministicId, localDateSchema, syncedRecordSchema } from '../common';
import { addedKgSchema, gripPositionSchema, handSchema, movementSchema } from '../plans';
import { bodyWeightKgSchema } from '../workouts';

export const bodyWeightSchema = syncedRecordSchema.extend({
  date: localDateSchema,
  weightKg: bodyWeightKgSchema,
});
export type BodyWeight = z.infer<typeof bodyWeightSchema>;

/** A date has one body weight, also when two phones enter it. */
export function createBodyWeightId(date: string): string {
  return createDeterministicId('bodyWeight', date);
}

/** The heaviest load held for 7 s in a max-hang test. */
export const maxTestSchema = syncedRecordSchema.extend({
  date: localDateSchema,
  depthMm: depthMmSchema,
  gripPosition: gripPositionSchema,
  movement: movementSchema,
  hand: handSchema,
  bodyWeightKg: bodyWeightKgSchema,
  addedKg: addedKgSchema,
});
export type MaxTest = z.infer<typeof maxTestSchema>;
