import { getWeekday, type RecordInput } from '../common';
import { listWeekNumbers, listWeekSessions, type PlanDraft, type Session } from '../plans';
import type { PlanSchedule } from './plan-schedule';

const DAYS_PER_WEEK = 7;

/**
 * The days after the start date on which each number of weekly sessions is trained.
 * Up to three sessions stay 48 h apart; of four, only the last directly follows another.
 */
const DAY_OFFSETS_BY_SESSION_COUNT: Record<number, number[]> = {
  1: [0],
  2: [0, 3],
  3: [0, 2, 4],
  4: [0, 2, 4, 5],
  5: [0, 1, 2, 4, 5],
  6: [0, 1, 2, 3, 4, 5],
};
const DAILY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** Returns sorted weekdays that include the weekday of `startDate`. */
export function listDefaultTrainingWeekdays(sessionsPerWeek: number, startDate: string): number[] {
  const startWeekday = getWeekday(startDate);
  return (DAY_OFFSETS_BY_SESSION_COUNT[sessionsPerWeek] ?? DAILY_OFFSETS)
    .map((dayOffset) => (startWeekday + dayOffset) % DAYS_PER_WEEK)
    .sort((first, second) => first - second);
}

export function createDefaultSchedule(
  plan: Pick<PlanDraft, 'id' | 'sessionsPerWeek'>,
  startDate: string,
): RecordInput<PlanSchedule> {
  return {
    id: plan.id,
    startDate,
    trainingWeekdays: listDefaultTrainingWeekdays(plan.sessionsPerWeek, startDate),
    skippedSessionIds: [],
  };
}

export function hasConsecutiveWeekdays(weekdays: readonly number[]): boolean {
  return weekdays.some((weekday) => weekdays.includes((weekday + 1) % DAYS_PER_WEEK));
}

interface SessionInterval {
  session: Session;
  /** Training days since the previous session: 0 on the same day, above 1 after unused days. */
  trainingDayCount: number;
}

/**
 * Spaces the sessions of `plan` over `weekdayCount` training days a week. A week with fewer
 * sessions leaves days unused and one with more lasts longer. Only a week with more than seven
 * sessions has two on one day.
 */
export function listSessionIntervals(
  plan: Pick<PlanDraft, 'weeks' | 'sessions'>,
  weekdayCount: number,
): SessionInterval[] {
  const intervals: SessionInterval[] = [];
  let weekStartDayIndex = 0;
  let previousDayIndex = -1;
  for (const week of listWeekNumbers(plan.weeks)) {
    const sessions = listWeekSessions(plan, week);
    const usedDayCount = Math.min(sessions.length, DAYS_PER_WEEK);
    for (const [sessionIndex, session] of sessions.entries()) {
      const dayIndex =
        weekStartDayIndex + Math.floor((sessionIndex * usedDayCount) / sessions.length);
      intervals.push({ session, trainingDayCount: dayIndex - previousDayIndex });
      previousDayIndex = dayIndex;
    }
    weekStartDayIndex += Math.max(usedDayCount, weekdayCount);
  }
  return intervals;
}
