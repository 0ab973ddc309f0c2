import type { IdGenerator } from '../common';
import type { Exercise, PlanDraft, Session } from '../plans';

export type ExerciseDraft = Omit<Exercise, 'id'>;

export interface SessionDraft extends Omit<Session, 'id' | 'exercises'> {
  exercises: ExerciseDraft[];
}

interface PlanContent extends Omit<PlanDraft, 'id' | 'sessions' | 'archivedSessions'> {
  sessions: readonly SessionDraft[];
}

/** The fields that an exercise has before a grip and a load are assigned. */
export const UNASSIGNED_EXERCISE_FIELDS = {
  leftGripId: null,
  rightGripId: null,
  addedKg: 0,
} as const;

export function assignExerciseIds(
  exercises: readonly ExerciseDraft[],
  createId: IdGenerator,
): Exercise[] {
  return exercises.map((exercise) => ({ ...exercise, id: createId() }));
}

/** Gives the plan, its sessions and their exercises new ids. */
export function assignPlanIds(content: PlanContent, createId: IdGenerator): PlanDraft {
  return {
    ...content,
    id: createId(),
    sessions: content.sessions.map((session) => ({
      ...session,
      id: createId(),
      exercises: assignExerciseIds(session.exercises, createId),
    })),
    archivedSessions: [],
  };
}
