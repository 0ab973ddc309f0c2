import { z } from 'zod';

export const legalConfigSchema = z.object({});
