export * from './habit';
