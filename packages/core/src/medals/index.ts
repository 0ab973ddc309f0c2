export * from './earned-medal';
export * from './evaluate-medals';
export * from './medal-definitions';
export * from './medal-metrics';
