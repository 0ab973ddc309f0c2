import { ADVANCED_PLANS } from './advanced-plans';
import { BEGINNER_PLANS } from './beginner-plans';
import { ENDURANCE_WORKOUTS } from './endurance-workouts';
import { INTERMEDIATE_PLANS } from './intermediate-plans';
import type { LibraryEntry, LibraryPlan, LibraryWorkout } from './library-entry';
import { STRENGTH_WORKOUTS } from './strength-workouts';
import { SUPPLEMENTARY_WORKOUTS } from './supplementary-workouts';
import { WARM_UP_WORKOUTS } from './warm-up-workouts';

export const LIBRARY_PLANS: readonly LibraryPlan[] = [
  ...BEGINNER_PLANS,
  ...INTERMEDIATE_PLANS,
  ...ADVANCED_PLANS,
];

export const LIBRARY_WORKOUTS: readonly LibraryWorkout[] = [
  ...WARM_UP_WORKOUTS,
  ...STRENGTH_WORKOUTS,
  ...ENDURANCE_WORKOUTS,
  ...SUPPLEMENTARY_WORKOUTS,
];

export function findLibraryEntry(id: string): LibraryEntry | undefined {
  return [...LIBRARY_PLANS, ...LIBRARY_WORKOUTS].find((entry) => entry.id === id);
}
