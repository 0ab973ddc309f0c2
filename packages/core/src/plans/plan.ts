import { z } from 'zod';

import {
  createIntegerSchema,
  dateTimeSchema,
  idSchema,
  nameSchema,
  syncedRecordSchema,
} from '../common';
import { exerciseSchema } from './exercise';

export const PLAN_LIMITS = {
  weeks: { min: 1, max: 16 },
  sessionsPerWeek: { min: 1, max: 14 },
} as const;
export const MAX_EXERCISES_PER_SESSION = 50;

export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof levelSchema>;

export const goalSchema = z.enum(['maxStrength', 'powerEndurance', 'both']);
export type Goal = z.infer<typeof goalSchema>;

const sessionSchema = z.object({
  id: idSchema,
  /** Starts at 1. */
  week: createIntegerSchema(PLAN_LIMITS.weeks),
  title: nameSchema,
  /** In training order. */
  exercises: z
    .array(exerciseSchema)
    .max(
      MAX_EXERCISES_PER_SESSION,
      `A session can have at most ${MAX_EXERCISES_PER_SESSION} exercises`,
    ),
  isDeload: z.boolean().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Checks each field on its own. Stored and received plans use `planSchema`. */
export const planFieldsSchema = z.object({
  id: idSchema,
  name: nameSchema,
  boardId: idSchema,
  weeks: createIntegerSchema(PLAN_LIMITS.weeks, 'weeks'),
  /** The session count of the fullest week. A week without sessions is a rest week. */
  sessionsPerWeek: createIntegerSchema(PLAN_LIMITS.sessionsPerWeek, 'sessions'),
  level: levelSchema.nullable(),
  goal: goalSchema.nullable(),
  source: z.enum(['own', 'generated', 'imported', 'library']),
  /** In training order: by `week`, then by position within the week. */
  sessions: z.array(sessionSchema).max(PLAN_LIMITS.weeks.max * PLAN_LIMITS.sessionsPerWeek.max),
  /** Removed sessions, kept because workouts reference their ids. */
  archivedSessions: z.array(sessionSchema),
  createdAt: dateTimeSchema,
});
export type PlanDraft = z.infer<typeof planFieldsSchema>;

/** Adds an issue to `context` for each rule between `weeks` and `sessions` that `plan` breaks. */
export function checkPlanRules(
  plan: Pick<PlanDraft, 'weeks' | 'sessions'>,
  context: z.RefinementCtx,
): void {
  const maxSessionCount = PLAN_LIMITS.sessionsPerWeek.max;
  const usedIds = new Set<string>();

  plan.sessions.forEach((session, sessionIndex) => {
    function addIssue(message: string): void {
      context.addIssue({ code: 'custom', path: ['sessions', sessionIndex], message });
    }

    if (session.week > plan.weeks) {
      addIssue(`A session is in week ${session.week}, but the plan ends with week ${plan.weeks}`);
    }
    if (session.week < (plan.sessions[sessionIndex - 1]?.week ?? 0)) {
      addIssue('Sessions must be in the order of their weeks');
    }
    if (plan.sessions[sessionIndex - maxSessionCount]?.week === session.week) {
      addIssue(`A week can have at most ${maxSessionCount} sessions`);
    }
    for (const { id } of [session, ...session.exercises]) {
      if (usedIds.has(id)) addIssue('Sessions and exercises must have unique ids');
      usedIds.add(id);
    }
  });
}

export const planDraftSchema = planFieldsSchema.superRefine(checkPlanRules);

export const planSchema = planFieldsSchema
  .extend(syncedRecordSchema.shape)
  .superRefine(checkPlanRules);
export type Plan = z.infer<typeof planSchema>;
