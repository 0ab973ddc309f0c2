/** Returns an `updatedAt` above `previousUpdatedAt`, even when the device clock is behind it. */
export function calculateNextUpdatedAt(nowMs: number, previousUpdatedAt?: string): string {
  const minimumMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}
