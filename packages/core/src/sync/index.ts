export * from './api-error';
export * from './record-version';
export * from './resolve-upload';
export * from './sync-contract';
