import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { fetchEntitlement, postProofs } from '../../test/entitlement-requests';
import { buildSubscription, startMockGooglePlay } from '../../test/mock-google-play';
import { createTestServer } from '../../test/test-server';
import { accounts } from '../accounts/account-tables';
import { savePurchase } from './purchase-repository';

const DAY_MS = 86_400_000;
const OUTAGE = { status: 503, body: {} };

async function setUpSubscriber() {
  const store = await startMockGooglePlay();
  const server = await createTestServer({ storeVerifiers: { googlePlay: store.verifier } });
  const user = await server.signIn();
  const proof = store.addSubscription();
  await postProofs(user, proof);
  return { store, server, user, proof };
}

describe('a purchase and an account', () => {
  it('follows the account to another phone', async () => {
    const { server, user } = await setUpSubscriber();
    const otherPhone = await server.signIn(user.email);

    expect((await fetchEntitlement(otherPhone)).tier).toBe('weekly');
  });

  it('grants nothing to a signed-out phone without a proof', async () => {
    const { server } = await setUpSubscriber();

    expect(await fetchEntitlement(server.createClient())).toMatchObject({
      tier: 'none',
      active: false,
      expiresAt: null,
    });
  });

  it('grants nothing to another account', async () => {
    const { server } = await setUpSubscriber();

    expect((await fetchEntitlement(await server.signIn())).active).toBe(false);
  });

  it('belongs to the account that presented its proof last', async () => {
    const { server, user, proof } = await setUpSubscriber();
    const secondUser = await server.signIn();

    await postProofs(secondUser, proof);

    expect((await fetchEntitlement(secondUser)).active).toBe(true);
    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('stays with the account when a signed-out phone presents its proof', async () => {
    const { server, user, proof } = await setUpSubscriber();

    await postProofs(server.createClient(), proof);

    expect((await fetchEntitlement(user)).active).toBe(true);
  });

  it('survives the deletion of the account', async () => {
    const { server, user, proof } = await setUpSubscriber();

    await server.database.delete(accounts).where(eq(accounts.id, user.accountId));

    expect((await fetchEntitlement(server.createClient(), proof)).active).toBe(true);
  });
});

describe('a stored purchase', () => {
  it('picks up a renewal whose notification was lost', async () => {
    const { store, server, user, proof } = await setUpSubscriber();
    server.clock.advance(6.9 * DAY_MS);
    await postProofs(user, proof);
    store.subscriptions.set(proof.token, buildSubscription({ expiryTime: '2027-01-18T09:00:00Z' }));
    server.clock.advance(0.2 * DAY_MS);

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-01-18T09:00:00.000Z');
  });

  it('picks up a refund whose notification was lost, after 24 h', async () => {
    const { store, server, user, proof } = await setUpSubscriber();
    store.subscriptions.set(proof.token, buildSubscription({ state: 'EXPIRED' }));
    server.clock.advance(DAY_MS + 1);

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('ends when the store no longer knows it', async () => {
    const { store, server, user, proof } = await setUpSubscriber();
    store.subscriptions.delete(proof.token);
    server.clock.advance(2 * DAY_MS);

    expect((await fetchEntitlement(user)).active).toBe(false);
  });

  it('applies until its expiry time during a store outage', async () => {
    const { store, server, user } = await setUpSubscriber();
    store.failure = OUTAGE;
    server.clock.advance(2 * DAY_MS);

    expect((await fetchEntitlement(user)).active).toBe(true);
  });

  it('gives a 503 when an outage may be hiding its renewal', async () => {
    const { store, server, user } = await setUpSubscriber();
    store.failure = OUTAGE;
    server.clock.advance(8 * DAY_MS);

    expect((await postProofs(user)).statusCode).toBe(503);
  });

  it('ignores the result of an earlier lookup that finishes later', async () => {
    const { server, user, proof } = await setUpSubscriber();

    await savePurchase(server.database, {
      store: 'googlePlay',
      transactionId: proof.token,
      isSandbox: false,
      tier: 'weekly',
      state: 'pending',
      expiresAt: null,
      willRenew: true,
      verifiedAt: new Date(server.clock.now().getTime() - 1),
    });

    expect((await fetchEntitlement(user)).active).toBe(true);
  });
});

describe('a store that is not configured', () => {
  const proof = { store: 'appStore', productId: 'any', token: 'lifetime:1' } as const;

  it('refuses a proof with a message', async () => {
    const server = await createTestServer({ storeVerifiers: {} });

    expect(await fetchEntitlement(server.createClient(), proof)).toMatchObject({
      active: false,
      results: [
        { status: 'refused', message: "Purchases through the App Store aren't set up yet." },
      ],
    });
  });

  it('is missing from configuredStores', async () => {
    const { user } = await setUpSubscriber();

    expect((await fetchEntitlement(user)).configuredStores).toEqual(['googlePlay']);
  });

  it('refuses notifications', async () => {
    const { user } = await setUpSubscriber();
    const request = { method: 'POST', url: '/store-notifications/app-store', body: {} } as const;

    expect((await user.request(request)).statusCode).toBe(401);
  });
});

describe('POST /entitlement', () => {
  const proof = { store: 'appStore', productId: 'any', token: 'unknown' } as const;

  it('refuses more than 10 proofs', async () => {
    const client = (await createTestServer()).createClient();

    expect((await postProofs(client, ...Array(11).fill(proof))).statusCode).toBe(400);
  });

  it('counts the proofs of one IPv6 network together', async () => {
    const client = (await createTestServer()).createClient();
    const postFrom = (remoteAddress, proofs) =>
      client.request({ method: 'POST', url: '/entitlement', remoteAddress, body: { proofs } });
    for (let host = 1; host <= 6; host++)
      await postFrom(`2001:db8::${host}`, Array(10).fill(proof));

    expect((await postFrom('2001:db8::7', [proof])).statusCode).toBe(429);
  });

  it('refuses more than 60 proofs a minute from one IP address', async () => {
    const client = (await createTestServer()).createClient();
    await Promise.all(Array.from({ length: 60 }, () => postProofs(client, proof)));

    expect((await postProofs(client, proof)).statusCode).toBe(429);
  });
});
