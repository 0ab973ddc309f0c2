import { z } from 'zod';

import { dateTimeSchema, syncedRecordSchema } from '../common';

export const earnedMedalSchema = syncedRecordSchema.extend({
  code: z.string().min(1).max(60),
  earnedAt: dateTimeSchema,
});
export type EarnedMedal = z.infer<typeof earnedMedalSchema>;
