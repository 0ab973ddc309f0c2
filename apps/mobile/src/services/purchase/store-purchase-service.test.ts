import { NO_ENTITLEMENT, PRODUCT_IDS } from '@hangboard/core';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createTestServices } from '../../../test/create-test-services';
import { buildPurchase, connectStoreService, installMockStore } from '../../../test/mock-store';

jest.mock('expo-iap');

async function setUpPhone() {
  const services = await createTestServices();
  return { ...services, store: installMockStore(), ...connectStoreService(services) };
}

function getPurchaseRequest() {
  return jest.mocked(iap.requestPurchase).mock.calls[0][0];
}

describe('getOffers', () => {
  it("returns the store's localized prices", async () => {
    const { service } = await setUpPhone();

    const offers = await service.getOffers();

    expect(offers.map(({ tier, displayPrice }) => [tier, displayPrice])).toEqual([
      ['weekly', '2,49 €'],
      ['yearly', '26,00 €'],
      ['lifetime', '59,00 €'],
    ]);
  });
});

describe('getPurchases', () => {
  it("sends the store's proofs to the server", async () => {
    const { service, server, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('yearly')];

    await service.getPurchases();

    const expectedStore = Platform.select({ ios: 'appStore', android: 'googlePlay' });
    expect(server.requests[0].proofs).toEqual([
      { store: expectedStore, productId: PRODUCT_IDS.yearly, token: 'token-yearly' },
    ]);
  });

  it("returns the server's entitlement, whatever the store lists", async () => {
    const { service, server, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('lifetime')];
    server.responseOverrides = NO_ENTITLEMENT;

    expect(await service.getPurchases()).toEqual({ tier: 'none', active: false, expiresAt: null });
  });

  it('finishes a transaction that a termination interrupted', async () => {
    const { service, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('yearly')];

    await service.getPurchases();

    expect(store.finishedTokens).toEqual(['token-yearly']);
  });

  it('does not finish a transaction whose payment is pending', async () => {
    const { service, server, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('yearly', { purchaseState: 'pending' })];
    server.responseOverrides = { ...NO_ENTITLEMENT, results: [{ status: 'pending' }] };

    await service.getPurchases();

    expect(store.finishedTokens).toEqual([]);
  });

  it("sends a signed-in user's token", async () => {
    const { service, server, tokenStore } = await setUpPhone();
    await tokenStore.writeToken('session');

    await service.getPurchases();

    expect(server.requests[0].authorization).toBe('Bearer session');
  });

  it('checks signed out when the session was revoked', async () => {
    const { service, server, store, tokenStore } = await setUpPhone();
    await tokenStore.writeToken('revoked');
    store.ownedPurchases = [buildPurchase('yearly')];
    server.getErrorStatus = (authorization) => (authorization ? 401 : undefined);

    expect((await service.getPurchases()).active).toBe(true);
  });

  it('rejects when the server reports a store outage', async () => {
    const { service, server } = await setUpPhone();
    server.getErrorStatus = () => 503;

    await expect(service.getPurchases()).rejects.toMatchObject({ status: 503 });
  });

  it("rejects instead of reporting no purchase when the phone's store fails", async () => {
    const { service } = await setUpPhone();
    jest.mocked(iap.initConnection).mockResolvedValue(false);

    await expect(service.getPurchases()).rejects.toThrow('Cannot connect to store');
  });

  it("returns the account's entitlement when the phone's store fails", async () => {
    const { service, server } = await setUpPhone();
    jest.mocked(iap.initConnection).mockResolvedValue(false);
    server.responseOverrides = { tier: 'lifetime', active: true };

    expect((await service.getPurchases()).tier).toBe('lifetime');
  });
});

