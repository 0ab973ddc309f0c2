import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { APPLICATION_ID, findProductTier, PRODUCT_IDS, type PurchaseState } from '@hangboard/core';
import { z } from 'zod';

import { type PushAuthentication, readPlayNotification } from './google-play-notification';
import {
  STORE_TIMEOUT_MS,
  StoreUnavailableError,
  type StoreVerifier,
  type VerifiedPurchase,
} from './store-verifier';

type PurchasesApi = androidpublisher_v3.Resource$Purchases;

interface GooglePlayOptions {
  purchasesApi: PurchasesApi;
  pushAuthentication: PushAuthentication;
}

// The app and Pub/Sub both retry a failed request.
const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false };

const PRODUCT_STATES = new Map<unknown, PurchaseState>([
  [0, 'active'],
  [2, 'pending'],
]);
const SUBSCRIPTION_STATES = new Map<unknown, PurchaseState>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  // Cancelling only stops the renewal: the paid period runs until `expiryTime`.
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'gracePeriod'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
]);

/**
 * The API's response to a token that is malformed or of another app (400), unknown (404) or
 * lapsed (410). Rejected credentials also give a 400, with a string in place of `error`.
 */
const unknownTokenErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.literal([400, 404, 410]) }) }) }),
});

export function createGooglePlayVerifier({
  purchasesApi,
  pushAuthentication,
}: GooglePlayOptions): StoreVerifier {
  return {
    // A purchase token is opaque: only the lookup verifies it.
    readProof: ({ productId, token }) =>
      Promise.resolve({
        transactionId: token,
        isSubscription: productId !== PRODUCT_IDS.lifetime,
        isSandbox: false,
      }),

    readNotification: (notification) => readPlayNotification(notification, pushAuthentication),

    async fetchPurchase({ transactionId, isSubscription }) {
      const fetchFromApi = isSubscription ? fetchSubscription : fetchOneTimePurchase;
      try {
        return await fetchFromApi(purchasesApi, transactionId);
      } catch (error) {
        if (unknownTokenErrorSchema.safeParse(error).success) return undefined;
        // The error object holds the request's credentials, so only its message is kept.
        throw new StoreUnavailableError('googlePlay', String(error));
      }
    },
  };
}

async function fetchOneTimePurchase(
  purchasesApi: PurchasesApi,
  token: string,
): Promise<VerifiedPurchase | undefined> {
  const { data: product } = await purchasesApi.products.get(
    { packageName: APPLICATION_ID, productId: PRODUCT_IDS.lifetime, token },
    REQUEST_OPTIONS,
  );
  // The response may omit `productId`.
  if (product.productId && product.productId !== PRODUCT_IDS.lifetime) return undefined;

  const state = PRODUCT_STATES.get(product.purchaseState) ?? 'inactive';
  return { tier: 'lifetime', state, expiresAt: null, willRenew: false };
}

async function fetchSubscription(
  purchasesApi: PurchasesApi,
  token: string,
): Promise<VerifiedPurchase | undefined> {
  const { data: subscription } = await purchasesApi.subscriptionsv2.get(
    { packageName: APPLICATION_ID, token },
    REQUEST_OPTIONS,
  );
  // A deferred plan change lists both plans; the current one has the latest `expiryTime`.
  const lineItems = subscription.lineItems ?? [];
  const [currentItem] = lineItems.toSorted((first, second) =>
    (second.expiryTime ?? '').localeCompare(first.expiryTime ?? ''),
  );
  const tier = findProductTier(currentItem?.productId);
  if (!currentItem || !tier || tier === 'lifetime') return undefined;

  // Until a plan change is paid, the subscription has no `startTime` and the old plan applies.
  const replacedToken = subscription.startTime ? subscription.linkedPurchaseToken : undefined;
  return {
    tier,
    state: SUBSCRIPTION_STATES.get(subscription.subscriptionState) ?? 'inactive',
    expiresAt: currentItem.expiryTime ? new Date(currentItem.expiryTime) : null,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    replacedTransactionId: replacedToken ?? undefined,
  };
}
