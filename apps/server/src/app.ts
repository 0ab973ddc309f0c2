import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { Dependencies } from './dependencies';
import { healthRoutes } from './health/health-routes';
import { ApiError } from './http/api-error';
import { handleError } from './http/error-handler';
import { createLoggerOptions } from './http/logger';
import { legalRoutes } from './legal/legal-routes';
import { purchaseRoutes } from './purchases/purchase-routes';

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Assembles the app. Plugins load when it starts, so the caller can still register its own. */
export function buildApp(dependencies: Dependencies): FastifyInstance {
  const { config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(dependencies),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'routeNotFound', 'No route matches the method and path');
  });
  app.decorateRequest('accountId', null);

  app.register(helmet);
  app.register(swagger, {
    openapi: {
      info: { title: 'Hangboard Training Planner API', version: '1.0.0' },
      servers: [{ url: config.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  app.register(healthRoutes, dependencies);
  app.register(purchaseRoutes, dependencies);
  app.register(legalRoutes, dependencies);
  return app;
}
