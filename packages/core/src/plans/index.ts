export * from './exercise';
export * from './plan';
