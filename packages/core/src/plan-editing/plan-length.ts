import type { IdGenerator } from '../common';
import {
  copySession,
  listWeekNumbers,
  listWeekSessions,
  type PlanDraft,
  type Session,
} from '../plans';
import { appendEmptySession, rebuildWeeks } from './session-edits';

export type PlanLength = Pick<PlanDraft, 'weeks' | 'sessionsPerWeek'>;

// Two finger sessions a week is the frequency that most published protocols use.
const INITIAL_LENGTH: PlanLength = { weeks: 4, sessionsPerWeek: 2 };

function listLastWorkingWeekSessions(plan: PlanDraft): Session[] {
  const weeks = listWeekNumbers(plan.weeks).map((week) => listWeekSessions(plan, week));
  const workingWeeks = weeks.filter((sessions) => sessions.some(({ isDeload }) => !isDeload));
  return workingWeeks.at(-1) ?? [];
}

/**
 * Sets the number of weeks and of sessions in each. A new week repeats the last one that is not a
 * deload or a rest week. New sessions are empty, and rest weeks stay without sessions.
 */
export function resizePlan(plan: PlanDraft, length: PlanLength, createId: IdGenerator): PlanDraft {
  const templateSessions = listLastWorkingWeekSessions(plan);
  const isSessionCountRaised = length.sessionsPerWeek > plan.sessionsPerWeek;

  return rebuildWeeks(plan, length.weeks, (week, currentSessions) => {
    const isNewWeek = week > plan.weeks;
    let sessions = isNewWeek
      ? templateSessions.map((session) => ({ ...copySession(session, createId), week }))
      : currentSessions;
    const needsSessions =
      sessions.length === 0 ? isNewWeek || plan.sessions.length === 0 : isSessionCountRaised;
    while (needsSessions && sessions.length < length.sessionsPerWeek) {
      sessions = appendEmptySession(sessions, week, createId());
    }
    return sessions.slice(0, length.sessionsPerWeek);
  });
}

/** Counts the sessions with exercises that `resizePlan` would remove. */
export function countSessionsRemovedByResize(plan: PlanDraft, length: PlanLength): number {
  return listWeekNumbers(plan.weeks)
    .flatMap((week) =>
      listWeekSessions(plan, week).slice(week > length.weeks ? 0 : length.sessionsPerWeek),
    )
    .filter(({ exercises }) => exercises.length > 0).length;
}

/** Returns a plan whose sessions have no exercises yet. */
export function createEmptyPlan(
  fields: Pick<PlanDraft, 'id' | 'name' | 'boardId' | 'createdAt'>,
  createId: IdGenerator,
): PlanDraft {
  const plan: PlanDraft = {
    ...fields,
    ...INITIAL_LENGTH,
    level: null,
    goal: null,
    source: 'own',
    sessions: [],
    archivedSessions: [],
  };
  return resizePlan(plan, INITIAL_LENGTH, createId);
}
