import { generateKeyPairSync } from 'node:crypto';

import { PRODUCT_IDS } from '@hangboard/core';
import { describe, expect, it } from 'vitest';

import { fetchEntitlement, postProofs } from '../../test/entitlement-requests';
import { buildSubscription, startMockGooglePlay } from '../../test/mock-google-play';
import { createTestServer } from '../../test/test-server';

const REFUSED = {
  active: false,
  results: [{ status: 'refused', message: "We couldn't confirm this purchase with Google Play." }],
};

async function setUpStore() {
  const store = await startMockGooglePlay();
  const server = await createTestServer({ storeVerifiers: { googlePlay: store.verifier } });
  const client = server.createClient();
  const sendPush = async (notification, options?) =>
    client.request(await store.createPush(notification, options));
  const sendSubscriptionPush = (purchaseToken) =>
    sendPush({ subscriptionNotification: { purchaseToken } });
  return { store, server, client, sendPush, sendSubscriptionPush };
}

/** The user's later requests carry no proof, so only a notification changes their result. */
async function setUpSubscriber() {
  const context = await setUpStore();
  const user = await context.server.signIn();
  const proof = context.store.addSubscription();
  await postProofs(user, proof);
  const changeSubscription = (options) => {
    context.store.subscriptions.set(proof.token, buildSubscription(options));
    return context.sendSubscriptionPush(proof.token);
  };
  return { ...context, user, proof, changeSubscription };
}

