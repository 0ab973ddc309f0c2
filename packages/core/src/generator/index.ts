export * from './drafts';
export type { ExerciseAdjustment } from './fit-exercise';
export * from './generate-plan';
export * from './generate-sessions';
export { hasTwoHandedGrip } from './grip-options';
export type { GripSource, GripSubstitution } from './grip-substitution';
export * from './map-plan-to-board';
