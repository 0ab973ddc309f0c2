import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { migrateDatabase } from './database/database';
import type { Dependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Migrates and listens. On SIGTERM or SIGINT, requests in progress finish before the exit. */
export async function startServer(
  app: FastifyInstance,
  { config, database }: Dependencies,
): Promise<void> {
  await migrateDatabase(database);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'uncaught error');
    await app.close();
    await database.$client.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}
