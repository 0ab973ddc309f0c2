import type { LibrarySession, ProgressiveExercise, TrainingBlock } from './library-entry';

export function createRepeatedBlock(
  weekCount: number,
  sessionsPerWeek: number,
  session: LibrarySession,
): TrainingBlock {
  return { weekCount, sessions: Array.from({ length: sessionsPerWeek }, () => session) };
}

export function createRampedSession(
  title: string,
  ...exercises: ProgressiveExercise[]
): LibrarySession {
  return { title, warmUp: 'ramped', exercises };
}

/** Creates a block of two sessions a week: `exercise` in a half crimp, then open-handed. */
export function createTwoPositionBlock(
  weekCount: number,
  title: string,
  exercise: ProgressiveExercise,
): TrainingBlock {
  return {
    weekCount,
    sessions: [
      createRampedSession(`${title}, half crimp`, { ...exercise, gripPosition: 'halfCrimp' }),
      createRampedSession(`${title}, open hand`, { ...exercise, gripPosition: 'openHand' }),
    ],
  };
}
