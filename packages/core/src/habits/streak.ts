import { convertToEpochDay, getEpochDayWeekday } from '../common';
import type { HabitSchedule } from './habit';
import { listSchedulePeriods } from './habit-schedule';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

interface StreakInput {
  schedules: readonly HabitSchedule[];
  checkInDates: readonly string[];
  currentDate: string;
}

interface EpochDayStreakInput {
  schedules: readonly HabitSchedule[];
  /** Distinct epoch days, ascending. */
  checkInDays: readonly number[];
  currentDay: number;
}

/** `calculateStreak` for a long history: it parses no date per check-in. */
export function calculateEpochDayStreak({
  schedules,
  checkInDays,
  currentDay,
}: EpochDayStreakInput): Streak {
  const laterPeriods = listSchedulePeriods(schedules);
  let period = laterPeriods.pop();
  let checkInIndex = 0;
  let currentStreak = 0;
  let bestStreak = 0;

  for (let day = checkInDays[0] ?? currentDay; day <= currentDay; day += 1) {
    while ((laterPeriods.at(-1)?.startDay ?? Infinity) <= day) period = laterPeriods.pop();
    const isCheckedIn = checkInDays[checkInIndex] === day;
    if (isCheckedIn) checkInIndex += 1;
    if (!period?.targetDays.includes(getEpochDayWeekday(day))) continue;

    if (isCheckedIn) currentStreak += 1;
    else if (day < currentDay) currentStreak = 0;
    if (currentStreak > bestStreak) bestStreak = currentStreak;
  }
  return { currentStreak, bestStreak };
}

/**
 * Counts consecutive target days with a check-in, up to `currentDate`. An unchecked `currentDate`
 * and a check-in on any other than a target day leave the streak as it is.
 */
export function calculateStreak({ schedules, checkInDates, currentDate }: StreakInput): Streak {
  return calculateEpochDayStreak({
    schedules,
    checkInDays: [...new Set(checkInDates)].sort().map(convertToEpochDay),
    currentDay: convertToEpochDay(currentDate),
  });
}
