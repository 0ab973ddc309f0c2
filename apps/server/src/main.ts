import { buildApp } from './app';
import { ConfigError, parseConfig } from './config';
import { connectDatabase } from './database/database';
import { type Dependencies, systemClock } from './dependencies';
import { loadEnvironment } from './environment';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createStoreVerifiers } from './purchases/store-verifiers';
import { startServer } from './start-server';

try {
  const config = parseConfig(loadEnvironment());
  const dependencies: Dependencies = {
    config,
    database: connectDatabase(config.DATABASE_URL),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    storeVerifiers: createStoreVerifiers(config),
  };
  await startServer(buildApp(dependencies), dependencies);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
