import { z } from 'zod';

export const purchaseConfigSchema = z.object({});
