import { type WeightUnit, weightUnitSchema } from '@hangboard/core';
import { createContext, use } from 'react';
import { z } from 'zod';

import type { DatabaseReader, Transaction } from '../../database/database';
import { useDatabaseMutation } from '../../database/database-hooks';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import type { DeviceLocale } from '../../services/locale';

export const LEAD_IN_SEC_RANGE = { min: 0, max: 10 };

const settingsSchema = z.object({
  isVoiceEnabled: z.boolean(),
  voiceVolume: z.number().min(0).max(1),
  leadInSec: z.int().min(LEAD_IN_SEC_RANGE.min).max(LEAD_IN_SEC_RANGE.max),
  weightUnit: weightUnitSchema,
  theme: z.enum(['system', 'light', 'dark']),
  isOnboarded: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Holds only what the user changed, so the other settings follow the defaults and the locale. */
export const STORED_SETTINGS: LocalValue<Partial<Settings>> = {
  key: 'settings',
  schema: settingsSchema.partial(),
};

export function applyDefaultSettings(
  storedSettings: Partial<Settings> | null,
  defaultWeightUnit: WeightUnit,
): Settings {
  return {
    isVoiceEnabled: true,
    voiceVolume: 1,
    leadInSec: 10,
    weightUnit: defaultWeightUnit,
    theme: 'system',
    isOnboarded: false,
    ...storedSettings,
  };
}

export async function readSettings(
  reader: DatabaseReader,
  locale: DeviceLocale,
): Promise<Settings> {
  return applyDefaultSettings(await readLocalValue(reader, STORED_SETTINGS), locale.weightUnit);
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  STORED_SETTINGS.schema.parse(changes);
  const storedSettings = await readLocalValue(transaction, STORED_SETTINGS);
  await writeLocalValue(transaction, STORED_SETTINGS, { ...storedSettings, ...changes });
}

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsProvider');
  return settings;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useDatabaseMutation(updateSettings).mutate;
}
