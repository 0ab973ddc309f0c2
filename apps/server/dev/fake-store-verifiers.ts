import { paidTierSchema, type PaidTier } from '@hangboard/core';

import { InvalidNotificationError, type StoreVerifier } from '../src/purchases/store-verifier';
import type { StoreVerifiers } from '../src/purchases/store-verifiers';

const DAY_MS = 86_400_000;
const PERIOD_DAYS: Record<PaidTier, number | null> = { weekly: 7, yearly: 365, lifetime: null };

/** Accepts any token of the form `TIER:ID`, such as `yearly:1`, as an active purchase. */
export function createFakeStoreVerifiers(): StoreVerifiers {
  const createVerifier = (store: keyof StoreVerifiers): StoreVerifier => ({
    readProof: async ({ token }) => ({
      transactionId: token,
      isSubscription: !token.startsWith('lifetime:'),
      isSandbox: true,
    }),
    async readNotification() {
      throw new InvalidNotificationError(store);
    },
    async fetchPurchase({ transactionId }) {
      const tier = paidTierSchema.options.find((name) => transactionId.startsWith(`${name}:`));
      if (!tier) return undefined;
      const periodDays = PERIOD_DAYS[tier];
      const expiresAt = periodDays === null ? null : new Date(Date.now() + periodDays * DAY_MS);
      return { tier, state: 'active', expiresAt, willRenew: expiresAt !== null };
    },
  });
  return { appStore: createVerifier('appStore'), googlePlay: createVerifier('googlePlay') };
}
