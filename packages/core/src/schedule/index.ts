export * from './plan-schedule';
