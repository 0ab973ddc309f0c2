export * from './expand-entry';
export * from './filter-library';
export * from './library-catalog';
export type { LibraryEntry, LibraryPlan, LibraryWorkout, WorkoutCategory } from './library-entry';
