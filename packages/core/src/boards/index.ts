export * from './board';
export * from './board-name';
export * from './grips';
export * from './board-search';
export * from './grip-editing';
