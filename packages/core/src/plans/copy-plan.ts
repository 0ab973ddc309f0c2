import { type IdGenerator, NAME_MAX_LENGTH } from '../common';
import type { PlanDraft, Session } from './plan';

/** Returns `session` with new ids for itself and its exercises. */
export function copySession(session: Session, createId: IdGenerator): Session {
  return {
    ...session,
    id: createId(),
    exercises: session.exercises.map((exercise) => ({ ...exercise, id: createId() })),
  };
}

/** Returns an independent copy of `plan`: every id is new, so no workout refers to it. */
export function copyPlan(plan: PlanDraft, createId: IdGenerator): PlanDraft {
  return {
    id: createId(),
    name: plan.name,
    boardId: plan.boardId,
    weeks: plan.weeks,
    sessionsPerWeek: plan.sessionsPerWeek,
    level: plan.level,
    goal: plan.goal,
    source: plan.source,
    sessions: plan.sessions.map((session) => copySession(session, createId)),
    archivedSessions: [],
    createdAt: plan.createdAt,
  };
}

const COPY_NUMBER_PATTERN = / \(\d+\)$/;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns `name` if it is not in `usedNames`, otherwise "name (2)", "name (3)" and so on. */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  const baseName = name.replace(COPY_NUMBER_PATTERN, '');
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.includes(uniqueName); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const truncatedName = baseName
      .slice(0, NAME_MAX_LENGTH - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
    uniqueName = truncatedName + suffix;
  }
  return uniqueName;
}
