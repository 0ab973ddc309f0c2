import { z } from 'zod';

import type { LocalValue } from '../../database/local-values';

const lastWorkoutSchema = z.object({
  entryId: z.string(),
  /** Mapping ignores the choices whose grips are not on the current board. */
  choices: z.record(z.string(), z.string()),
});

/** The ready-made workout that was started last, with the grips that the user chose for it. */
export const LAST_LIBRARY_WORKOUT: LocalValue<z.infer<typeof lastWorkoutSchema>> = {
  key: 'lastLibraryWorkout',
  schema: lastWorkoutSchema,
};
