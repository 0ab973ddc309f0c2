import type { Exercise } from '../plans';

interface TotalLoadInput {
  exercise: Pick<Exercise, 'movement' | 'isFeetDown'>;
  addedKg: number;
  bodyWeightKg: number | null;
}

/** Returns the load on the fingers, or null for a feet-down hang or an unknown `bodyWeightKg`. */
export function calculateTotalLoadKg({
  exercise,
  addedKg,
  bodyWeightKg,
}: TotalLoadInput): number | null {
  if (exercise.movement === 'lift') return addedKg;
  if (exercise.isFeetDown || bodyWeightKg === null) return null;
  return bodyWeightKg + addedKg;
}
