export * from './calculate-schedule';
export * from './plan-schedule';
export * from './training-days';
