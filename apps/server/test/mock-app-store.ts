import { generateKeyPairSync, randomUUID } from 'node:crypto';

import {
  APIError,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
  Type,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, type PaidTier, PRODUCT_IDS, type PurchaseProof } from '@hangboard/core';

import { createAppStoreVerifier } from '../src/purchases/app-store-verifier';
import type { StoreVerifier } from '../src/purchases/store-verifier';
import { createCertificateAuthority } from './certificate-authority';

const APP_APPLE_ID = 1234;

type ApiResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** The store's current record of a purchase. A test changes it to simulate an event. */
interface AppStorePurchase {
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
  status: Status;
}

interface MockAppStore {
  verifier: StoreVerifier;
  isAvailable: boolean;
  addPurchase(tier: PaidTier, overrides?: JWSTransactionDecodedPayload): AppStorePurchase;
  createProof(purchase: AppStorePurchase): Promise<PurchaseProof>;
  createNotification(type: string, purchase?: AppStorePurchase): Promise<{ signedPayload: string }>;
}

/** The real verifier, with a test root certificate and an API client that opens no connection. */
export async function createMockAppStore(): Promise<MockAppStore> {
  const authority = await createCertificateAuthority();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
  const purchases: AppStorePurchase[] = [];

  async function createApiResponse(environment: Environment, path: string): Promise<Response> {
    if (!store.isAvailable) return new Response('', { status: 503 });
    const purchase = purchases.find(
      ({ transaction }) =>
        transaction.environment === environment &&
        path.endsWith(`/${transaction.originalTransactionId}`),
    );
    if (!purchase) {
      return Response.json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND }, { status: 404 });
    }

    const signedTransactionInfo = await authority.sign(purchase.transaction);
    if (path.startsWith('/inApps/v1/transactions/'))
      return Response.json({ signedTransactionInfo });
    const lastTransaction = {
      originalTransactionId: purchase.transaction.originalTransactionId,
      status: purchase.status,
      signedTransactionInfo,
      signedRenewalInfo: await authority.sign({ ...purchase.renewal, environment }),
    };
    return Response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  }

  function createApiClient(environment: Environment): AppStoreServerAPIClient {
    class MockApiClient extends AppStoreServerAPIClient {
      // The client uses only the members that node-fetch's Response shares with the global one.
      protected override async makeFetchRequest(path: string): Promise<ApiResponse> {
        return (await createApiResponse(environment, path)) as unknown as ApiResponse;
      }
    }
    return new MockApiClient(apiKey, 'key-id', 'issuer-id', APPLICATION_ID, environment);
  }

  const store: MockAppStore = {
    verifier: createAppStoreVerifier({
      rootCertificates: [authority.rootCertificate],
      appAppleId: APP_APPLE_ID,
      enableOnlineChecks: false,
      createApiClient,
    }),
    isAvailable: true,

    addPurchase(tier, overrides) {
      const isLifetime = tier === 'lifetime';
      const purchase = {
        transaction: {
          originalTransactionId: randomUUID(),
          bundleId: APPLICATION_ID,
          productId: PRODUCT_IDS[tier],
          environment: Environment.PRODUCTION,
          type: isLifetime ? Type.NON_CONSUMABLE : Type.AUTO_RENEWABLE_SUBSCRIPTION,
          expiresDate: isLifetime ? undefined : Date.parse('2027-01-11T09:00:00.000Z'),
          ...overrides,
        },
        renewal: { autoRenewStatus: AutoRenewStatus.ON },
        status: Status.ACTIVE,
      };
      purchases.push(purchase);
      return purchase;
    },

    createProof: async ({ transaction }) => ({
      store: 'appStore',
      productId: transaction.productId ?? '',
      token: await authority.sign(transaction),
    }),

    async createNotification(notificationType, purchase) {
      const data = {
        bundleId: APPLICATION_ID,
        appAppleId: APP_APPLE_ID,
        environment: Environment.PRODUCTION,
        signedTransactionInfo: purchase && (await authority.sign(purchase.transaction)),
      };
      return { signedPayload: await authority.sign({ notificationType, data }) };
    },
  };
  return store;
}
