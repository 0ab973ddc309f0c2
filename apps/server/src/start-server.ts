import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { migrateDatabase } from './database/database';
import type { Dependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Migrates and listens. On SIGTERM or SIGINT, requests in progress finish before the exit. */
export async function startServer(
  app: FastifyInstance,
  { config, database }: Dependencies,
): Promise<void> {
  await migrateDatabase(database);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'uncaught error');
    app.log.info('shutting down');
    // A keep-alive connection that becomes idle after `close` starts would delay it until the timeout.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
    await database.$client.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}
