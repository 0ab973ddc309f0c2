import type { EntitlementStatus, PaidTier, StoreName } from '@hangboard/core';

export interface Offer {
  tier: PaidTier;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number | null;
  currency: string;
}

export type PurchaseOutcome =
  | { type: 'purchased'; entitlement: EntitlementStatus }
  /** No payment was taken. The entitlement is inactive when, for example, the plan is on hold. */
  | { type: 'alreadyOwned'; entitlement: EntitlementStatus }
  | { type: 'cancelled' }
  /** The payment awaits approval or settlement. */
  | { type: 'pending' }
  /** The store took the payment, but the server was unreachable. A later check completes it. */
  | { type: 'unconfirmed' }
  | { type: 'refused'; message: string }
  /** No payment was taken, because the store or the server was unreachable. */
  | { type: 'unavailable' };

export interface PurchaseService {
  /** Returns the products that the store offers. Rejects when the store is unreachable. */
  getOffers: () => Promise<Offer[]>;
  /**
   * Returns the current entitlement, and completes any interrupted purchase. Rejects when the
   * store or the server is unreachable: an outage never reads as "no purchase".
   */
  getPurchases: () => Promise<EntitlementStatus>;
  buy: (tier: PaidTier) => Promise<PurchaseOutcome>;
  /** Like `getPurchases`, after syncing with the store account. Null when the user cancels that. */
  restore: () => Promise<EntitlementStatus | null>;
  /** Opens the subscription settings of `store`, by default the phone's own. */
  manageSubscription: (store?: StoreName) => Promise<void>;
  /** Reports each new transaction, such as a renewal. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
