import { APPLICATION_ID } from '@hangboard/core';
import { gaxios, type OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import {
  InvalidNotificationError,
  type PurchaseChange,
  type StoreNotification,
  StoreUnavailableError,
} from './store-verifier';

/** The settings of the authenticated Pub/Sub push subscription. */
export interface PushAuthentication {
  /** Fetches and caches Google's signing certificates. It needs no credentials. */
  idTokenClient: OAuth2Client;
  audience: string;
  serviceAccountEmail: string;
}

const VOIDED_SUBSCRIPTION_PRODUCT_TYPE = 1;

const tokenEventSchema = z.object({ purchaseToken: z.string() });
const developerNotificationSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  subscriptionNotification: tokenEventSchema.optional(),
  oneTimeProductNotification: tokenEventSchema.optional(),
  voidedPurchaseNotification: tokenEventSchema.extend({ productType: z.int() }).optional(),
});
const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });

/** Authenticates a Pub/Sub push and returns the purchase that it concerns, if any. */
export async function readPlayNotification(
  { authorization, body }: StoreNotification,
  authentication: PushAuthentication,
): Promise<PurchaseChange | undefined> {
  if (!(await isAuthenticPush(authorization, authentication))) {
    throw new InvalidNotificationError('googlePlay');
  }

  const {
    subscriptionNotification: subscriptionEvent,
    oneTimeProductNotification: productEvent,
    voidedPurchaseNotification: voidedEvent,
  } = decodePushBody(body) ?? {};
  const event = subscriptionEvent ?? productEvent ?? voidedEvent;
  if (!event) return undefined;

  const isSubscription =
    subscriptionEvent !== undefined ||
    voidedEvent?.productType === VOIDED_SUBSCRIPTION_PRODUCT_TYPE;
  return {
    reference: { transactionId: event.purchaseToken, isSubscription, isSandbox: false },
    // A voided subscription order can be one past renewal, so its state comes from the lookup.
    isVoided: voidedEvent !== undefined && !isSubscription,
  };
}

async function isAuthenticPush(
  authorization: string | undefined,
  { idTokenClient, audience, serviceAccountEmail }: PushAuthentication,
): Promise<boolean> {
  const idToken = authorization?.replace(/^Bearer /i, '') ?? '';
  try {
    const claims = (await idTokenClient.verifyIdToken({ idToken, audience })).getPayload();
    // Google signs a token with any audience for any service account, so the email decides.
    return claims?.email === serviceAccountEmail && claims.email_verified === true;
  } catch (error) {
    if (error instanceof gaxios.GaxiosError) {
      throw new StoreUnavailableError('googlePlay', error.message);
    }
    return false;
  }
}

/** Returns undefined for any other message on the topic, which a retry would not change. */
function decodePushBody(body: unknown): z.infer<typeof developerNotificationSchema> | undefined {
  try {
    const { data } = pushBodySchema.parse(body).message;
    return developerNotificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return undefined;
  }
}
