import {
  APPLICATION_ID,
  type EntitlementResponse,
  entitlementResponseSchema,
  type EntitlementStatus,
  entitlementStatusSchema,
  findProductTier,
  type PaidTier,
  type ProofResult,
  STORE_LABELS,
  type StoreName,
} from '@hangboard/core';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { openURL } from 'expo-linking';
import { z } from 'zod';

import { type HttpClient, HttpError } from '../http/http-client';
import type { TokenStore } from '../token-store/token-store';
import type { PurchaseOutcome, PurchaseService } from './purchase-service';
import {
  connectToStore,
  createPurchaseRequest,
  DEVICE_STORE,
  fetchOffers,
  takePayment,
} from './store-billing';

interface Dependencies {
  http: HttpClient;
  tokenStore: TokenStore;
}

interface Check {
  entitlement: EntitlementStatus;
  configuredStores: StoreName[];
  purchases: Purchase[];
  /** In the order of `purchases`. */
  results: ProofResult[];
}

const SUBSCRIPTION_SETTINGS_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: `https://play.google.com/store/account/subscriptions?package=${APPLICATION_ID}`,
};

const OUTCOME_TYPES_BY_ERROR_CODE: Partial<
  Record<string, 'cancelled' | 'pending' | 'unavailable'>
> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.NetworkError]: 'unavailable',
  [ErrorCode.NotPrepared]: 'unavailable',
  [ErrorCode.ServiceDisconnected]: 'unavailable',
  [ErrorCode.ServiceTimeout]: 'unavailable',
};

const storeErrorSchema = z.object({ code: z.string(), message: z.string() });

export function createStorePurchaseService({ http, tokenStore }: Dependencies): PurchaseService {
  /** The store's list of purchases lags behind its events, and omits expired transactions. */
  const unfinishedByProductId = new Map<string, Purchase>();

  async function postProofs(purchases: Purchase[]): Promise<EntitlementResponse> {
    const proofs = purchases.map(({ productId, purchaseToken }) => ({
      store: DEVICE_STORE,
      productId,
      token: purchaseToken,
    }));
    const sendRequest = (token: string | null): Promise<EntitlementResponse> =>
      http.sendRequest({
        method: 'POST',
        path: '/entitlement',
        json: { proofs },
        token,
        responseSchema: entitlementResponseSchema,
      });
    try {
      return await sendRequest(await tokenStore.readToken());
    } catch (error) {
      // A purchase needs no account, so a revoked session must not block it.
      if (error instanceof HttpError && error.status === 401) return sendRequest(null);
      throw error;
    }
  }

  /** A transaction that fails to finish stays in the store's list, so the next check retries. */
  async function finishPurchase(purchase: Purchase): Promise<void> {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (!isAcknowledged) await finishTransaction({ purchase, isConsumable: false });
    unfinishedByProductId.delete(purchase.productId);
  }

  async function checkPurchases(): Promise<Check> {
    const [storeList] = await Promise.allSettled([
      connectToStore().then(() => getAvailablePurchases()),
    ]);
    const listedPurchases = storeList.status === 'fulfilled' ? storeList.value : [];
    const purchases = [
      ...unfinishedByProductId.values(),
      ...listedPurchases.filter(({ productId }) => !unfinishedByProductId.has(productId)),
    ].filter(({ productId, purchaseToken }) => findProductTier(productId) && purchaseToken);

    const response = await postProofs(purchases);
    const { results, configuredStores } = response;
    await Promise.allSettled(
      purchases.filter((_, index) => results[index]?.status === 'recorded').map(finishPurchase),
    );

    // Without the store's list, only a positive answer is conclusive.
    if (storeList.status === 'rejected' && !response.active) throw storeList.reason;
    const entitlement = entitlementStatusSchema.parse(response);
    return { entitlement, configuredStores, purchases, results };
  }

  async function confirmPayment(purchase: Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState !== 'purchased') return { type: 'pending' };
    unfinishedByProductId.set(purchase.productId, purchase);
    const check = await checkPurchases().catch(() => undefined);
    if (!check) return { type: 'unconfirmed' };

    const { entitlement, purchases, results } = check;
    const result =
      results[purchases.findIndex(({ productId }) => productId === purchase.productId)];
    if (result?.status === 'refused') return { type: 'refused', message: result.message };
    if (result?.status === 'pending') return { type: 'pending' };
    if (entitlement.active) return { type: 'purchased', entitlement };
    return { type: 'refused', message: 'That purchase has expired or was refunded. Try again.' };
  }

  async function buyProduct(tier: PaidTier): Promise<PurchaseOutcome> {
    // Checking first avoids a payment that the server could not record, and a second payment.
    const { entitlement, configuredStores, purchases } = await checkPurchases();
    if (isCoveredBy(entitlement, tier)) return { type: 'alreadyOwned', entitlement };
    if (!configuredStores.includes(DEVICE_STORE)) return { type: 'unavailable' };

    // A store replaces only its own subscription, so the user would pay for both.
    const { renewingStore } = entitlement;
    if (tier !== 'lifetime' && renewingStore && renewingStore !== DEVICE_STORE) {
      const message = `Your subscription renews through ${STORE_LABELS[renewingStore]}. Change or cancel it there first, so you don't pay twice.`;
      return { type: 'refused', message };
    }

    const request = await createPurchaseRequest(tier, purchases);
    try {
      return await confirmPayment(await takePayment(tier, request));
    } catch (error) {
      const { code, message } = storeErrorSchema.parse(error);
      if (code === (ErrorCode.AlreadyOwned as string)) {
        return { type: 'alreadyOwned', entitlement: (await checkPurchases()).entitlement };
      }
      const type = OUTCOME_TYPES_BY_ERROR_CODE[code];
      return type ? { type } : { type: 'refused', message };
    }
  }

  return {
    getOffers: fetchOffers,
    getPurchases: async () => (await checkPurchases()).entitlement,
    buy: (tier) => buyProduct(tier).catch(() => ({ type: 'unavailable' })),

    async restore() {
      try {
        await connectToStore();
        await restorePurchases();
      } catch (error) {
        if (storeErrorSchema.safeParse(error).data?.code === ErrorCode.UserCancelled) return null;
        // The phone's own list or the account can still hold the purchase.
        const { entitlement } = await checkPurchases();
        if (entitlement.active) return entitlement;
        throw error;
      }
      return (await checkPurchases()).entitlement;
    },

    async manageSubscription(store = DEVICE_STORE) {
      if (store === 'appStore' && store === DEVICE_STORE) await deepLinkToSubscriptions();
      else await openURL(SUBSCRIPTION_SETTINGS_URLS[store]);
    },

    subscribe(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (purchase.purchaseState !== 'purchased') return;
        unfinishedByProductId.set(purchase.productId, purchase);
        listener();
      });
      return () => subscription.remove();
    },
  };
}

function isCoveredBy(entitlement: EntitlementStatus, tier: PaidTier): boolean {
  return entitlement.active && (entitlement.tier === tier || entitlement.tier === 'lifetime');
}
