import {
  addDays,
  countDaysBetween,
  createDeterministicId,
  type SyncedRecord,
} from '@hangboard/core';

/** Returns the fields that every record has, for a record last changed on `date`. */
export function createRecordFields(id: string, date: string): SyncedRecord {
  return { id, updatedAt: createTimestamp(date), deleted: false };
}

export function createSampleId(...keyParts: (string | number)[]): string {
  return createDeterministicId('sample', ...keyParts.map(String));
}

export function createTimestamp(date: string): string {
  return `${date}T12:00:00.000Z`;
}

/** Returns a repeatable value from 0 to 1 that looks random across consecutive seeds. */
export function calculateNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Returns the `dayCount` dates before `today`, the oldest first. */
export function listPastDates(today: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(today, dayIndex - dayCount));
}

export function calculateBodyWeightKg(date: string, today: string): number {
  const ageDays = countDaysBetween(date, today);
  return Math.round((70 + 1.2 * Math.sin(ageDays / 45)) * 10) / 10;
}

/** Returns the climber's strength on `date` as a fraction of today's: fast gains, then a plateau. */
export function calculateStrengthFraction(date: string, today: string): number {
  const ageDays = countDaysBetween(date, today);
  const recentGain = 0.08 * (1 - Math.exp(-ageDays / 30));
  const longTermGain = 0.22 * (ageDays / 3_650);
  const seasonalLoss = 0.02 * (1 - Math.cos((ageDays / 182) * 2 * Math.PI));
  return 1 - recentGain - longTermGain - seasonalLoss;
}
