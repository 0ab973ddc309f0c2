import type { ScheduledPlan } from './schedule-queries';

export type SessionState =
  | { status: 'done'; date: string; workoutId: string }
  | { status: 'skipped' }
  /** Only the active plan has dates and a next session. */
  | { status: 'next' | 'open'; date: string | null };

export function getSessionState(scheduledPlan: ScheduledPlan, sessionId: string): SessionState {
  const { loggedSessions, upcomingSessions, nextSession, isActive } = scheduledPlan;
  const log = loggedSessions.filter((logged) => logged.sessionId === sessionId).at(-1);
  if (log) return { status: 'done', date: log.date, workoutId: log.workoutId };
  const upcoming = upcomingSessions.find(({ session }) => session.id === sessionId);
  if (!upcoming) return { status: 'skipped' };
  if (!isActive) return { status: 'open', date: null };
  return { status: upcoming === nextSession ? 'next' : 'open', date: upcoming.date };
}

/** Archived sessions and repeated workouts of one session do not count. */
export function countDoneSessions({
  plan,
  loggedSessions,
}: Pick<ScheduledPlan, 'plan' | 'loggedSessions'>): number {
  const loggedIds = new Set(loggedSessions.map(({ sessionId }) => sessionId));
  return plan.sessions.filter(({ id }) => loggedIds.has(id)).length;
}
