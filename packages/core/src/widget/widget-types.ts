import type { HabitDraft } from '../habits';
import type { Entitlement } from '../purchases';
import type { SessionPreview } from '../reminders';
import type { ScheduleInput } from '../schedule';

export interface WidgetHabit extends Pick<HabitDraft, 'id' | 'name' | 'role' | 'schedules'> {
  /** The streak at the end of the day before the source's `date`. */
  previousStreak: number;
  /** At least those from the start of the source's week on. */
  checkInDates: string[];
}

/** A snapshot from which the widget of `date` or any later day derives, without the database. */
export interface WidgetSource {
  date: string;
  firstWeekday: number;
  /** Indexed by weekday, with Sunday = 0. */
  weekdayLabels: { initial: string; name: string }[];
  /** The first habit. */
  habit: WidgetHabit | null;
  /** Those of the source's week. */
  workoutDates: string[];
  schedule: Omit<ScheduleInput, 'today'> | null;
  nextSession: SessionPreview | null;
  entitlement: Entitlement | null;
}

/** A press of the check-in button that the app has not imported yet. */
export interface WidgetTap {
  habitId: string;
  /** The local date at the time of the press. */
  date: string;
  /** The cached entitlement had lapsed, so the check-in waits until a purchase is confirmed. */
  needsConfirmation: boolean;
}

export interface WidgetDay {
  initial: string;
  dayOfMonth: string;
  status: 'done' | 'planned' | 'rest';
  isToday: boolean;
  accessibilityLabel: string;
}

export type WidgetButton =
  | { type: 'checkIn'; label: string; habitId: string; needsConfirmation: boolean }
  | { type: 'checkedIn' | 'link'; label: string; path: string };

/** What the widget shows. It holds no null, which the iOS widget storage cannot hold. */
export interface WidgetState {
  headline: string;
  /** The route that a tap outside the button opens. */
  path: string;
  /** 0 hides the streak. */
  streak: number;
  days: WidgetDay[];
  button: WidgetButton;
}
