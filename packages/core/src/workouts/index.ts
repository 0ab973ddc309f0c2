export * from './load-limits';
export * from './manual-workout';
export * from './total-load';
export * from './workout';
export * from './workout-results';
