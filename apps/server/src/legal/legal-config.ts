import { z } from 'zod';

/** Who runs this server, as the terms and the privacy notice state it. */
export const legalConfigSchema = z.object({
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
});
