import { convertToEpochDay, getEpochDayWeekday } from '../common';
import type { HabitSchedule } from './habit';
import { findTargetDays, listSchedulePeriods } from './habit-schedule';

/**
 * `extra`: a check-in that does not count, because the day is no target day.
 * `open`: a target day that is today or precedes the first check-in, and so is not missed.
 */
export type HabitDayStatus = 'done' | 'extra' | 'missed' | 'open' | 'off' | 'paused' | 'future';

interface HabitDaysInput {
  schedules: readonly HabitSchedule[];
  /** Epoch days of the whole history, ascending. */
  checkInDays: readonly number[];
  startDate: string;
  dayCount: number;
  currentDate: string;
}

/** Returns the status of `dayCount` consecutive days, from `startDate`. */
export function listHabitDayStatuses({
  schedules,
  checkInDays,
  startDate,
  dayCount,
  currentDate,
}: HabitDaysInput): HabitDayStatus[] {
  const periods = listSchedulePeriods(schedules);
  const startDay = convertToEpochDay(startDate);
  const currentDay = convertToEpochDay(currentDate);
  const firstCheckInDay = checkInDays[0] ?? currentDay;
  const checkedDays = new Set(checkInDays.filter((day) => day >= startDay));

  function getStatus(day: number): HabitDayStatus {
    if (day > currentDay) return 'future';
    const targetDays = findTargetDays(periods, day);
    const isTarget = targetDays.includes(getEpochDayWeekday(day));
    if (checkedDays.has(day)) return isTarget ? 'done' : 'extra';
    if (!isTarget) return targetDays.length === 0 ? 'paused' : 'off';
    return day > firstCheckInDay && day < currentDay ? 'missed' : 'open';
  }

  return Array.from({ length: dayCount }, (_, dayIndex) => getStatus(startDay + dayIndex));
}

export function isCheckedInStatus(status: HabitDayStatus | undefined): boolean {
  return status === 'done' || status === 'extra';
}
