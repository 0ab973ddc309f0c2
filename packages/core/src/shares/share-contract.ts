import { z } from 'zod';

import { dateTimeSchema } from '../common';
import { SHARE_CODE_PATTERN } from './share-code';

export const MAX_SHARES_PER_ACCOUNT = 500;

export const shareSchema = z.object({
  code: z.string().regex(SHARE_CODE_PATTERN),
  url: z.string(),
  planName: z.string(),
  createdAt: dateTimeSchema,
});
export type Share = z.infer<typeof shareSchema>;

/** Newest first. */
export const shareListSchema = z.object({ shares: z.array(shareSchema) });

/** `snapshot` can have a newer format than the client knows: see `parseShareSnapshot`. */
export const shareContentSchema = z.object({ code: z.string(), snapshot: z.unknown() });
