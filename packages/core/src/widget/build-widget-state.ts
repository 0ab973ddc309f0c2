import { convertToEpochDay, formatLocalDate, getWeekday, listWeekDates } from '../common';
import { calculateStreak, isTargetDay, listSchedulePeriods } from '../habits';
import { getAccessStatus } from '../purchases';
import { type CalculatedSchedule, calculateSchedule } from '../schedule';
import type {
  WidgetButton,
  WidgetDay,
  WidgetHabit,
  WidgetSource,
  WidgetState,
  WidgetTap,
} from './widget-types';

export interface WidgetStateInput {
  source: WidgetSource;
  taps: readonly WidgetTap[];
  nowMs: number;
  timeZone: string;
}

export function addTapsToHabit(habit: WidgetHabit, taps: readonly WidgetTap[]): WidgetHabit {
  const tapDates = taps.filter(({ habitId }) => habitId === habit.id).map(({ date }) => date);
  return { ...habit, checkInDates: [...habit.checkInDates, ...tapDates] };
}

/** Whether a target day from `startDate` up to the day before `endDate` has no check-in. */
export function hasUncheckedTargetDay(
  habit: WidgetHabit,
  startDate: string,
  endDate: string,
): boolean {
  const periods = listSchedulePeriods(habit.schedules);
  const checkInDays = habit.checkInDates.map(convertToEpochDay);
  const endDay = convertToEpochDay(endDate);
  for (let day = convertToEpochDay(startDate); day < endDay; day += 1) {
    if (isTargetDay(periods, day) && !checkInDays.includes(day)) return true;
  }
  return false;
}

function calculateWidgetStreak(habit: WidgetHabit, sourceDate: string, today: string): number {
  const { currentStreak } = calculateStreak({
    schedules: habit.schedules,
    checkInDates: habit.checkInDates.filter((date) => date >= sourceDate),
    currentDate: today,
  });
  const isBroken = hasUncheckedTargetDay(habit, sourceDate, today);
  return currentStreak + (isBroken ? 0 : habit.previousStreak);
}

function formatHeadline(
  source: WidgetSource,
  schedule: CalculatedSchedule | null,
  today: string,
): string {
  if (!schedule) return 'No plan yet';
  if (!schedule.nextSession || !source.nextSession) {
    return schedule.status === 'finished' ? 'Plan finished' : 'No sessions in your plan yet';
  }
  const { title, durationMin } = source.nextSession;
  const { date } = schedule.nextSession;
  const dayCount = convertToEpochDay(date) - convertToEpochDay(today);
  const weekdayName = source.weekdayLabels[getWeekday(date)]?.name;
  const dueText =
    ['Today', 'Tomorrow'][dayCount] ?? (dayCount < 7 ? weekdayName : `In ${dayCount} days`);
  return `${dueText}: ${title} · ${durationMin} min`;
}

function listDays(
  source: WidgetSource,
  schedule: CalculatedSchedule | null,
  today: string,
): WidgetDay[] {
  const trainDates = source.habit?.role === 'train' ? source.habit.checkInDates : [];
  const doneDates = [...source.workoutDates, ...trainDates];

  function getStatus(date: string): WidgetDay['status'] {
    if (doneDates.includes(date)) return 'done';
    return schedule?.upcomingSessions.some((session) => session.date === date) ? 'planned' : 'rest';
  }

  return listWeekDates(today, source.firstWeekday).map((date) => {
    const labels = source.weekdayLabels[getWeekday(date)];
    const status = getStatus(date);
    const isToday = date === today;
    return {
      initial: labels?.initial ?? '',
      dayOfMonth: String(Number(date.slice(8))),
      status,
      isToday,
      accessibilityLabel: `${isToday ? 'Today' : labels?.name}, ${status}`,
    };
  });
}

function buildButton(
  { habit, entitlement }: WidgetSource,
  today: string,
  nowMs: number,
): WidgetButton {
  if (!habit) return { type: 'link', label: 'Add a habit', path: '/habits' };
  if (habit.checkInDates.includes(today)) {
    return { type: 'checkedIn', label: `Checked in: ${habit.name}`, path: '/habits' };
  }
  const label = `Check in: ${habit.name}`;
  const accessStatus = getAccessStatus(entitlement, nowMs);
  if (accessStatus === 'free') return { type: 'link', label, path: '/paywall' };
  const needsConfirmation = accessStatus === 'unconfirmed';
  return { type: 'checkIn', label, habitId: habit.id, needsConfirmation };
}

/** Returns what both platforms' widgets show at `nowMs`. `taps` count as check-ins. */
export function buildWidgetState(input: WidgetStateInput): WidgetState {
  const today = formatLocalDate(input.nowMs, input.timeZone);
  const habit = input.source.habit && addTapsToHabit(input.source.habit, input.taps);
  const source = { ...input.source, habit };
  const schedule = source.schedule && calculateSchedule({ ...source.schedule, today });
  return {
    headline: formatHeadline(source, schedule, today),
    path: source.nextSession?.path ?? '/',
    streak: habit ? calculateWidgetStreak(habit, source.date, today) : 0,
    days: listDays(source, schedule, today),
    button: buildButton(source, today, input.nowMs),
  };
}
