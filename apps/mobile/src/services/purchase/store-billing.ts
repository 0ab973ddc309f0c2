import { findProductTier, type PaidTier, PRODUCT_IDS, type StoreName } from '@hangboard/core';
import {
  fetchProducts,
  initConnection,
  type Product,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestPurchaseProps,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Offer } from './purchase-service';

export const DEVICE_STORE: StoreName = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

/** Android can drop the connection, so every operation starts here. */
export async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error(`Cannot connect to store ${DEVICE_STORE}`);
}

async function fetchStoreProducts(skus: string[]): Promise<(Product | ProductSubscription)[]> {
  await connectToStore();
  return (await fetchProducts({ skus, type: 'all' })) ?? [];
}

export async function fetchOffers(): Promise<Offer[]> {
  const products = await fetchStoreProducts(Object.values(PRODUCT_IDS));
  return products.flatMap((product) => {
    const tier = findProductTier(product.id);
    const { displayPrice, price = null, currency } = product;
    return tier ? [{ tier, displayPrice, price, currency }] : [];
  });
}

/** `ownedPurchases` tells Google Play which subscription a new one replaces. */
export async function createPurchaseRequest(
  tier: PaidTier,
  ownedPurchases: Purchase[],
): Promise<RequestPurchaseProps> {
  const sku = PRODUCT_IDS[tier];
  const [product] = await fetchStoreProducts([sku]);
  if (!product) throw new Error(`Store ${DEVICE_STORE} does not offer product ${sku}`);
  if (tier === 'lifetime') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }

  const offers = product.type === 'subs' ? product.subscriptionOffers : undefined;
  const offerToken = offers?.[0]?.offerTokenAndroid;
  const replaced = ownedPurchases.find(
    ({ productId }) => productId !== sku && productId !== PRODUCT_IDS.lifetime,
  );
  return {
    type: 'subs',
    request: {
      apple: { sku },
      google: {
        skus: [sku],
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        purchaseToken: replaced?.purchaseToken,
        subscriptionProductReplacementParams: replaced && {
          oldProductId: replaced.productId,
          replacementMode: 'with-time-proration',
        },
      },
    },
  };
}

/**
 * Shows the payment sheet and returns its transaction. The library reports a failure by event, by
 * rejection or by both, and reports no event for a transaction that it has delivered before.
 */
export async function takePayment(
  tier: PaidTier,
  request: RequestPurchaseProps,
): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const acceptPurchase = (purchase: Purchase | null): void => {
        if (purchase?.productId === PRODUCT_IDS[tier]) resolve(purchase);
      };
      subscriptions.push(purchaseUpdatedListener(acceptPurchase), purchaseErrorListener(reject));
      requestPurchase(request).then((result) => {
        // After an App Store downgrade, the transaction is that of the plan which still runs.
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
