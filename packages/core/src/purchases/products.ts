import { z } from 'zod';

export const paidTierSchema = z.enum(['weekly', 'yearly', 'lifetime']);
export type PaidTier = z.infer<typeof paidTierSchema>;

export const storeNameSchema = z.enum(['appStore', 'googlePlay']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const STORE_LABELS: Record<StoreName, string> = {
  appStore: 'the App Store',
  googlePlay: 'Google Play',
};

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.hangboard.planner';

/** The same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  weekly: `${APPLICATION_ID}.weekly`,
  yearly: `${APPLICATION_ID}.yearly`,
  lifetime: `${APPLICATION_ID}.lifetime`,
};

export function findProductTier(productId: string | null | undefined): PaidTier | undefined {
  return paidTierSchema.options.find((tier) => PRODUCT_IDS[tier] === productId);
}
