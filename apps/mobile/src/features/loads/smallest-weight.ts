import {
  convertToKg,
  DEFAULT_SMALLEST_WEIGHTS,
  type WeightUnit,
  weightUnitSchema,
} from '@hangboard/core';
import { z } from 'zod';

import type { DatabaseReader, Transaction } from '../../database/database';
import { useLocalValue } from '../../database/database-hooks';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { useSettings } from '../settings/settings';

/** Plates differ between the units, so each unit has its own value, in that unit. */
export const SMALLEST_WEIGHTS: LocalValue<Partial<Record<WeightUnit, number>>> = {
  key: 'smallestWeights',
  schema: z.partialRecord(weightUnitSchema, z.number().positive()),
};

export async function readSmallestWeightKg(
  reader: DatabaseReader,
  unit: WeightUnit,
): Promise<number> {
  const weights = await readLocalValue(reader, SMALLEST_WEIGHTS);
  return convertToKg(weights?.[unit] ?? DEFAULT_SMALLEST_WEIGHTS[unit], unit);
}

export async function saveSmallestWeight(
  transaction: Transaction,
  { unit, weight }: { unit: WeightUnit; weight: number },
): Promise<void> {
  const weights = await readLocalValue(transaction, SMALLEST_WEIGHTS);
  await writeLocalValue(transaction, SMALLEST_WEIGHTS, { ...weights, [unit]: weight });
}

/** Returns the smallest weight in the user's unit, which is the step of a load stepper. */
export function useSmallestWeight(): number {
  const { weightUnit } = useSettings();
  const { data: weights } = useLocalValue(SMALLEST_WEIGHTS);
  return weights?.[weightUnit] ?? DEFAULT_SMALLEST_WEIGHTS[weightUnit];
}

export function useSmallestWeightKg(): number {
  return convertToKg(useSmallestWeight(), useSettings().weightUnit);
}
