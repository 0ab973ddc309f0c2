import { z } from 'zod';

import {
  createDeterministicId,
  dateTimeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  type RecordInput,
  syncedRecordSchema,
  weekdaysSchema,
} from '../common';

/** Applies from `startDate` until the next schedule starts. Empty `targetDays` is a pause. */
const habitScheduleSchema = z.object({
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
export type HabitDraft = RecordInput<Habit>;

export const habitFormSchema = z.object({
  name: z.string().trim().pipe(nameSchema),
  targetDays: weekdaysSchema.min(1, 'Choose at least one day'),
});
export type HabitFormValues = z.infer<typeof habitFormSchema>;

export const checkInSchema = syncedRecordSchema.extend({
  habitId: idSchema,
  date: localDateSchema,
  createdAt: dateTimeSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export function createCheckInId(habitId: string, date: string): string {
  return createDeterministicId('checkIn', habitId, date);
}
