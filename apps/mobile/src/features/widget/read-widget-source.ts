import {
  addDays,
  calculateEpochDayStreak,
  convertToEpochDay,
  type Entitlement,
  getWeekStartDate,
  listWeekdays,
  type WidgetHabit,
  type WidgetSource,
} from '@hangboard/core';

import type { DatabaseReader } from '../../database/database';
import type { Formatters } from '../../ui/formatters';
import { HABIT_TOPICS, listCheckInDays, listHabits } from '../habits/habit-repository';
import { buildSessionPreview } from '../reminders/build-session-preview';
import { readActiveSchedule, SCHEDULE_TOPICS } from '../schedule/schedule-queries';
import { listWorkoutDates } from '../workouts/workout-repository';

export const WIDGET_TOPICS = [...HABIT_TOPICS, ...SCHEDULE_TOPICS];

export interface WidgetContext {
  today: string;
  firstWeekday: number;
  leadInSec: number;
  weekdayLabels: WidgetSource['weekdayLabels'];
  entitlement: Entitlement | null;
}

export function listWeekdayLabels({
  formatWeekday,
}: Pick<Formatters, 'formatWeekday'>): WidgetSource['weekdayLabels'] {
  return listWeekdays(0).map((weekday) => ({
    initial: formatWeekday(weekday, 'narrow'),
    name: formatWeekday(weekday, 'long'),
  }));
}

async function readFirstHabit(
  reader: DatabaseReader,
  today: string,
  startDate: string,
): Promise<WidgetHabit | null> {
  const [habit] = await listHabits(reader);
  if (!habit) return null;
  const { id, name, role, schedules } = habit;
  const checkInDays = await listCheckInDays(reader, id);
  const currentDay = convertToEpochDay(today);
  const startDay = convertToEpochDay(startDate);
  // Without today's check-in, the current streak is the one with which yesterday ended.
  const { currentStreak: previousStreak } = calculateEpochDayStreak({
    schedules,
    checkInDays: checkInDays.filter((day) => day < currentDay),
    currentDay,
  });
  const checkInDates = checkInDays
    .filter((day) => day >= startDay)
    .map((day) => addDays(startDate, day - startDay));
  return { id, name, role, schedules, previousStreak, checkInDates };
}

export async function readWidgetSource(
  reader: DatabaseReader,
  { today, leadInSec, ...context }: WidgetContext,
): Promise<WidgetSource> {
  // From the previous week on, because travel to the west can move the date back into it.
  const startDate = addDays(getWeekStartDate(today, context.firstWeekday), -7);
  const activePlan = await readActiveSchedule(reader, today);
  return {
    ...context,
    date: today,
    habit: await readFirstHabit(reader, today, startDate),
    workoutDates: await listWorkoutDates(reader, startDate, addDays(today, 1)),
    nextSession: buildSessionPreview(activePlan, leadInSec),
    schedule: activePlan && {
      schedule: activePlan.schedule,
      loggedSessions: activePlan.loggedSessions,
      plan: {
        weeks: activePlan.plan.weeks,
        // Dating the sessions needs no exercises, and Android stores the source.
        sessions: activePlan.plan.sessions.map((session) => ({ ...session, exercises: [] })),
      },
    },
  };
}