describe('a Google Play proof', () => {
  it('grants a subscription until its expiry time', async () => {
    const { store, client } = await setUpStore();

    expect(await fetchEntitlement(client, store.addSubscription())).toMatchObject({
      tier: 'weekly',
      active: true,
      expiresAt: '2027-01-11T09:00:00.000Z',
      renewingStore: 'googlePlay',
      results: [{ status: 'recorded' }],
    });
  });

  it('grants a lifetime purchase', async () => {
    const { store, client } = await setUpStore();

    expect((await fetchEntitlement(client, store.addLifetimePurchase())).tier).toBe('lifetime');
  });

  it.each([
    ['CANCELED', true],
    ['IN_GRACE_PERIOD', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('in state %s before its expiry time gives active: %s', async (state, expected) => {
    const { store, client } = await setUpStore();
    const proof = store.addSubscription(buildSubscription({ state }));

    expect((await fetchEntitlement(client, proof)).active).toBe(expected);
  });

  it('grants nothing for a cancelled subscription past its expiry time', async () => {
    const { store, client } = await setUpStore();
    const subscription = buildSubscription({
      state: 'CANCELED',
      expiryTime: '2027-01-03T00:00:00Z',
    });

    expect((await fetchEntitlement(client, store.addSubscription(subscription))).active).toBe(
      false,
    );
  });

  it('grants nothing while the payment is pending', async () => {
    const { store, client } = await setUpStore();
    const proof = store.addLifetimePurchase({ purchaseState: 2 });

    expect(await fetchEntitlement(client, proof)).toMatchObject({
      active: false,
      results: [{ status: 'pending' }],
    });
  });

  it('is refused when the store does not know its token for this app', async () => {
    const { store, client } = await setUpStore();
    const proof = { ...store.addLifetimePurchase(), token: 'token-of-another-app' };

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it('is refused when it belongs to another subscription product', async () => {
    const { store, client } = await setUpStore();
    const proof = store.addSubscription(buildSubscription({ productId: 'magazine' }));

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it('is refused when it belongs to another one-time product', async () => {
    const { store, client } = await setUpStore();
    const proof = store.addLifetimePurchase({ productId: 'tip' });

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it('is refused when it names a subscription token as a lifetime purchase', async () => {
    const { store, client } = await setUpStore();
    const proof = { ...store.addSubscription(), productId: PRODUCT_IDS.lifetime };

    expect(await fetchEntitlement(client, proof)).toMatchObject(REFUSED);
  });

  it('grants nothing when replayed after its refund', async () => {
    const { store, client } = await setUpStore();
    const proof = store.addLifetimePurchase();
    await postProofs(client, proof);
    store.products.set(proof.token, { purchaseState: 1 });

    expect((await fetchEntitlement(client, proof)).active).toBe(false);
  });

  it.each([
    ['an outage', { status: 500, body: { error: { code: 500 } } }],
    ['a missing permission', { status: 403, body: { error: { code: 403 } } }],
    ['rejected credentials', { status: 400, body: { error: 'invalid_grant' } }],
  ])('gives a 503 for %s', async (_description, failure) => {
    const { store, client } = await setUpStore();
    store.failure = failure;

    expect((await postProofs(client, store.addSubscription())).statusCode).toBe(503);
  });
});

describe('a Google Play notification', () => {
  it('extends a renewed subscription', async () => {
    const { user, changeSubscription } = await setUpSubscriber();

    await changeSubscription({ expiryTime: '2027-01-18T09:00:00Z' });

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-01-18T09:00:00.000Z');
  });

  it('keeps access in the grace period', async () => {
    const { user, changeSubscription } = await setUpSubscriber();

    await changeSubscription({ state: 'IN_GRACE_PERIOD' });

    expect(await fetchEntitlement(user)).toMatchObject({ active: true, isInGracePeriod: true });
  });

  it('ends an expired subscription', async () => {
    const { user, changeSubscription } = await setUpSubscriber();

    await changeSubscription({ state: 'EXPIRED' });

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('voids a lifetime purchase, even before its proof arrives', async () => {
    const { store, client, sendPush } = await setUpStore();
    const proof = store.addLifetimePurchase();

    await sendPush({ voidedPurchaseNotification: { purchaseToken: proof.token, productType: 2 } });

    expect((await fetchEntitlement(client, proof)).active).toBe(false);
  });

  it('does not undo a refund when the purchase notification arrives after it', async () => {
    const { store, client, sendPush } = await setUpStore();
    const proof = store.addLifetimePurchase();
    const refund = { voidedPurchaseNotification: { purchaseToken: proof.token, productType: 2 } };
    await sendPush(refund);
    await sendPush(refund);

    await sendPush({ oneTimeProductNotification: { purchaseToken: proof.token } });

    expect((await fetchEntitlement(client, proof)).active).toBe(false);
  });

  it("moves the account's subscription to the new plan", async () => {
    const { store, user, proof, sendSubscriptionPush } = await setUpSubscriber();
    const yearly = buildSubscription({ productId: PRODUCT_IDS.yearly });
    const { token } = store.addSubscription({ ...yearly, linkedPurchaseToken: proof.token });

    await sendSubscriptionPush(token);

    expect((await fetchEntitlement(user)).tier).toBe('yearly');
  });

  it('invalidates the token that a plan change replaced', async () => {
    const { store, client, proof, sendSubscriptionPush } = await setUpSubscriber();
    const { token } = store.addSubscription({
      ...buildSubscription(),
      linkedPurchaseToken: proof.token,
    });

    await sendSubscriptionPush(token);

    expect((await fetchEntitlement(client, proof)).active).toBe(false);
  });

  it('keeps the old plan while a plan change is unpaid', async () => {
    const { store, client, proof, sendSubscriptionPush } = await setUpSubscriber();
    const pending = buildSubscription({ state: 'PENDING', productId: PRODUCT_IDS.yearly });
    const { token } = store.addSubscription({ ...pending, linkedPurchaseToken: proof.token });

    await sendSubscriptionPush(token);

    expect((await fetchEntitlement(client, proof)).tier).toBe('weekly');
  });

  it('is acknowledged when it concerns no purchase', async () => {
    const { sendPush } = await setUpStore();

    expect((await sendPush({ testNotification: { version: '1.0' } })).statusCode).toBe(204);
  });

  it.each([
    ['another audience', { claims: { aud: 'https://other.example' } }],
    ['another service account', { claims: { email: 'push@other.example' } }],
    ['another key', { signingKey: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey }],
  ])('gives a 401 for a token with %s', async (_description, options) => {
    const { sendPush } = await setUpStore();

    expect((await sendPush({ testNotification: {} }, options)).statusCode).toBe(401);
  });

  it('gives a 401 without a token', async () => {
    const { store, client } = await setUpStore();
    const push = await store.createPush({ testNotification: {} });

    expect((await client.request({ ...push, headers: {} })).statusCode).toBe(401);
  });
});
