import { z } from 'zod';

import type { Environment } from './environment';
import { legalConfigSchema } from './legal/legal-config';
import { purchaseConfigSchema } from './purchases/purchase-config';

const serverConfigSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform((url) => new URL(url).origin),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1_200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim()))
    .optional(),
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
});

const configSchema = serverConfigSchema.and(purchaseConfigSchema).and(legalConfigSchema);
export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** Validates `environment`. A variable with an empty value counts as unset. */
export function parseConfig(environment: Environment): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new ConfigError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
