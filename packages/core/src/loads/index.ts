export * from './apply-load';
export * from './load-increments';
export * from './max-tests';
export * from './measurements';
export * from './resolve-load';
export * from './suggest-load';
