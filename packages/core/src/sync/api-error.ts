import { z } from 'zod';

/** The body of every 4xx and 5xx reply of the API. */
export const apiErrorSchema = z.object({
  /** A stable name for the cause, such as `rateLimited`. */
  code: z.string(),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
