import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';

import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { APPLICATION_ID, PRODUCT_IDS, type PurchaseProof } from '@hangboard/core';
import Fastify, { type FastifyReply, type InjectOptions } from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { type JWTPayload, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

import { createGooglePlayVerifier } from '../src/purchases/google-play-verifier';
import type { StoreVerifier } from '../src/purchases/store-verifier';
import { NOTIFICATION_PATHS } from '../src/purchases/store-verifiers';

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type Product = androidpublisher_v3.Schema$ProductPurchase;

const API_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const PUSH_AUDIENCE = `https://hangboard.example${NOTIFICATION_PATHS.googlePlay}`;
const PUSH_EMAIL = 'push@hangboard.example';
const GOOGLE_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface PushOptions {
  claims?: JWTPayload;
  signingKey?: KeyObject;
}

interface MockGooglePlay {
  verifier: StoreVerifier;
  /** When set, the purchase routes reply with it. */
  failure?: { status: number; body: object };
  /** The store's current records by purchase token. A test changes them to simulate an event. */
  subscriptions: Map<string, Subscription>;
  products: Map<string, Product>;
  addSubscription(subscription?: Subscription): PurchaseProof;
  addLifetimePurchase(overrides?: Product): PurchaseProof;
  createPush(notification: object, options?: PushOptions): Promise<InjectOptions>;
}

interface SubscriptionOptions {
  state?: string;
  productId?: string;
  expiryTime?: string;
  autoRenewEnabled?: boolean;
}

export function buildSubscription({
  state = 'ACTIVE',
  productId = PRODUCT_IDS.weekly,
  expiryTime = '2027-01-11T09:00:00.000Z',
  autoRenewEnabled = true,
}: SubscriptionOptions = {}): Subscription {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: state.startsWith('PENDING') ? undefined : '2027-01-04T09:00:00.000Z',
    lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } }],
  };
}

/** The real verifier and Google's clients, pointed at a loopback server with a static token. */
export async function startMockGooglePlay(): Promise<MockGooglePlay> {
  const server = Fastify();
  const sendRecord = (reply: FastifyReply, record: object | undefined): FastifyReply => {
    if (store.failure) return reply.code(store.failure.status).send(store.failure.body);
    return record ? reply.send(record) : reply.code(400).send({ error: { code: 400 } });
  };
  server.get<{ Params: { token: string } }>(
    `${API_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, reply) => sendRecord(reply, store.subscriptions.get(params.token)),
  );
  server.get<{ Params: { token: string } }>(
    `${API_PATH}/products/${PRODUCT_IDS.lifetime}/tokens/:token`,
    ({ params }, reply) => sendRecord(reply, store.products.get(params.token)),
  );
  server.get('/certs', () => ({
    test: GOOGLE_KEYS.publicKey.export({ type: 'spki', format: 'pem' }),
  }));
  const rootUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'static-test-token' });
  const endpoints = { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs` };

  const store: MockGooglePlay = {
    verifier: createGooglePlayVerifier({
      purchasesApi: androidpublisher({ version: 'v3', rootUrl, auth: credentials }).purchases,
      pushAuthentication: {
        idTokenClient: new OAuth2Client({ endpoints }),
        audience: PUSH_AUDIENCE,
        serviceAccountEmail: PUSH_EMAIL,
      },
    }),
    subscriptions: new Map(),
    products: new Map(),

    addSubscription(subscription = buildSubscription()) {
      const token = randomUUID();
      store.subscriptions.set(token, subscription);
      return { store: 'googlePlay', productId: PRODUCT_IDS.weekly, token };
    },

    addLifetimePurchase(overrides) {
      const token = randomUUID();
      store.products.set(token, { purchaseState: 0, ...overrides });
      return { store: 'googlePlay', productId: PRODUCT_IDS.lifetime, token };
    },

    async createPush(notification, { claims, signingKey = GOOGLE_KEYS.privateKey } = {}) {
      const idToken = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'test' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(signingKey);
      const json = JSON.stringify({ packageName: APPLICATION_ID, ...notification });
      return {
        method: 'POST',
        url: NOTIFICATION_PATHS.googlePlay,
        headers: { authorization: `Bearer ${idToken}` },
        body: { message: { data: Buffer.from(json).toString('base64') } },
      };
    },
  };
  return store;
}
