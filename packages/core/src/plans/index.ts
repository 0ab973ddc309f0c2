export * from './copy-plan';
export * from './exercise';
export * from './plan';
export * from './plan-weeks';
