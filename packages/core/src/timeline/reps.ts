import type { Exercise, Hand } from '../plans';

/** Returns the hands of one rep. Alternation starts on the left and continues across sets. */
export function getRepHand(
  exercise: Pick<Exercise, 'handMode' | 'reps'>,
  setIndex: number,
  repIndex: number,
): Hand {
  const handMode = exercise.handMode ?? 'both';
  if (handMode !== 'alternating') return handMode;
  return (setIndex * exercise.reps + repIndex) % 2 === 0 ? 'left' : 'right';
}

/** In a counted movement, `hangSec` is the pace of one rep instead of a hold. */
export function isCountedMovement(exercise: Pick<Exercise, 'movement'>): boolean {
  return exercise.movement === 'pullUp' || exercise.movement === 'legRaise';
}
