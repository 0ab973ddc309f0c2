import swagger from '@fastify/swagger';
import { apiErrorSchema, COLLECTION_SCHEMAS } from '@hangboard/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Config } from '../config';

/** Serves `/openapi.json`, generated from the zod schemas of the routes registered after it. */
export function registerOpenApi(app: FastifyInstance, config: Config): void {
  const schemas = Object.fromEntries<object>(
    Object.entries({ ...COLLECTION_SCHEMAS, error: apiErrorSchema }).map(([name, schema]) => [
      name,
      z.toJSONSchema(schema, { target: 'openapi-3.0', io: 'input' }),
    ]),
  );
  app.register(swagger, {
    openapi: {
      info: {
        title: 'Hangboard Training Planner API',
        description: 'Every 4xx and 5xx reply has the schema `error`.',
        version: '1.0.0',
      },
      servers: [{ url: config.PUBLIC_URL }],
      components: { schemas, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
