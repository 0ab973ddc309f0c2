import { calculateEpochDayStreak, type HabitDraft } from '../habits';
import type { Plan, Session } from '../plans';

/** A gap of this many days between two workouts makes the second a comeback. */
export const COMEBACK_GAP_DAYS = 21;

export interface PlanHistory {
  plan: Pick<Plan, 'sessions'>;
  loggedSessionIds: ReadonlySet<string>;
  skippedSessionIds: readonly string[];
}

/** A train schedule without a rest day counts as a pause, so no medal asks for daily hanging. */
export function calculateMedalStreak(
  habit: Pick<HabitDraft, 'role' | 'schedules'>,
  checkInDays: readonly number[],
  currentDay: number,
): number {
  const schedules = habit.schedules.map((schedule) =>
    habit.role === 'train' && schedule.targetDays.length === 7
      ? { ...schedule, targetDays: [] }
      : schedule,
  );
  return calculateEpochDayStreak({ schedules, checkInDays, currentDay }).bestStreak;
}

/** Skipping is allowed, so that sore fingers cost no medal, but at least half must be logged. */
function areSessionsCompleted(sessions: readonly Session[], history: PlanHistory): boolean {
  const unloggedSessions = sessions.filter(({ id }) => !history.loggedSessionIds.has(id));
  return (
    sessions.length > 0 &&
    unloggedSessions.length <= sessions.length / 2 &&
    unloggedSessions.every(({ id }) => history.skippedSessionIds.includes(id))
  );
}

export function countFinishedPlans(histories: readonly PlanHistory[]): number {
  return histories.filter((history) => areSessionsCompleted(history.plan.sessions, history)).length;
}

export function countCompletedDeloadWeeks(histories: readonly PlanHistory[]): number {
  return histories.flatMap((history) => {
    const { sessions } = history.plan;
    const deloadWeeks = new Set(
      sessions.filter(({ isDeload }) => isDeload).map(({ week }) => week),
    );
    return [...deloadWeeks].filter((deloadWeek) =>
      areSessionsCompleted(
        sessions.filter(({ week }) => week === deloadWeek),
        history,
      ),
    );
  }).length;
}
