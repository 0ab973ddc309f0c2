import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { parseDevConfig } from '../../dev/dev-config';
import { createCertificateAuthority } from '../../test/certificate-authority';
import { createStoreVerifiers } from './store-verifiers';

const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();
const { rootCertificate } = await createCertificateAuthority();

const APP_STORE_ENVIRONMENT = {
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_PRIVATE_KEY: btoa(privateKey),
  APP_STORE_ROOT_CERTIFICATE: rootCertificate.toString('base64'),
};
const GOOGLE_PLAY_ENVIRONMENT = {
  GOOGLE_PLAY_SERVICE_ACCOUNT: btoa(
    JSON.stringify({ client_email: 'api@hangboard.example', private_key: privateKey }),
  ),
  GOOGLE_PLAY_PUSH_EMAIL: 'push@hangboard.example',
};

/** Creating a verifier opens no connection, and these tests call none of its methods. */
function listConfiguredStores(environment) {
  const verifiers = createStoreVerifiers(parseDevConfig(environment));
  return Object.keys(verifiers).filter((store) => verifiers[store]);
}

describe('the store configuration', () => {
  it('enables no store by default', () => {
    expect(listConfiguredStores({})).toEqual([]);
  });

  it('enables the App Store by its variables', () => {
    expect(listConfiguredStores(APP_STORE_ENVIRONMENT)).toEqual(['appStore']);
  });

  it('enables Google Play by its variables', () => {
    expect(listConfiguredStores(GOOGLE_PLAY_ENVIRONMENT)).toEqual(['googlePlay']);
  });

  it('names the missing variable of a partly configured store', () => {
    expect(() => parseDevConfig({ ...APP_STORE_ENVIRONMENT, APP_STORE_KEY_ID: '' })).toThrow(
      /required, because APP_STORE_APP_ID is set\s+→ at APP_STORE_KEY_ID/,
    );
  });

  it('names a variable that does not hold the expected file', () => {
    const environment = { ...GOOGLE_PLAY_ENVIRONMENT, GOOGLE_PLAY_SERVICE_ACCOUNT: 'key.json' };

    expect(() => parseDevConfig(environment)).toThrow(
      /expected a service account key in JSON, encoded as Base64\s+→ at GOOGLE_PLAY_SERVICE_ACCOUNT/,
    );
  });
});
