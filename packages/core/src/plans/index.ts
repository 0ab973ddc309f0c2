export * from './copy-plan';
export * from './exercise';
export * from './interval-profile';
export * from './plan';
export * from './plan-weeks';
