import { z } from 'zod';

import { buildTimeline, getTimelineDurationMs, type Phase } from '../timeline';
import { workoutExerciseSchema, workoutSchema } from '../workouts';

const runnerExerciseSchema = workoutExerciseSchema.omit({ sets: true });
export type RunnerExercise = z.infer<typeof runnerExerciseSchema>;

/** Everything that is fixed when a workout starts. `id` becomes the id of its log. */
export const runnerSessionSchema = workoutSchema
  .pick({
    id: true,
    planId: true,
    sessionId: true,
    title: true,
    boardId: true,
    boardName: true,
    startedAt: true,
    date: true,
    isDeload: true,
  })
  .extend({
    exercises: z.array(runnerExerciseSchema).min(1),
    leadInSec: z.int().min(0),
    /** In a max-hang test, each set outside the warm-up is one attempt. */
    isMaxTest: z.boolean(),
  });
export type RunnerSession = z.infer<typeof runnerSessionSchema>;

/** A session with its timeline: the constant input of every runner function. */
export interface RunnerProgram {
  session: RunnerSession;
  timeline: readonly Phase[];
}

export type SetIndices = Pick<Phase, 'exerciseIndex' | 'setIndex'>;
export type RepIndices = Pick<Phase, 'exerciseIndex' | 'setIndex' | 'repIndex'>;

export function createRunnerProgram(session: RunnerSession): RunnerProgram {
  const exercises = session.exercises.map(({ exercise }) => exercise);
  const timeline = buildTimeline(exercises, session.leadInSec);
  const lastHang = timeline.at(-1);
  if (session.isMaxTest && lastHang) {
    // The climber reports an attempt's outcome in the rest after it, so the last one needs a rest.
    timeline.push({
      ...lastHang,
      type: 'setRest',
      startMs: getTimelineDurationMs(timeline),
      durationMs: getRunnerExercise(session, lastHang).exercise.setRestSec * 1000,
    });
  }
  return { session, timeline };
}

export function getRunnerExercise(
  session: RunnerSession,
  { exerciseIndex }: Pick<Phase, 'exerciseIndex'>,
): RunnerExercise {
  const runnerExercise = session.exercises[exerciseIndex];
  if (!runnerExercise) {
    throw new RangeError(
      `exerciseIndex must be below ${session.exercises.length}, received ${exerciseIndex}`,
    );
  }
  return runnerExercise;
}

export function isMaxTestAttempt(
  session: RunnerSession,
  indices: Pick<Phase, 'exerciseIndex'>,
): boolean {
  return session.isMaxTest && !getRunnerExercise(session, indices).exercise.isWarmUp;
}

/** Returns the timeline index of the hang with the given indices, or -1. */
export function findHangIndex(timeline: readonly Phase[], indices: RepIndices): number {
  return timeline.findIndex(
    (phase) =>
      phase.type === 'hang' &&
      phase.exerciseIndex === indices.exerciseIndex &&
      phase.setIndex === indices.setIndex &&
      phase.repIndex === indices.repIndex,
  );
}
