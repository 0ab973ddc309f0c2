import { z } from 'zod';

import { weekdaysSchema } from '../common';

export const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Null follows the training days. */
  weekdays: weekdaysSchema.min(1).nullable(),
  /** Local time, as `HH:mm`. */
  time: z.iso.time({ precision: -1 }),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const DEFAULT_REMINDER: Reminder = { enabled: false, weekdays: null, time: '18:00' };

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}
