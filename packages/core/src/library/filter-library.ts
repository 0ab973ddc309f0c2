import type { Level } from '../plans';
import { calculateDurationSec } from '../timeline';
import { expandExercises, measureLibraryPlan } from './expand-entry';
import { LIBRARY_PLANS, LIBRARY_WORKOUTS } from './library-catalog';
import type { LibraryEntry } from './library-entry';

export type DurationClass = 'short' | 'medium' | 'long';

export interface LibraryFilter {
  type: LibraryEntry['type'];
  level?: Level;
  goal?: LibraryEntry['goal'];
  duration?: DurationClass;
}

/** The inclusive upper limits of the classes: weeks for a plan, minutes for a workout. */
export const DURATION_LIMITS = {
  plan: { short: 5, medium: 7 },
  workout: { short: 15, medium: 25 },
} as const;

function classifyDuration(entry: LibraryEntry): DurationClass {
  const length =
    entry.type === 'plan'
      ? measureLibraryPlan(entry).weeks
      : Math.round(calculateDurationSec(expandExercises(entry), 0) / 60);
  const limits = DURATION_LIMITS[entry.type];
  if (length <= limits.short) return 'short';
  return length <= limits.medium ? 'medium' : 'long';
}

/** Lists the entries that match every field of `filter` that is set. */
export function filterLibrary({ type, level, goal, duration }: LibraryFilter): LibraryEntry[] {
  const entries: readonly LibraryEntry[] = type === 'plan' ? LIBRARY_PLANS : LIBRARY_WORKOUTS;
  return entries.filter(
    (entry) =>
      (level === undefined || entry.level === level) &&
      (goal === undefined || entry.goal === goal) &&
      (duration === undefined || classifyDuration(entry) === duration),
  );
}
