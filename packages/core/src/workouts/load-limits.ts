import type { z } from 'zod';

import { createDecimalSchema, type NumberRange } from '../common';
import { type Exercise, EXERCISE_LIMITS } from '../plans';

type LoadedExercise = Pick<Exercise, 'movement'>;

/** A lift has no assistance, so its load starts at 0. */
export function getAddedKgRange({ movement }: LoadedExercise): NumberRange {
  return movement === 'lift' ? { ...EXERCISE_LIMITS.addedKg, min: 0 } : EXERCISE_LIMITS.addedKg;
}

export function createLoadSchema(exercise: LoadedExercise): z.ZodNumber {
  return createDecimalSchema(getAddedKgRange(exercise), 'kg');
}

export function clampAddedKg(exercise: LoadedExercise, addedKg: number): number {
  const { min, max } = getAddedKgRange(exercise);
  return Math.min(max, Math.max(min, addedKg));
}
