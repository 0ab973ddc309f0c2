import { produce } from 'immer';

import type { IdGenerator } from '../common';
import { type Exercise, MAX_EXERCISES_PER_SESSION, type PlanDraft, type Session } from '../plans';
import { moveItem, type MoveOffset } from './move-item';
import { getSessionIndex, updateSession } from './session-edits';

interface ExerciseKey {
  sessionId: string;
  exerciseId: string;
}

/** Applies `recipe` to one session's exercises. Every other session keeps its identity. */
function editExercises(
  plan: PlanDraft,
  sessionId: string,
  recipe: (exercises: Exercise[]) => void,
): PlanDraft {
  const sessionIndex = getSessionIndex(plan, sessionId);
  return produce(plan, ({ sessions }) => {
    const exercises = sessions[sessionIndex]?.exercises ?? [];
    recipe(exercises);
    if (exercises.length > MAX_EXERCISES_PER_SESSION) {
      throw new RangeError(`Session ${sessionId} exceeds ${MAX_EXERCISES_PER_SESSION} exercises`);
    }
  });
}

/** Replaces the exercise that has the id of `exercise`, or appends it. */
export function putExercise(plan: PlanDraft, sessionId: string, exercise: Exercise): PlanDraft {
  return editExercises(plan, sessionId, (exercises) => {
    const index = exercises.findIndex(({ id }) => id === exercise.id);
    exercises[index === -1 ? exercises.length : index] = exercise;
  });
}

export function removeExercise(plan: PlanDraft, { sessionId, exerciseId }: ExerciseKey): PlanDraft {
  return editExercises(plan, sessionId, (exercises) => {
    const index = exercises.findIndex(({ id }) => id === exerciseId);
    if (index !== -1) exercises.splice(index, 1);
  });
}

/** Inserts the copy directly after the original. */
export function duplicateExercise(
  plan: PlanDraft,
  { sessionId, exerciseId }: ExerciseKey,
  createId: IdGenerator,
): PlanDraft {
  return editExercises(plan, sessionId, (exercises) => {
    const index = exercises.findIndex(({ id }) => id === exerciseId);
    const exercise = exercises[index];
    if (exercise) exercises.splice(index + 1, 0, { ...exercise, id: createId() });
  });
}

export function moveExercise(
  plan: PlanDraft,
  { sessionId, exerciseId }: ExerciseKey,
  offset: MoveOffset,
): PlanDraft {
  return editExercises(plan, sessionId, (exercises) => {
    const index = exercises.findIndex(({ id }) => id === exerciseId);
    moveItem(exercises, index, offset);
  });
}

/** Appends copies of the exercises of `source`. A session without work also takes its title. */
export function appendExercises(
  plan: PlanDraft,
  { sessionId, source }: { sessionId: string; source: Pick<Session, 'title' | 'exercises'> },
  createId: IdGenerator,
): PlanDraft {
  const session = plan.sessions[getSessionIndex(plan, sessionId)];
  const hasWork = session?.exercises.some(({ isWarmUp }) => !isWarmUp);
  const titledPlan = hasWork ? plan : updateSession(plan, sessionId, { title: source.title });
  return editExercises(titledPlan, sessionId, (exercises) => {
    exercises.push(...source.exercises.map((exercise) => ({ ...exercise, id: createId() })));
  });
}
