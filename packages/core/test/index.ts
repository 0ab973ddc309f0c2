export * from './builders';
export * from './habit-builders';
export * from './progress-builders';
export * from './runner-builders';
export * from './widget-builders';
