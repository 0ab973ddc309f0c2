import type { z } from 'zod';

import { boardMeasurementsSchema, customBoardSchema } from '../boards';
import { checkInSchema, habitSchema } from '../habits';
import { bodyWeightSchema, maxTestSchema } from '../loads';
import { earnedMedalSchema } from '../medals';
import { planSchema } from '../plans';
import { activePlanSchema, planScheduleSchema } from '../schedule';
import { workoutSchema } from '../workouts';

/**
 * Every kind of record that the user makes. Storage, sync and backup all follow this table.
 * The schemas only validate: they have no defaults or transforms, and callers keep the input
 * value instead of the parsed one, so that the fields of a newer app version survive.
 */
export const COLLECTION_SCHEMAS = {
  boards: customBoardSchema,
  boardMeasurements: boardMeasurementsSchema,
  plans: planSchema,
  planSchedules: planScheduleSchema,
  activePlan: activePlanSchema,
  workouts: workoutSchema,
  habits: habitSchema,
  checkIns: checkInSchema,
  medals: earnedMedalSchema,
  bodyWeights: bodyWeightSchema,
  maxTests: maxTestSchema,
} as const;

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type CollectionRecord<Name extends CollectionName> = z.infer<
  (typeof COLLECTION_SCHEMAS)[Name]
>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export function isValidRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): value is CollectionRecord<Name> {
  return COLLECTION_SCHEMAS[collection].safeParse(value).success;
}
