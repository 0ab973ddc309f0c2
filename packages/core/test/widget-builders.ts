import { DEFAULT_TRAIN_HABIT, type WidgetHabit, type WidgetSource } from '../src';
import { buildSession } from './builders';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Train, on Monday, Wednesday and Friday, with a streak of 3. */
export function buildWidgetHabit(overrides: Partial<WidgetHabit> = {}): WidgetHabit {
  return { ...DEFAULT_TRAIN_HABIT, previousStreak: 3, checkInDates: [], ...overrides };
}

/** A paying user on Monday 2027-01-04, whose plan has a session that day, Wednesday and Friday. */
export function buildWidgetSource(overrides: Partial<WidgetSource> = {}): WidgetSource {
  return {
    date: '2027-01-04',
    firstWeekday: 1,
    weekdayLabels: WEEKDAY_NAMES.map((name) => ({ initial: name.charAt(0), name })),
    habit: buildWidgetHabit(),
    workoutDates: [],
    schedule: {
      plan: { weeks: 1, sessions: [buildSession(), buildSession(), buildSession()] },
      schedule: { startDate: '2027-01-04', trainingWeekdays: [1, 3, 5], skippedSessionIds: [] },
      loggedSessions: [],
    },
    nextSession: { title: 'Max hangs', planName: 'Winter', durationMin: 19, path: '/session' },
    entitlement: {
      tier: 'lifetime',
      active: true,
      expiresAt: null,
      checkedAt: '2027-01-04T09:00:00.000Z',
    },
    ...overrides,
  };
}
