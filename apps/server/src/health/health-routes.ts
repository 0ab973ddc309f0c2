import { sql } from 'drizzle-orm';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes: FastifyPluginCallbackZod<Dependencies> = (app, { database }, done) => {
  app.get(
    '/health',
    { schema: { summary: 'Check the database connection', response: { 200: healthSchema } } },
    async (request) => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        throw new ApiError(503, 'databaseUnavailable', 'The database is unreachable');
      }
      return { status: 'ok' as const };
    },
  );
  done();
};
