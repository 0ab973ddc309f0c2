import { z } from 'zod';

import { idSchema } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const EMAIL_MESSAGE = 'Enter your email address, like name@example.com';

/** Case and surrounding spaces do not matter. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\./, EMAIL_MESSAGE);

/** Spaces and hyphens between the digits do not matter. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });

/** `challenge` identifies one emailed code, and is needed to redeem it. */
export const codeChallengeSchema = z.object({ challenge: z.string().min(1).max(100) });

export const codeSubmissionSchema = codeChallengeSchema.extend({ code: signInCodeSchema });
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

export const accountSessionSchema = z.object({
  token: z.string(),
  account: z.object({ id: idSchema, email: z.string() }),
});
export type AccountSession = z.infer<typeof accountSessionSchema>;
