import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@hangboard/core';
import { describe, expect, it } from 'vitest';

import { fetchEntitlement, postProofs } from '../../test/entitlement-requests';
import { createMockAppStore } from '../../test/mock-app-store';
import { createTestServer } from '../../test/test-server';

const REFUSED = {
  active: false,
  results: [
    { status: 'refused', message: "We couldn't confirm this purchase with the App Store." },
  ],
};

async function setUpStore() {
  const store = await createMockAppStore();
  const server = await createTestServer({ storeVerifiers: { appStore: store.verifier } });
  const client = server.createClient();
  const postNotification = (body) =>
    client.request({ method: 'POST', url: '/store-notifications/app-store', body });
  return { store, server, client, postNotification };
}

/** The user's later requests carry no proof, so only a notification changes their result. */
async function setUpCustomer(tier) {
  const context = await setUpStore();
  const user = await context.server.signIn();
  const purchase = context.store.addPurchase(tier);
  await postProofs(user, await context.store.createProof(purchase));
  const sendNotification = async (type) =>
    context.postNotification(await context.store.createNotification(type, purchase));
  return { ...context, user, purchase, sendNotification };
}

describe('an App Store proof', () => {
  it('grants a subscription until its expiry date', async () => {
    const { store, client } = await setUpStore();
    const proof = await store.createProof(store.addPurchase('weekly'));

    expect(await fetchEntitlement(client, proof)).toMatchObject({
      tier: 'weekly',
      active: true,
      expiresAt: '2027-01-11T09:00:00.000Z',
      renewingStore: 'appStore',
      results: [{ status: 'recorded' }],
    });
  });

  it('grants a lifetime purchase without an expiry date', async () => {
    const { store, client } = await setUpStore();
    const proof = await store.createProof(store.addPurchase('lifetime'));

    expect(await fetchEntitlement(client, proof)).toMatchObject({
      tier: 'lifetime',
      active: true,
      expiresAt: null,
    });
  });

  it('is accepted from the sandbox, which App Review uses', async () => {
    const { store, client } = await setUpStore();
    const purchase = store.addPurchase('yearly', { environment: Environment.SANDBOX });

    expect((await fetchEntitlement(client, await store.createProof(purchase))).active).toBe(true);
  });

  it('is refused when another certificate authority signed it', async () => {
    const { store, client } = await setUpStore();
    const otherStore = await createMockAppStore();
    const proof = await otherStore.createProof(store.addPurchase('lifetime'));

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it('is refused when its payload does not match its signature', async () => {
    const { store, client } = await setUpStore();
    const weekly = await store.createProof(store.addPurchase('weekly'));
    const lifetime = await store.createProof(store.addPurchase('lifetime'));
    const [header, , signature] = weekly.token.split('.');
    const token = [header, lifetime.token.split('.')[1], signature].join('.');

    expect(await fetchEntitlement(client, { ...lifetime, token })).toMatchObject(REFUSED);
  });

  it('is refused when it is not a JWS', async () => {
    const { client } = await setUpStore();
    const proof = { store: 'appStore', productId: PRODUCT_IDS.lifetime, token: 'text' } as const;

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'app.hangboard.planner.tip' }],
    ['the Xcode environment', { environment: Environment.XCODE }],
  ])('is refused when it belongs to %s', async (_description, overrides) => {
    const { store, client } = await setUpStore();
    const proof = await store.createProof(store.addPurchase('lifetime', overrides));

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it("grants the store's product, not the one that the client names", async () => {
    const { store, client } = await setUpStore();
    const proof = await store.createProof(store.addPurchase('weekly'));

    const entitlement = await fetchEntitlement(client, {
      ...proof,
      productId: PRODUCT_IDS.lifetime,
    });

    expect(entitlement.tier).toBe('weekly');
  });

  it('grants nothing for an expired subscription', async () => {
    const { store, client } = await setUpStore();
    const purchase = store.addPurchase('weekly', { expiresDate: Date.parse('2027-01-01') });
    purchase.status = Status.EXPIRED;

    expect((await fetchEntitlement(client, await store.createProof(purchase))).active).toBe(false);
  });

  it.each(['yearly', 'lifetime'] as const)(
    'grants nothing when replayed after the refund of a %s purchase',
    async (tier) => {
      const { store, client } = await setUpStore();
      const purchase = store.addPurchase(tier);
      const proof = await store.createProof(purchase);
      await postProofs(client, proof);

      purchase.transaction.revocationDate = Date.parse('2027-01-04');
      purchase.status = Status.REVOKED;

      expect((await fetchEntitlement(client, proof)).active).toBe(false);
    },
  );

  it('gives a 503 during a store outage', async () => {
    const { store, client } = await setUpStore();
    const proof = await store.createProof(store.addPurchase('yearly'));
    store.isAvailable = false;

    const response = await postProofs(client, proof);

    expect([response.statusCode, response.json().code]).toEqual([503, 'storeUnavailable']);
  });
});

describe('an App Store notification', () => {
  it('extends a renewed subscription', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('weekly');
    purchase.transaction.expiresDate = Date.parse('2027-01-18T09:00:00.000Z');

    await sendNotification('DID_RENEW');

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-01-18T09:00:00.000Z');
  });

  it('keeps access until the grace period ends', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('weekly');
    purchase.status = Status.BILLING_GRACE_PERIOD;
    purchase.transaction.expiresDate = Date.parse('2027-01-03');
    purchase.renewal.gracePeriodExpiresDate = Date.parse('2027-01-09T09:00:00.000Z');

    await sendNotification('DID_FAIL_TO_RENEW');

    expect(await fetchEntitlement(user)).toMatchObject({
      active: true,
      isInGracePeriod: true,
      expiresAt: '2027-01-09T09:00:00.000Z',
    });
  });

  it('records that renewal was turned off', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('weekly');
    purchase.renewal.autoRenewStatus = AutoRenewStatus.OFF;

    await sendNotification('DID_CHANGE_RENEWAL_STATUS');

    expect(await fetchEntitlement(user)).not.toHaveProperty('renewingStore');
  });

  it('ends an expired subscription', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('weekly');
    purchase.status = Status.EXPIRED;

    await sendNotification('EXPIRED');

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('ends a refunded purchase', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('lifetime');
    purchase.transaction.revocationDate = Date.parse('2027-01-04');

    await sendNotification('REFUND');

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('restores a purchase whose refund was reversed', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('lifetime');
    purchase.transaction.revocationDate = Date.parse('2027-01-04');
    await sendNotification('REFUND');
    purchase.transaction.revocationDate = undefined;

    await sendNotification('REFUND_REVERSED');

    expect((await fetchEntitlement(user)).active).toBe(true);
  });

  it('applies a plan change', async () => {
    const { user, purchase, sendNotification } = await setUpCustomer('weekly');
    purchase.transaction.productId = PRODUCT_IDS.yearly;

    await sendNotification('DID_CHANGE_RENEWAL_PREF');

    expect((await fetchEntitlement(user)).tier).toBe('yearly');
  });

  it('does not undo a refund when an older one arrives after it, twice', async () => {
    const { store, user, purchase, postNotification, sendNotification } =
      await setUpCustomer('weekly');
    const renewalNotification = await store.createNotification('DID_RENEW', purchase);
    purchase.status = Status.REVOKED;
    await sendNotification('REFUND');

    await postNotification(renewalNotification);
    await postNotification(renewalNotification);

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('is acknowledged when it concerns no purchase', async () => {
    const { store, postNotification } = await setUpStore();

    expect((await postNotification(await store.createNotification('TEST'))).statusCode).toBe(204);
  });

  it('gives a 401 when another certificate authority signed it', async () => {
    const { purchase, postNotification } = await setUpCustomer('weekly');
    const otherStore = await createMockAppStore();

    const response = await postNotification(
      await otherStore.createNotification('REFUND', purchase),
    );

    expect(response.statusCode).toBe(401);
  });

  it('gives a 503 during a store outage, so that the store sends it again', async () => {
    const { store, sendNotification } = await setUpCustomer('weekly');
    store.isAvailable = false;

    expect((await sendNotification('DID_RENEW')).statusCode).toBe(503);
  });
});
