import { CAUTIONS } from './cautions';

/** The fields that the workouts of one level share. */
export const WORKOUT_DEFAULTS = {
  beginner: { type: 'workout', level: 'beginner', warmUp: 'basic', caution: CAUTIONS.beginner },
  intermediate: {
    type: 'workout',
    level: 'intermediate',
    warmUp: 'ramped',
    caution: CAUTIONS.intermediate,
  },
  advanced: { type: 'workout', level: 'advanced', warmUp: 'ramped', caution: CAUTIONS.advanced },
} as const;
