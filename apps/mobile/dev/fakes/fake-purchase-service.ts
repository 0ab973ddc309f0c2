import { type EntitlementStatus, entitlementStatusSchema, NO_ENTITLEMENT } from '@hangboard/core';

import type { Clock } from '../../src/services/clock';
import { OfflineError } from '../../src/services/http/http-client';
import type { KeyValueStorage } from '../../src/services/key-value-storage';
import type {
  Offer,
  PurchaseOutcome,
  PurchaseService,
} from '../../src/services/purchase/purchase-service';
import type { FakeNetworkService } from './fake-network-service';

type Tier = EntitlementStatus['tier'];

const STORAGE_KEY = 'fakeEntitlement';
const DAY_MS = 86_400_000;
const PERIOD_DAYS = { weekly: 7, yearly: 365 };
const OFFERS: Offer[] = [
  { tier: 'weekly', displayPrice: '€1.99', price: 1.99, currency: 'EUR' },
  { tier: 'yearly', displayPrice: '€19.99', price: 19.99, currency: 'EUR' },
  { tier: 'lifetime', displayPrice: '€49.99', price: 49.99, currency: 'EUR' },
];

export interface FakePurchaseService extends PurchaseService {
  /** Changes the entitlement as a store event would, so a running app picks it up. */
  setTier: (tier: Tier) => Promise<void>;
  setEntitlement: (entitlement: EntitlementStatus) => Promise<void>;
  /** When set, `buy` returns it and changes nothing. */
  buyOutcome?: PurchaseOutcome;
  /** When set, `restore` finds a purchase of this tier. */
  restorableTier?: Tier;
  manageSubscriptionCount: number;
}

interface Dependencies {
  storage: KeyValueStorage;
  network: FakeNetworkService;
  clock: Clock;
}

export function createFakePurchaseService({
  storage,
  network,
  clock,
}: Dependencies): FakePurchaseService {
  const listeners = new Set<() => void>();

  function assertOnline(): void {
    if (!network.isOnline()) throw new OfflineError('The fake network is offline');
  }

  function createEntitlement(tier: Tier): EntitlementStatus {
    if (tier === 'none') return NO_ENTITLEMENT;
    if (tier === 'lifetime') return { tier, active: true, expiresAt: null };
    const expiresAt = new Date(clock.getNowMs() + PERIOD_DAYS[tier] * DAY_MS).toISOString();
    return { tier, active: true, expiresAt, renewingStore: 'appStore' };
  }

  function storeEntitlement(entitlement: EntitlementStatus): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
  }

  const service: FakePurchaseService = {
    manageSubscriptionCount: 0,
    setTier: (tier) => service.setEntitlement(createEntitlement(tier)),

    async setEntitlement(entitlement) {
      await storeEntitlement(entitlement);
      listeners.forEach((listener) => listener());
    },

    async getOffers() {
      assertOnline();
      return OFFERS;
    },

    async getPurchases() {
      assertOnline();
      const json = await storage.getItem(STORAGE_KEY);
      return json === null ? NO_ENTITLEMENT : entitlementStatusSchema.parse(JSON.parse(json));
    },

    async buy(tier) {
      if (!network.isOnline()) return { type: 'unavailable' };
      if (service.buyOutcome) return service.buyOutcome;
      // As in the stores, buying lifetime cancels no subscription.
      const { renewingStore } = await service.getPurchases();
      const entitlement = { renewingStore, ...createEntitlement(tier) };
      await storeEntitlement(entitlement);
      return { type: 'purchased', entitlement };
    },

    async restore() {
      assertOnline();
      if (service.restorableTier) await storeEntitlement(createEntitlement(service.restorableTier));
      return service.getPurchases();
    },

    async manageSubscription() {
      service.manageSubscriptionCount += 1;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return service;
}
