import { z } from 'zod';

import { entitlementStatusSchema } from './entitlement';
import { storeNameSchema } from './products';

const MAX_PROOF_COUNT = 10;
const TOKEN_MAX_LENGTH = 16_000;

const purchaseProofSchema = z.object({
  store: storeNameSchema,
  /** Selects the store API to call. The tier always comes from the store's response. */
  productId: z.string().min(1).max(200),
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  token: z
    .string()
    .max(TOKEN_MAX_LENGTH)
    .regex(/^\w[\w.:=+/-]*$/),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** The body of `POST /entitlement`. */
export const entitlementRequestSchema = z.object({
  proofs: z.array(purchaseProofSchema).max(MAX_PROOF_COUNT),
});

/** Only a `recorded` transaction may be finished in the store. `message` is for the user. */
const proofResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('recorded') }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('refused'), message: z.string() }),
]);
export type ProofResult = z.infer<typeof proofResultSchema>;

export const entitlementResponseSchema = entitlementStatusSchema.extend({
  /** One for each proof, in the order of the request. */
  results: z.array(proofResultSchema),
  /** The app takes no payment through a store that the server cannot verify. */
  configuredStores: z.array(storeNameSchema),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
