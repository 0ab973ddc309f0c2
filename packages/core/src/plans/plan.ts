import { z } from 'zod';

import {
  createIntegerSchema,
  dateTimeSchema,
  idSchema,
  nameSchema,
  type RecordInput,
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

export const sessionSchema = z.object({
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

export const planSchema = syncedRecordSchema.extend({
  name: nameSchema,
  boardId: idSchema,
  weeks: createIntegerSchema(PLAN_LIMITS.weeks, 'weeks'),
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
export type Plan = z.infer<typeof planSchema>;
export type PlanDraft = RecordInput<Plan>;
