import {
  addDays,
  calculateEpochDayStreak,
  convertToEpochDay,
  getWeekStartDate,
  type HabitDayStatus,
  type HabitDraft,
  listHabitDayStatuses,
  type Streak,
} from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { useCalendar, useToday } from '../../services/calendar-context';
import { findHabit, HABIT_TOPICS, listCheckInDays, listHabits } from './habit-repository';

export const GRID_WEEK_COUNT = 8;

export interface HabitHistory extends Streak {
  habit: HabitDraft;
  /** Epoch days, ascending. */
  checkInDays: number[];
}

export interface HabitSummary extends Streak {
  habit: HabitDraft;
  /** The last `GRID_WEEK_COUNT` whole weeks, oldest day first. */
  gridStatuses: HabitDayStatus[];
  todayStatus: HabitDayStatus | undefined;
}

async function readHabitHistory(
  reader: DatabaseReader,
  habit: HabitDraft,
  today: string,
): Promise<HabitHistory> {
  const checkInDays = await listCheckInDays(reader, habit.id);
  const currentDay = convertToEpochDay(today);
  const streak = calculateEpochDayStreak({ schedules: habit.schedules, checkInDays, currentDay });
  return { habit, checkInDays, ...streak };
}

export async function readHabitSummaries(
  reader: DatabaseReader,
  today: string,
  firstWeekday: number,
): Promise<HabitSummary[]> {
  const startDate = addDays(getWeekStartDate(today, firstWeekday), -7 * (GRID_WEEK_COUNT - 1));
  const todayIndex = convertToEpochDay(today) - convertToEpochDay(startDate);
  const habits = await listHabits(reader);
  const histories = await Promise.all(
    habits.map((habit) => readHabitHistory(reader, habit, today)),
  );
  return histories.map(({ checkInDays, ...history }) => {
    const gridStatuses = listHabitDayStatuses({
      schedules: history.habit.schedules,
      checkInDays,
      startDate,
      dayCount: 7 * GRID_WEEK_COUNT,
      currentDate: today,
    });
    return { ...history, gridStatuses, todayStatus: gridStatuses[todayIndex] };
  });
}

export function useHabits(): UseQueryResult<HabitDraft[]> {
  return useDatabaseQuery({ queryKey: ['habits'], topics: ['habits'], read: listHabits });
}

export function useHabitSummaries(): UseQueryResult<HabitSummary[]> {
  const { today, firstWeekday } = useCalendar();
  return useDatabaseQuery({
    queryKey: ['habitSummaries', today, firstWeekday],
    topics: HABIT_TOPICS,
    read: (reader) => readHabitSummaries(reader, today, firstWeekday),
    placeholderData: keepPreviousData,
  });
}

/** The data is null when the habit is deleted. */
export function useHabitHistory(habitId: string): UseQueryResult<HabitHistory | null> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['habitHistory', habitId, today],
    topics: HABIT_TOPICS,
    async read(reader) {
      const habit = await findHabit(reader, habitId);
      return habit && readHabitHistory(reader, habit, today);
    },
    placeholderData: keepPreviousData,
  });
}
