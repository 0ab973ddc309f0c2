import {
  buildReminderRequests,
  DEFAULT_REMINDER,
  DEFAULT_TRAIN_HABIT,
  getLatestTargetDays,
  type Reminder,
  type ReminderRequest,
  reminderSchema,
  TRAIN_HABIT_ID,
} from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { findHabit } from '../habits/habit-repository';
import {
  readActiveSchedule,
  SCHEDULE_TOPICS,
  type ScheduledPlan,
} from '../schedule/schedule-queries';
import { listWorkoutDates } from '../workouts/workout-repository';
import { buildSessionPreview } from './build-session-preview';

/** Stays on this phone, like the notification permission that it depends on. */
export const STORED_REMINDER: LocalValue<Reminder> = { key: 'reminder', schema: reminderSchema };

export const REMINDER_TOPICS = [STORED_REMINDER.key, 'habits', ...SCHEDULE_TOPICS];

interface ReminderState {
  reminder: Reminder;
  /** The active plan's training days; without a plan, the train habit's target days. */
  trainingWeekdays: number[];
  activePlan: ScheduledPlan | null;
}

async function readReminder(reader: DatabaseReader): Promise<Reminder> {
  return (await readLocalValue(reader, STORED_REMINDER)) ?? DEFAULT_REMINDER;
}

export async function updateReminder(
  transaction: Transaction,
  changes: Partial<Reminder>,
): Promise<void> {
  const reminder = reminderSchema.parse({ ...(await readReminder(transaction)), ...changes });
  await writeLocalValue(transaction, STORED_REMINDER, reminder);
}

export async function readReminderState(
  reader: DatabaseReader,
  today: string,
): Promise<ReminderState> {
  const activePlan = await readActiveSchedule(reader, today);
  const trainHabit = (await findHabit(reader, TRAIN_HABIT_ID)) ?? DEFAULT_TRAIN_HABIT;
  return {
    reminder: await readReminder(reader),
    trainingWeekdays:
      activePlan?.schedule.trainingWeekdays ?? getLatestTargetDays(trainHabit.schedules),
    activePlan,
  };
}

export async function readReminderRequests(
  reader: DatabaseReader,
  today: string,
  leadInSec: number,
): Promise<ReminderRequest[]> {
  const { activePlan, ...state } = await readReminderState(reader, today);
  const hasWorkoutToday = (await listWorkoutDates(reader, today, today)).length > 0;
  return buildReminderRequests({
    ...state,
    nextSession: buildSessionPreview(activePlan, leadInSec),
    today,
    isDoneToday: hasWorkoutToday && activePlan?.nextSession?.date !== today,
  });
}
