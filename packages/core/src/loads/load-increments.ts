import type { WeightUnit } from '../common';
import { LOAD_TOLERANCE_KG } from '../progress';

/** The smallest plates in common use, in each unit. */
export const SMALLEST_WEIGHT_OPTIONS: Record<WeightUnit, readonly number[]> = {
  kg: [0.25, 0.5, 1, 1.25, 2.5],
  lb: [0.5, 1, 1.25, 2.5, 5],
};
export const DEFAULT_SMALLEST_WEIGHTS: Record<WeightUnit, number> = { kg: 1.25, lb: 2.5 };

/** Rounds toward the lighter load, so assistance grows: -6 kg becomes -7.5 kg in steps of 2.5. */
export function roundDownToIncrement(weightKg: number, incrementKg: number): number {
  return Math.floor((weightKg + LOAD_TOLERANCE_KG) / incrementKg) * incrementKg;
}

export function isSameLoad(firstKg: number, secondKg: number): boolean {
  return Math.abs(firstKg - secondKg) < LOAD_TOLERANCE_KG;
}
