export * from './board';
export * from './board-name';
export * from './grips';
