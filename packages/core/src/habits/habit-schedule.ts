import { convertToEpochDay, getEpochDayWeekday } from '../common';
import type { HabitSchedule } from './habit';

/** A schedule with its start as an epoch day, for per-day loops. */
export interface SchedulePeriod {
  startDay: number;
  targetDays: readonly number[];
}

/** Returns the periods newest first. Of two schedules with one `startDate`, the later entry applies. */
export function listSchedulePeriods(schedules: readonly HabitSchedule[]): SchedulePeriod[] {
  return schedules
    .map(({ startDate, targetDays }) => ({ startDay: convertToEpochDay(startDate), targetDays }))
    .sort((first, second) => first.startDay - second.startDay)
    .reverse();
}

/** The oldest period also covers the days before it, so that a backdated check-in counts. */
export function findTargetDays(
  periods: readonly SchedulePeriod[],
  epochDay: number,
): readonly number[] {
  const period = periods.find(({ startDay }) => startDay <= epochDay) ?? periods.at(-1);
  return period?.targetDays ?? [];
}

export function isTargetDay(periods: readonly SchedulePeriod[], epochDay: number): boolean {
  return findTargetDays(periods, epochDay).includes(getEpochDayWeekday(epochDay));
}

export function isHabitPaused(schedules: readonly HabitSchedule[]): boolean {
  return schedules.at(-1)?.targetDays.length === 0;
}

/** Returns the newest target days; for a paused habit, those that resuming restores. */
export function getLatestTargetDays(schedules: readonly HabitSchedule[]): number[] {
  return schedules.filter(({ targetDays }) => targetDays.length > 0).at(-1)?.targetDays ?? [];
}

export function hasSameWeekdays(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((weekday) => second.includes(weekday));
}

/** Returns `schedules` with `targetDays` from `startDate` on. Empty `targetDays` is a pause. */
export function appendSchedule(
  schedules: readonly HabitSchedule[],
  { startDate, targetDays }: HabitSchedule,
): HabitSchedule[] {
  const isPause = targetDays.length === 0;
  // A pause keeps the schedules that it overrides, because resuming reads their target days.
  const earlierSchedules = isPause
    ? schedules.map((schedule) =>
        schedule.startDate > startDate ? { ...schedule, startDate } : schedule,
      )
    : schedules.filter((schedule) => schedule.startDate < startDate);
  const previousSchedule = earlierSchedules.at(-1);
  if (previousSchedule && hasSameWeekdays(previousSchedule.targetDays, targetDays)) {
    return earlierSchedules;
  }
  return [...earlierSchedules, { startDate, targetDays }];
}
