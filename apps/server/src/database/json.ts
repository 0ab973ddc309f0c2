const MAX_DEPTH = 32;
// With the `u` flag, a surrogate matches only when it is unpaired.
const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** Returns the reason why PostgreSQL cannot store `value` as text or jsonb, if there is one. */
export function findStorageProblem(value: unknown, depth = 0): string | undefined {
  if (typeof value === 'string') {
    const isStorable = !value.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(value);
    return isStorable ? undefined : 'Text must not contain NUL or an unpaired surrogate';
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return undefined;
  if (depth >= MAX_DEPTH) return `JSON can be nested at most ${MAX_DEPTH} levels deep`;

  for (const [key, child] of Object.entries(value)) {
    const problem = findStorageProblem(key) ?? findStorageProblem(child, depth + 1);
    if (problem) return problem;
  }
  return undefined;
}

export function measureJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}
