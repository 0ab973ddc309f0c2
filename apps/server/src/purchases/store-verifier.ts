import type { PurchaseProof, StoreName, StorePurchase } from '@hangboard/core';

/** Leaves the app, whose timeout is 10 s, enough time to receive the response. */
export const STORE_TIMEOUT_MS = 6_000;

/** What a store's API needs to look up a purchase. */
export interface PurchaseReference {
  /** The original transaction id (App Store) or the purchase token (Google Play). */
  transactionId: string;
  isSubscription: boolean;
  /** True for an App Store test purchase, which only the sandbox API knows. */
  isSandbox: boolean;
}

export interface VerifiedPurchase extends Omit<StorePurchase, 'store'> {
  /** The Google Play token that this purchase replaced in a plan change. */
  replacedTransactionId?: string;
}

export interface StoreNotification {
  authorization: string | undefined;
  body: unknown;
}

export interface PurchaseChange {
  reference: PurchaseReference;
  /** The store cancelled the purchase permanently, whatever its API reports later. */
  isVoided: boolean;
}

/**
 * A proof or notification only identifies a purchase. Its state always comes from
 * `fetchPurchase`, so replayed, duplicated and reordered messages give the current result.
 * Every method throws `StoreUnavailableError` when the store gives no usable response.
 */
export interface StoreVerifier {
  /** Returns undefined for a forged proof, or one of another app. */
  readProof(proof: PurchaseProof): Promise<PurchaseReference | undefined>;
  /**
   * Returns undefined for an authentic notification that concerns no purchase.
   * @throws InvalidNotificationError when the store did not send `notification`.
   */
  readNotification(notification: StoreNotification): Promise<PurchaseChange | undefined>;
  /** Returns undefined when the store has no such purchase of one of this app's products. */
  fetchPurchase(reference: PurchaseReference): Promise<VerifiedPurchase | undefined>;
}

export class StoreUnavailableError extends Error {
  constructor(store: StoreName, reason: string) {
    super(`Request to store ${store} failed: ${reason}`);
  }
}

export class InvalidNotificationError extends Error {
  constructor(store: StoreName) {
    super(`Notification for store ${store} failed authentication`);
  }
}
