export * from './copy-week';
export * from './edit-history';
export * from './exercise-edits';
export * from './exercise-form';
export * from './plan-length';
export * from './session-edits';
