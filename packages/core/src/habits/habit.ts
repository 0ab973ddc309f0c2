import { z } from 'zod';

import {
  dateTimeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  syncedRecordSchema,
  weekdaysSchema,
} from '../common';

/** Applies from `startDate` until the next schedule starts. Empty `targetDays` is a pause. */
export const habitScheduleSchema = z.object({
  startDate: localDateSchema,
  targetDays: weekdaysSchema,
});
export type HabitSchedule = z.infer<typeof habitScheduleSchema>;

export const habitSchema = syncedRecordSchema.extend({
  name: nameSchema,
  /** Saving a workout checks in the habit with the role `train`. */
  role: z.literal('train').nullable(),
  schedules: z.array(habitScheduleSchema).min(1),
  sortIndex: z.number(),
  createdAt: dateTimeSchema,
});
export type Habit = z.infer<typeof habitSchema>;

export const checkInSchema = syncedRecordSchema.extend({
  habitId: idSchema,
  date: localDateSchema,
  createdAt: dateTimeSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;
