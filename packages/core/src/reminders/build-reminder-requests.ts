import { addDays, getWeekday } from '../common';
import { parseTimeOfDay, type Reminder, type TimeOfDay } from './reminder';

/** Distinguishes reminders from the app's other notifications. */
export const REMINDER_ID_PREFIX = 'reminder-';
const SINGLE_REMINDER_WEEKS = [1, 2, 3, 4];

/** In local time. `weekday` is 0-6, with Sunday = 0. */
export type ReminderTrigger = TimeOfDay &
  ({ type: 'weekly'; weekday: number } | { type: 'date'; date: string });

export interface ReminderRequest {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: ReminderTrigger;
}

export interface SessionPreview {
  title: string;
  planName: string;
  durationMin: number;
  /** The route of the session. */
  path: string;
}

interface ReminderRequestsInput {
  reminder: Reminder;
  trainingWeekdays: readonly number[];
  nextSession: SessionPreview | null;
  today: string;
  /** A workout is logged today and no further session is due today. */
  isDoneToday: boolean;
}

function buildContent(session: SessionPreview | null): Omit<ReminderRequest, 'id' | 'trigger'> {
  if (!session) {
    return { title: 'Time to hang', body: 'Pick a plan or start the quick timer.', path: '/' };
  }
  return {
    title: `Next up: ${session.title}`,
    body: `${session.planName} · ${session.durationMin} min`,
    path: session.path,
  };
}

/**
 * Returns every notification that should be scheduled. All name the same session: it stays the
 * next one until it is saved or skipped, and both of those reschedule.
 */
export function buildReminderRequests({
  reminder,
  trainingWeekdays,
  nextSession,
  today,
  isDoneToday,
}: ReminderRequestsInput): ReminderRequest[] {
  if (!reminder.enabled) return [];
  const content = buildContent(nextSession);
  const time = parseTimeOfDay(reminder.time);

  return [...new Set(reminder.weekdays ?? trainingWeekdays)].flatMap<ReminderRequest>((weekday) => {
    const id = `${REMINDER_ID_PREFIX}${weekday}`;
    if (!isDoneToday || weekday !== getWeekday(today)) {
      return { ...content, id, trigger: { type: 'weekly', weekday, ...time } };
    }
    // A weekly trigger cannot omit today, so single ones replace it until the next reschedule.
    return SINGLE_REMINDER_WEEKS.map((weekCount) => ({
      ...content,
      id: `${id}-${weekCount}`,
      trigger: { type: 'date', date: addDays(today, weekCount * 7), ...time },
    }));
  });
}
