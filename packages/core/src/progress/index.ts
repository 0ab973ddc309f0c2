export * from './axis-scale';
export * from './progress-range';
export * from './series-results';
export * from './strength-series';
