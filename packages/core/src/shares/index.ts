export * from './share-code';
export * from './share-contract';
export * from './share-snapshot';
