import { z } from 'zod';

import { workoutSchema } from '../workouts';
import { runnerSessionSchema } from './runner-session';
import { runnerStateSchema } from './runner-state';

/** The stored form of the one workout that is neither saved nor discarded. */
export const runnerCheckpointSchema = z.object({
  session: runnerSessionSchema,
  state: runnerStateSchema,
  /** The wall-clock time of `state`. */
  savedAtMs: z.number(),
  /** The log with the climber's edits in Summary. Null until the first edit. */
  editedWorkout: workoutSchema.omit({ updatedAt: true, deleted: true }).nullable(),
});
export type RunnerCheckpoint = z.infer<typeof runnerCheckpointSchema>;
