import { createDeterministicId, type SyncedRecord } from '../common';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
  );
}

/** Hashes the JSON of `value`, whatever the order of its keys. */
export function hashContent(value: object): string {
  return createDeterministicId('content', JSON.stringify(value, sortKeys));
}

/**
 * Names one state of a record. Versions sort as strings in last-write-wins order: by `updatedAt`,
 * then the tombstone, then the content hash, so arrival order has no effect.
 */
export function calculateRecordVersion(record: SyncedRecord): string {
  const updatedAt = new Date(record.updatedAt).toISOString();
  return [updatedAt, record.deleted ? 1 : 0, hashContent(record)].join('_');
}
