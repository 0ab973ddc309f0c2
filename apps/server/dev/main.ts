import cors from '@fastify/cors';

import { buildApp } from '../src/app';
import { connectDatabase } from '../src/database/database';
import { type Dependencies, systemClock } from '../src/dependencies';
import { loadEnvironment } from '../src/environment';
import { startServer } from '../src/start-server';
import { createDatabaseIfMissing } from './database-admin';
import { parseDevConfig } from './dev-config';
import { createFakeMailer } from './fake-mailer';
import { createFakeStoreVerifiers } from './fake-store-verifiers';

const config = parseDevConfig(loadEnvironment());

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Cannot use PostgreSQL at ${new URL(config.DATABASE_URL).host} (${message || code}), so the app runs offline. ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/hangboard in .env.',
  );
  process.exit(1);
}

const mailer = createFakeMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
const dependencies: Dependencies = {
  config,
  database: connectDatabase(config.DATABASE_URL),
  clock: systemClock,
  mailer,
  storeVerifiers: createFakeStoreVerifiers(),
};

const app = buildApp(dependencies);
// The browser preview runs on another origin. Phones need no CORS.
app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'] });
// End-to-end tests read the code that the fake mailer recorded.
app.get<{ Params: { email: string } }>('/dev/codes/:email', (request) => ({
  code: mailer.findCode(request.params.email),
}));

await startServer(app, dependencies);
console.log(`API: ${config.PUBLIC_URL}`);
