export * from './ids';
export * from './local-date';
export * from './parse-decimal';
export * from './schemas';
export * from './weight';
