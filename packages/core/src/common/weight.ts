import { z } from 'zod';

import type { NumberRange } from './schemas';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

const KG_PER_LB = 0.45359237;

/** Converts `weight` in `unit` to the unrounded value that is stored. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

/** Converts a stored weight for display, rounded to two decimals. Never store the result. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  const weight = unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
  const roundedWeight = Math.round(weight * 100) / 100;
  return roundedWeight === 0 ? 0 : roundedWeight;
}

/** Converts `rangeKg` to whole numbers in `unit`, rounded inward so that both ends are valid. */
export function convertRangeFromKg(rangeKg: NumberRange, unit: WeightUnit): NumberRange {
  return {
    min: Math.ceil(convertFromKg(rangeKg.min, unit)),
    max: Math.floor(convertFromKg(rangeKg.max, unit)),
  };
}
