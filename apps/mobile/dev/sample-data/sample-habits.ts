import {
  type CheckIn,
  convertToEpochDay,
  createCheckInId,
  getWeekday,
  type Habit,
  TRAIN_HABIT_ID,
} from '@hangboard/core';

import { TRAINING_WEEKDAYS } from './sample-training';
import {
  calculateNoise,
  createRecordFields,
  createSampleId,
  createTimestamp,
} from './sample-values';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MISSED_DAY_FRACTION = 0.12;
const OTHER_HABITS = [
  { name: 'Stretch', targetDays: EVERY_DAY },
  { name: 'Rest day', targetDays: [0, 4] },
  { name: 'Antagonists', targetDays: [2, 4] },
  { name: 'Core', targetDays: [2, 6] },
  { name: 'Finger glides', targetDays: EVERY_DAY },
  { name: 'Shoulder stability', targetDays: [1, 3, 5] },
  { name: 'Sleep 8 hours', targetDays: EVERY_DAY },
  { name: 'Skin care', targetDays: EVERY_DAY },
  { name: 'Climb outside', targetDays: [0] },
];

function buildCheckIn(habitId: string, date: string): CheckIn {
  return {
    ...createRecordFields(createCheckInId(habitId, date), date),
    habitId,
    date,
    createdAt: createTimestamp(date),
  };
}

/** Builds the train habit, checked in on `workoutDates`, and nine others kept on most `dates`. */
export function buildHabitRecords(
  startDate: string,
  dates: readonly string[],
  workoutDates: readonly string[],
): { habits: Habit[]; checkIns: CheckIn[] } {
  const templates = [{ name: 'Train', targetDays: TRAINING_WEEKDAYS }, ...OTHER_HABITS];
  const habits: Habit[] = [];
  const checkIns: CheckIn[][] = [];
  templates.forEach(({ name, targetDays }, sortIndex) => {
    const isTrainHabit = sortIndex === 0;
    const id = isTrainHabit ? TRAIN_HABIT_ID : createSampleId('habit', name);
    habits.push({
      ...createRecordFields(id, startDate),
      name,
      role: isTrainHabit ? 'train' : null,
      schedules: [{ startDate, targetDays }],
      sortIndex,
      createdAt: createTimestamp(startDate),
    });
    const wasKept = (date: string): boolean =>
      targetDays.includes(getWeekday(date)) &&
      calculateNoise(convertToEpochDay(date) + sortIndex / 10) > MISSED_DAY_FRACTION;
    const checkInDates = isTrainHabit ? workoutDates : dates.filter(wasKept);
    checkIns.push(checkInDates.map((date) => buildCheckIn(id, date)));
  });
  return { habits, checkIns: checkIns.flat() };
}
