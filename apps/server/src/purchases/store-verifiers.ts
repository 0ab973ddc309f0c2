import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APPLICATION_ID, type StoreName } from '@hangboard/core';
import { OAuth2Client } from 'google-auth-library';

import type { Config } from '../config';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import { STORE_TIMEOUT_MS, type StoreVerifier } from './store-verifier';

/** A store without a verifier is not configured, and its purchases are refused. */
export type StoreVerifiers = Partial<Record<StoreName, StoreVerifier>>;

export const NOTIFICATION_PATHS: Record<StoreName, string> = {
  appStore: '/store-notifications/app-store',
  googlePlay: '/store-notifications/google-play',
};

export function createStoreVerifiers(config: Config): StoreVerifiers {
  return { appStore: configureAppStore(config), googlePlay: configureGooglePlay(config) };
}

function configureAppStore({
  APP_STORE_APP_ID: appAppleId,
  APP_STORE_ISSUER_ID: issuerId,
  APP_STORE_KEY_ID: keyId,
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_ROOT_CERTIFICATE: rootCertificate,
}: Config): StoreVerifier | undefined {
  if (!appAppleId || !issuerId || !keyId || !privateKey || !rootCertificate) return undefined;
  return createAppStoreVerifier({
    rootCertificates: [rootCertificate],
    appAppleId,
    enableOnlineChecks: true,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
  });
}

function configureGooglePlay({
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount,
  GOOGLE_PLAY_PUSH_EMAIL: pushEmail,
  PUBLIC_URL: publicUrl,
}: Config): StoreVerifier | undefined {
  if (!serviceAccount || !pushEmail) return undefined;
  const transporterOptions = { timeout: STORE_TIMEOUT_MS };
  // Explicit credentials: default discovery would query the host's metadata service.
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });
  return createGooglePlayVerifier({
    purchasesApi: androidpublisher({ version: 'v3', auth: credentials }).purchases,
    pushAuthentication: {
      idTokenClient: new OAuth2Client({ transporterOptions }),
      audience: `${publicUrl}${NOTIFICATION_PATHS.googlePlay}`,
      serviceAccountEmail: pushEmail,
    },
  });
}
