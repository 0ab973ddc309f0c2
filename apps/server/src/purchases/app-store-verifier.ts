import { setTimeout as delay } from 'node:timers/promises';

import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Status,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, findProductTier, type PurchaseState } from '@hangboard/core';
import { z } from 'zod';

import {
  InvalidNotificationError,
  type PurchaseReference,
  STORE_TIMEOUT_MS,
  StoreUnavailableError,
  type StoreVerifier,
  type VerifiedPurchase,
} from './store-verifier';

interface AppStoreOptions {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  appAppleId: number;
  /** Checks by OCSP that the signing certificates are not revoked. */
  enableOnlineChecks: boolean;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface EnvironmentClient {
  signedData: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });

const NOT_FOUND_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];
const STATES_BY_STATUS = new Map<unknown, PurchaseState>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'gracePeriod'],
]);

export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  // App Review and TestFlight buy in the sandbox. The library skips the signature check in its
  // two other environments, so the environment is never taken from a payload.
  const production = createEnvironmentClient(options, Environment.PRODUCTION);
  const sandbox = createEnvironmentClient(options, Environment.SANDBOX);

  /** Returns the result of `decode` in the environment that signed the data, if either did. */
  async function verifySignature<Payload>(
    decode: (signedData: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | undefined> {
    for (const { signedData } of [production, sandbox]) {
      try {
        return await decode(signedData);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new StoreUnavailableError('appStore', describeError(error));
        }
      }
    }
    return undefined;
  }

  async function readTransaction(token: string): Promise<PurchaseReference | undefined> {
    const transaction = await verifySignature((signedData) =>
      signedData.verifyAndDecodeTransaction(token),
    );
    return transaction && createReference(transaction);
  }

  return {
    readProof: (proof) => readTransaction(proof.token),

    async readNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload ?? '';
      const notification = await verifySignature((signedData) =>
        signedData.verifyAndDecodeNotification(signedPayload),
      );
      if (!notification) throw new InvalidNotificationError('appStore');

      const signedTransaction = notification.data?.signedTransactionInfo;
      const reference = signedTransaction ? await readTransaction(signedTransaction) : undefined;
      // Apple can reverse a refund, so no notification voids a purchase permanently.
      return reference && { reference, isVoided: false };
    },

    async fetchPurchase({ transactionId, isSubscription, isSandbox }) {
      const client = isSandbox ? sandbox : production;
      const fetchFromApi = isSubscription ? fetchSubscription : fetchOneTimePurchase;
      try {
        return await Promise.race([fetchFromApi(client, transactionId), rejectAfterTimeout()]);
      } catch (error) {
        if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) {
          return undefined;
        }
        throw new StoreUnavailableError('appStore', describeError(error));
      }
    },
  };
}

function createEnvironmentClient(
  { rootCertificates, enableOnlineChecks, appAppleId, createApiClient }: AppStoreOptions,
  environment: Environment,
): EnvironmentClient {
  return {
    signedData: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appAppleId,
    ),
    api: createApiClient(environment),
  };
}

function createReference(transaction: JWSTransactionDecodedPayload): PurchaseReference | undefined {
  if (!transaction.originalTransactionId) return undefined;
  return {
    transactionId: transaction.originalTransactionId,
    isSubscription: transaction.type === Type.AUTO_RENEWABLE_SUBSCRIPTION,
    isSandbox: transaction.environment === Environment.SANDBOX,
  };
}

async function fetchOneTimePurchase(
  { api, signedData }: EnvironmentClient,
  transactionId: string,
): Promise<VerifiedPurchase | undefined> {
  const { signedTransactionInfo = '' } = await api.getTransactionInfo(transactionId);
  const transaction = await signedData.verifyAndDecodeTransaction(signedTransactionInfo);
  if (findProductTier(transaction.productId) !== 'lifetime') return undefined;

  const state = transaction.revocationDate === undefined ? 'active' : 'inactive';
  return { tier: 'lifetime', state, expiresAt: null, willRenew: false };
}

async function fetchSubscription(
  { api, signedData }: EnvironmentClient,
  transactionId: string,
): Promise<VerifiedPurchase | undefined> {
  const { data: groups = [] } = await api.getAllSubscriptionStatuses(transactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === transactionId);
  if (!latest) return undefined;

  const [transaction, renewal] = await Promise.all([
    signedData.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? ''),
    signedData.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? ''),
  ]);
  const tier = findProductTier(transaction.productId);
  if (!tier || tier === 'lifetime') return undefined;

  const state = STATES_BY_STATUS.get(latest.status) ?? 'inactive';
  const expiresAtMs =
    state === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    tier,
    state,
    expiresAt: expiresAtMs === undefined ? null : new Date(expiresAtMs),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** The library's API client has no timeout option. */
async function rejectAfterTimeout(): Promise<never> {
  await delay(STORE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`No response within ${STORE_TIMEOUT_MS} ms`);
}

/** The library's exceptions have an empty `message`. */
function describeError(error: unknown): string {
  if (error instanceof APIException) return `HTTP ${error.httpStatusCode}, code ${error.apiError}`;
  if (error instanceof VerificationException) return VerificationStatus[error.status];
  return String(error);
}
