import { type EntitlementStatus, NO_ENTITLEMENT } from './entitlement';
import type { PaidTier, StoreName } from './products';

/** `inactive` covers expiry, account hold, pause, refund and replacement by another plan. */
export type PurchaseState = 'active' | 'gracePeriod' | 'pending' | 'inactive';

/** A purchase as its store last reported it. */
export interface StorePurchase {
  store: StoreName;
  tier: PaidTier;
  state: PurchaseState;
  /** The end of the paid period or of the grace period; null for a lifetime purchase. */
  expiresAt: Date | null;
  willRenew: boolean;
}

export function isPurchaseActive(purchase: StorePurchase, nowMs: number): boolean {
  const isPaid = purchase.state === 'active' || purchase.state === 'gracePeriod';
  return isPaid && getAccessEndMs(purchase) > nowMs;
}

/** Returns the entitlement of the active purchase that lasts longest. */
export function resolveEntitlement(purchases: StorePurchase[], nowMs: number): EntitlementStatus {
  const activePurchases = purchases
    .filter((purchase) => isPurchaseActive(purchase, nowMs))
    .sort((first, second) => getAccessEndMs(second) - getAccessEndMs(first));
  const [longestPurchase] = activePurchases;
  if (!longestPurchase) return NO_ENTITLEMENT;

  return {
    tier: longestPurchase.tier,
    active: true,
    expiresAt: longestPurchase.expiresAt?.toISOString() ?? null,
    renewingStore: activePurchases.find((purchase) => purchase.willRenew)?.store,
    isInGracePeriod: longestPurchase.state === 'gracePeriod',
  };
}

function getAccessEndMs({ tier, expiresAt }: StorePurchase): number {
  return tier === 'lifetime' ? Number.MAX_SAFE_INTEGER : (expiresAt?.getTime() ?? 0);
}
