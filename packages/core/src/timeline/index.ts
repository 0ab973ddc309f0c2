export * from './build-timeline';
export * from './reps';
