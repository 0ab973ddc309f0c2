export * from './check-in-month';
export * from './habit';
export * from './habit-days';
export * from './habit-list';
export * from './habit-schedule';
export * from './streak';
