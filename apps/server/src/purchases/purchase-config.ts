import { createPrivateKey, X509Certificate } from 'node:crypto';

import { z } from 'zod';

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

/** Creates the schema of a variable that holds a file as Base64. `parse` throws on bad content. */
function createFileSchema<Content>(
  description: string,
  parse: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((base64, context) => {
    try {
      return parse(Buffer.from(base64, 'base64'));
    } catch {
      context.addIssue(`expected ${description}, encoded as Base64`);
      return z.NEVER;
    }
  });
}

const appStoreConfigSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: createFileSchema('a .p8 private key', (bytes) =>
    createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE: createFileSchema(
    'an X.509 certificate',
    (bytes) => new X509Certificate(bytes).raw,
  ),
});

const googlePlayConfigSchema = z.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT: createFileSchema('a service account key in JSON', (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});

const STORE_VARIABLE_GROUPS = [appStoreConfigSchema, googlePlayConfigSchema].map(
  (schema) => schema.keyof().options,
);

/** Each store is optional, and needs either all of its variables or none. */
export const purchaseConfigSchema = appStoreConfigSchema
  .extend(googlePlayConfigSchema.shape)
  .partial()
  .superRefine((config, context) => {
    for (const names of STORE_VARIABLE_GROUPS) {
      const definedName = names.find((name) => config[name] !== undefined);
      const missingNames = definedName ? names.filter((name) => config[name] === undefined) : [];
      for (const name of missingNames) {
        const message = `required, because ${definedName} is set`;
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }
  });
