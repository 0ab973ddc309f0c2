import {
  type CheckIn,
  createCheckInId,
  DEFAULT_TRAIN_HABIT,
  type Habit,
  TRAIN_HABIT_ID,
} from '../src';
import { createTestId } from './builders';

const RECORD_FIELDS = { updatedAt: '2027-01-04T09:00:00.000Z', deleted: false };

/** A daily habit named Stretch, listed after the train habit. */
export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  return {
    ...RECORD_FIELDS,
    id: createTestId(),
    name: 'Stretch',
    role: null,
    schedules: [{ startDate: '2027-01-04', targetDays: [0, 1, 2, 3, 4, 5, 6] }],
    sortIndex: 1,
    createdAt: RECORD_FIELDS.updatedAt,
    ...overrides,
  };
}

export function buildTrainHabit(overrides: Partial<Habit> = {}): Habit {
  return { ...DEFAULT_TRAIN_HABIT, ...RECORD_FIELDS, ...overrides };
}

export function buildCheckIns(dates: readonly string[], habitId = TRAIN_HABIT_ID): CheckIn[] {
  return dates.map((date) => ({
    ...RECORD_FIELDS,
    id: createCheckInId(habitId, date),
    habitId,
    date,
    createdAt: RECORD_FIELDS.updatedAt,
  }));
}
