export * from './total-load';
export * from './workout';
