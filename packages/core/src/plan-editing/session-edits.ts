import { produce } from 'immer';

import type { IdGenerator } from '../common';
import {
  copySession,
  createUniqueName,
  listWeekNumbers,
  listWeekSessions,
  PLAN_LIMITS,
  type PlanDraft,
  type Session,
} from '../plans';
import { moveItem, type MoveOffset } from './move-item';

export function getSessionIndex(plan: PlanDraft, sessionId: string): number {
  const sessionIndex = plan.sessions.findIndex(({ id }) => id === sessionId);
  if (sessionIndex === -1) throw new RangeError(`Plan ${plan.id} has no session ${sessionId}`);
  return sessionIndex;
}

/**
 * Replaces the sessions of weeks 1 to `weekCount` with what `getSessions` returns for each.
 * Every change of session counts goes through here, which keeps `sessionsPerWeek` current.
 */
export function rebuildWeeks(
  plan: PlanDraft,
  weekCount: number,
  getSessions: (week: number, currentSessions: Session[]) => Session[],
): PlanDraft {
  const weeks = listWeekNumbers(weekCount).map((week) =>
    getSessions(week, listWeekSessions(plan, week)),
  );
  const { min, max } = PLAN_LIMITS.sessionsPerWeek;
  const sessionsPerWeek = Math.max(min, ...weeks.map((sessions) => sessions.length));
  if (sessionsPerWeek > max) {
    throw new RangeError(`sessionsPerWeek must be at most ${max}, received ${sessionsPerWeek}`);
  }
  return produce(plan, (draft) => {
    draft.weeks = weekCount;
    draft.sessionsPerWeek = sessionsPerWeek;
    draft.sessions = weeks.flat();
  });
}

/** Returns `sessions` with a session without exercises at the end. */
export function appendEmptySession(
  sessions: readonly Session[],
  week: number,
  id: string,
): Session[] {
  const usedTitles = sessions.map(({ title }) => title);
  const title = createUniqueName(`Session ${sessions.length + 1}`, usedTitles);
  return [...sessions, { id, week, title, exercises: [] }];
}

export function addSession(plan: PlanDraft, targetWeek: number, sessionId: string): PlanDraft {
  return rebuildWeeks(plan, plan.weeks, (week, sessions) =>
    week === targetWeek ? appendEmptySession(sessions, week, sessionId) : sessions,
  );
}

export function removeSession(plan: PlanDraft, sessionId: string): PlanDraft {
  return rebuildWeeks(plan, plan.weeks, (_, sessions) =>
    sessions.filter(({ id }) => id !== sessionId),
  );
}

/** Inserts the copy directly after the original. */
export function duplicateSession(
  plan: PlanDraft,
  sessionId: string,
  createId: IdGenerator,
): PlanDraft {
  return rebuildWeeks(plan, plan.weeks, (_, sessions) =>
    sessions.flatMap((session) =>
      session.id === sessionId ? [session, copySession(session, createId)] : [session],
    ),
  );
}

/** Moves a session within its week. */
export function moveSession(plan: PlanDraft, sessionId: string, offset: MoveOffset): PlanDraft {
  const index = getSessionIndex(plan, sessionId);
  if (plan.sessions[index + offset]?.week !== plan.sessions[index]?.week) return plan;
  return produce(plan, ({ sessions }) => moveItem(sessions, index, offset));
}

export function updateSession(
  plan: PlanDraft,
  sessionId: string,
  changes: Partial<Pick<Session, 'title' | 'isDeload'>>,
): PlanDraft {
  const index = getSessionIndex(plan, sessionId);
  return produce(plan, ({ sessions }) => {
    const session = sessions[index];
    if (session) Object.assign(session, changes);
  });
}

/**
 * Moves the sessions that `storedPlan` has and `plan` lacks into `archivedSessions`.
 * A session that was added and removed between two saves cannot have a workout, and is dropped.
 */
export function archiveRemovedSessions(plan: PlanDraft, storedPlan: PlanDraft): PlanDraft {
  const candidates = [
    ...plan.archivedSessions,
    ...storedPlan.archivedSessions,
    ...storedPlan.sessions,
  ];
  const sessionsById = new Map(candidates.map((session) => [session.id, session]));
  for (const { id } of plan.sessions) sessionsById.delete(id);
  return { ...plan, archivedSessions: [...sessionsById.values()] };
}
