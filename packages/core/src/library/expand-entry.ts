import type { IdGenerator } from '../common';
import {
  assignPlanIds,
  type ExerciseDraft,
  type SessionDraft,
  UNASSIGNED_EXERCISE_FIELDS,
} from '../generator';
import { BASIC_WARM_UP, buildLiftWarmUp, buildRampedWarmUp } from '../generator/warm-ups';
import type { PlanDraft } from '../plans';
import type {
  LibraryEntry,
  LibraryPlan,
  LibrarySession,
  ProgressiveExercise,
  TrainingBlock,
} from './library-entry';

type SessionContent = Pick<LibrarySession, 'warmUp' | 'exercises'>;

function expandExercise(
  { byWeek = {}, ...exercise }: ProgressiveExercise,
  weekIndex: number,
): ExerciseDraft {
  const weeklyFields = Object.entries(byWeek).map(
    ([field, values]) => [field, values[weekIndex]] as const,
  );
  return { ...UNASSIGNED_EXERCISE_FIELDS, ...exercise, ...Object.fromEntries(weeklyFields) };
}

function buildWarmUp({ warmUp, exercises: [firstExercise] }: SessionContent): ExerciseDraft[] {
  if (warmUp === 'none' || !firstExercise) return [];
  if (warmUp === 'basic') return [...BASIC_WARM_UP];
  return warmUp === 'lift' ? buildLiftWarmUp(firstExercise) : buildRampedWarmUp(firstExercise);
}

/** Returns the warm-up and the exercises of a workout, or of a session in one week of its block. */
export function expandExercises(session: SessionContent, weekIndex = 0): ExerciseDraft[] {
  const exercises = session.exercises.map((exercise) => expandExercise(exercise, weekIndex));
  return [...buildWarmUp(session), ...exercises];
}

/** Returns the exercises of a workout, or of the first session of a plan. */
export function expandFirstSession(entry: LibraryEntry): ExerciseDraft[] {
  const session = entry.type === 'workout' ? entry : entry.blocks[0]?.sessions[0];
  return session ? expandExercises(session) : [];
}

function countWeeks(blocks: readonly TrainingBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.weekCount, 0);
}

export function measureLibraryPlan({ blocks }: LibraryPlan): {
  weeks: number;
  sessionsPerWeek: number;
} {
  const sessionsPerWeek = Math.max(...blocks.map((block) => block.sessions.length));
  return { weeks: countWeeks(blocks), sessionsPerWeek };
}

function expandSessions({ blocks, deloadWeeks }: LibraryPlan): SessionDraft[] {
  const weeks = blocks.flatMap((block) =>
    Array.from({ length: block.weekCount }, (_, weekIndex) => ({ block, weekIndex })),
  );
  return weeks.flatMap(({ block, weekIndex }, planWeekIndex) =>
    block.sessions.map((session) => ({
      week: planWeekIndex + 1,
      title: session.title,
      isDeload: deloadWeeks.includes(planWeekIndex + 1),
      exercises: expandExercises(session, weekIndex),
    })),
  );
}

interface PlanContext {
  boardId: string;
  createdAt: string;
  createId: IdGenerator;
}

/** Returns an editable copy of `entry` without grips; `mapPlanToBoard` assigns them. */
export function expandLibraryPlan(
  entry: LibraryPlan,
  { boardId, createdAt, createId }: PlanContext,
): PlanDraft {
  const { name, level, goal } = entry;
  const sessions = expandSessions(entry);
  return assignPlanIds(
    {
      ...measureLibraryPlan(entry),
      name,
      level,
      goal,
      boardId,
      source: 'library',
      sessions,
      createdAt,
    },
    createId,
  );
}