describe('buy', () => {
  it.each(['weekly', 'yearly', 'lifetime'] as const)('buys %s while signed out', async (tier) => {
    const { service } = await setUpPhone();

    expect(await service.buy(tier)).toMatchObject({ type: 'purchased', entitlement: { tier } });
  });

  it('finishes the transaction as a non-consumable', async () => {
    const { service } = await setUpPhone();

    await service.buy('lifetime');

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: buildPurchase('lifetime'),
      isConsumable: false,
    });
  });

  it("sends the new transaction although the store's list lags", async () => {
    const { service } = await setUpPhone();
    jest.mocked(iap.getAvailablePurchases).mockResolvedValue([]);

    expect((await service.buy('yearly')).type).toBe('purchased');
  });

  it('passes the offer token of a Google Play subscription', async () => {
    const { service } = await setUpPhone();

    await service.buy('yearly');

    expect(getPurchaseRequest().request.google.subscriptionOffers).toEqual([
      { sku: PRODUCT_IDS.yearly, offerToken: 'offer-yearly' },
    ]);
  });

  it('replaces the current Google Play subscription in a plan change', async () => {
    const { service, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('weekly')];

    await service.buy('yearly');

    expect(getPurchaseRequest().request.google).toMatchObject({
      purchaseToken: 'token-weekly',
      subscriptionProductReplacementParams: { oldProductId: PRODUCT_IDS.weekly },
    });
  });

  it('leaves the transaction unfinished when the server becomes unreachable', async () => {
    const { service, store, network } = await setUpPhone();
    store.onPayment = () => network.setOnline(false);

    expect(await service.buy('yearly')).toEqual({ type: 'unconfirmed' });
    expect(store.finishedTokens).toEqual([]);
  });

  it("returns the server's message for a refused proof, and does not finish it", async () => {
    const { service, server, store } = await setUpPhone();
    const refusal = { status: 'refused', message: 'Not confirmed.' };
    server.responseOverrides = { ...NO_ENTITLEMENT, results: [refusal] };

    expect(await service.buy('yearly')).toEqual({ type: 'refused', message: 'Not confirmed.' });
    expect(store.finishedTokens).toEqual([]);
  });

  it('takes no payment while the server is unreachable', async () => {
    const { service, network } = await setUpPhone();
    network.setOnline(false);

    expect(await service.buy('yearly')).toEqual({ type: 'unavailable' });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('takes no payment through a store that the server cannot verify', async () => {
    const { service, server } = await setUpPhone();
    server.responseOverrides = { configuredStores: [] };

    expect(await service.buy('yearly')).toEqual({ type: 'unavailable' });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('takes no payment from the owner of a lifetime purchase', async () => {
    const { service, store } = await setUpPhone();
    store.ownedPurchases = [buildPurchase('lifetime')];

    expect((await service.buy('yearly')).type).toBe('alreadyOwned');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('takes no payment for a subscription while one renews in the other store', async () => {
    const { service, server } = await setUpPhone();
    const renewingStore = Platform.select({ ios: 'googlePlay', android: 'appStore' });
    server.responseOverrides = { tier: 'weekly', active: true, renewingStore };

    expect((await service.buy('yearly')).type).toBe('refused');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('reports a transaction in the state pending', async () => {
    const { service, store } = await setUpPhone();
    store.paymentState = 'pending';

    expect(await service.buy('yearly')).toEqual({ type: 'pending' });
  });

  it.each([
    ['user-cancelled', { type: 'cancelled' }],
    ['deferred-payment', { type: 'pending' }],
    ['already-owned', { type: 'alreadyOwned', entitlement: NO_ENTITLEMENT }],
    ['billing-unavailable', { type: 'unavailable' }],
    ['purchase-error', { type: 'refused', message: 'Card declined' }],
  ])('maps the store error %s', async (code, expected) => {
    const { service, store } = await setUpPhone();
    store.paymentError = { code, message: 'Card declined' };

    expect(await service.buy('yearly')).toEqual(expected);
  });
});

describe('restore', () => {
  it('returns a purchase that the store lists after its sync', async () => {
    const { service, store } = await setUpPhone();
    jest.mocked(iap.restorePurchases).mockImplementation(async () => {
      store.ownedPurchases = [buildPurchase('lifetime')];
    });

    expect((await service.restore())?.tier).toBe('lifetime');
  });

  it("returns null when the user cancels the store's sign-in", async () => {
    const { service } = await setUpPhone();
    jest.mocked(iap.restorePurchases).mockRejectedValue({ code: 'user-cancelled', message: '' });

    expect(await service.restore()).toBeNull();
  });

  it('rejects instead of reporting no purchase when the sync fails', async () => {
    const { service } = await setUpPhone();
    jest.mocked(iap.restorePurchases).mockRejectedValue({ code: 'sync-error', message: '' });

    await expect(service.restore()).rejects.toMatchObject({ code: 'sync-error' });
  });
});
