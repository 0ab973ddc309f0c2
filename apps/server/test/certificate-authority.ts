import 'reflect-metadata';

import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
// Apple's library requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface CertificateAuthority {
  rootCertificate: Buffer;
  /** Returns `payload` as a JWS with the certificate chain, as the App Store signs it. */
  sign(payload: object): Promise<string>;
}

interface Signer {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: Buffer;
}

async function issueCertificate(
  name: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions,
  });
  return { name, privateKey: keys.privateKey, certificate: Buffer.from(certificate.rawData) };
}

export async function createCertificateAuthority(): Promise<CertificateAuthority> {
  const isAuthority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [isAuthority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [isAuthority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Signer',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate,
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
