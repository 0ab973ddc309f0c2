import { findProductTier, NO_ENTITLEMENT, PRODUCT_IDS } from '@hangboard/core';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createHttpClient } from '../src/services/http/http-client';
import { createStorePurchaseService } from '../src/services/purchase/store-purchase-service';
import type { TestServices } from './create-test-services';

const PRODUCTS = [
  { id: PRODUCT_IDS.weekly, type: 'subs', displayPrice: '2,49 €', price: 2.49 },
  { id: PRODUCT_IDS.yearly, type: 'subs', displayPrice: '26,00 €', price: 26 },
  { id: PRODUCT_IDS.lifetime, type: 'in-app', displayPrice: '59,00 €', price: 59 },
].map((product) => ({
  ...product,
  currency: 'EUR',
  subscriptionOffers: [{ offerTokenAndroid: `offer-${findProductTier(product.id)}` }],
}));

export function buildPurchase(tier, overrides = {}) {
  return {
    productId: PRODUCT_IDS[tier],
    purchaseToken: `token-${tier}`,
    purchaseState: 'purchased',
    ...overrides,
  };
}

function createEmitter() {
  const listeners = new Set<(event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** Gives the automatic mock of expo-iap the library's behaviour. Needs `jest.mock('expo-iap')`. */
export function installMockStore() {
  const purchaseEvents = createEmitter();
  const errorEvents = createEmitter();
  const store = {
    ownedPurchases: [] as ReturnType<typeof buildPurchase>[],
    finishedTokens: [] as string[],
    /** When set, the payment sheet ends with this error. */
    paymentError: undefined as { code: string; message: string } | undefined,
    paymentState: 'purchased',
    /** Runs after the payment and before the app receives its event. */
    onPayment: (): unknown => undefined,
    deliverPurchase(purchase) {
      store.ownedPurchases = [purchase];
      purchaseEvents.emit(purchase);
    },
  };

  const implementations = {
    initConnection: async () => true,
    purchaseUpdatedListener: purchaseEvents.addListener,
    purchaseErrorListener: errorEvents.addListener,
    fetchProducts: async ({ skus }) => PRODUCTS.filter(({ id }) => skus.includes(id)),
    getAvailablePurchases: async () => store.ownedPurchases,
    restorePurchases: async () => undefined,
    finishTransaction: async ({ purchase }) => store.finishedTokens.push(purchase.purchaseToken),
    async requestPurchase({ request }) {
      if (store.paymentError) {
        errorEvents.emit(store.paymentError);
        throw store.paymentError;
      }
      const sku = Platform.OS === 'ios' ? request.apple.sku : request.google.skus[0];
      store.onPayment();
      store.deliverPurchase(
        buildPurchase(findProductTier(sku), { purchaseState: store.paymentState }),
      );
      return null;
    },
  };
  for (const [name, implementation] of Object.entries(implementations)) {
    iap[name].mockReset().mockImplementation(implementation);
  }
  return store;
}

/** The production service, talking to a stand-in server that records every proof. */
export function connectStoreService({ network, tokenStore }: TestServices) {
  const server = {
    requests: [] as { proofs; authorization }[],
    /** When set, replaces fields of the response. */
    responseOverrides: {},
    /** Returns an error status to fail the request with. */
    getErrorStatus: (_authorization): number | undefined => undefined,
  };

  async function fetchResponse(_url, { body, headers: { authorization } }) {
    if (!network.isOnline()) throw new TypeError('Network request failed');
    const { proofs } = JSON.parse(body);
    server.requests.push({ proofs, authorization });
    const status = server.getErrorStatus(authorization);
    if (status)
      return { ok: false, status, json: async () => ({ code: 'error', message: 'Error' }) };

    const tier = findProductTier(proofs[0]?.productId);
    const json = {
      ...(tier ? { tier, active: true, expiresAt: null } : NO_ENTITLEMENT),
      results: proofs.map(() => ({ status: 'recorded' })),
      configuredStores: ['appStore', 'googlePlay'],
      ...server.responseOverrides,
    };
    return { ok: true, status: 200, json: async () => json };
  }

  const http = createHttpClient('https://hangboard.example', fetchResponse as typeof fetch);
  return { server, service: createStorePurchaseService({ http, tokenStore }) };
}
