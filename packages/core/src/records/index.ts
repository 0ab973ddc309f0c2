export * from './collections';
export * from './updated-at';
