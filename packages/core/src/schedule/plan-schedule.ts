import { z } from 'zod';

import {
  createDeterministicId,
  idSchema,
  localDateSchema,
  syncedRecordSchema,
  weekdaysSchema,
} from '../common';

/** The id of the only record in the `activePlan` collection. */
export const ACTIVE_PLAN_RECORD_ID = createDeterministicId('activePlan');

export const activePlanSchema = syncedRecordSchema.extend({ activePlanId: idSchema.nullable() });

/** When the plan whose id this record shares is trained. */
export const planScheduleSchema = syncedRecordSchema.extend({
  startDate: localDateSchema,
  trainingWeekdays: weekdaysSchema.min(1, 'Choose at least one day'),
  skippedSessionIds: z.array(idSchema),
});
export type PlanSchedule = z.infer<typeof planScheduleSchema>;
