import { type Config, parseConfig } from '../src/config';
import type { Environment } from '../src/environment';

/** Validates `environment`, with development values for the required variables that it omits. */
export function parseDevConfig(environment: Environment): Config {
  return parseConfig({
    ...environment,
    DATABASE_URL:
      environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hangboard',
    PUBLIC_URL: environment.PUBLIC_URL || `http://localhost:${environment.PORT || 3000}`,
    // The fake mailer never connects to it.
    SMTP_URL: 'smtp://localhost',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
}
