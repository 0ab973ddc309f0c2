import type { Backup } from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { DEFAULT_BOARD_ID } from '../boards/board-queries';
import { SMALLEST_WEIGHTS } from '../loads/smallest-weight';
import { STORED_REMINDER } from '../reminders/reminder-repository';
import { STORED_SETTINGS } from '../settings/settings';

/** The local values that the user chose. Drafts, checkpoints and the account are not backed up. */
export const PREFERENCES: LocalValue<unknown>[] = [
  STORED_SETTINGS,
  DEFAULT_BOARD_ID,
  SMALLEST_WEIGHTS,
  STORED_REMINDER,
];

export async function readPreferences(reader: DatabaseReader): Promise<Backup['preferences']> {
  const preferences: Backup['preferences'] = {};
  for (const preference of PREFERENCES) {
    const value = await readLocalValue(reader, preference);
    if (value !== null) preferences[preference.key] = value;
  }
  return preferences;
}

/** Preferences have no timestamps, so a choice made on this phone wins. */
export async function restorePreferences(
  transaction: Transaction,
  preferences: Backup['preferences'],
): Promise<void> {
  for (const preference of PREFERENCES) {
    const backupValue = preferences[preference.key];
    if (!preference.schema.safeParse(backupValue).success) continue;
    const storedValue = await readLocalValue(transaction, preference);
    await writeLocalValue(transaction, preference, mergePreference(backupValue, storedValue));
  }
}

function mergePreference(backupValue: unknown, storedValue: unknown): unknown {
  const areObjects = typeof backupValue === 'object' && typeof storedValue === 'object';
  return areObjects ? { ...backupValue, ...storedValue } : (storedValue ?? backupValue);
}
