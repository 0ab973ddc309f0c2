import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyPluginCallback } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/account-routes';
import { deletionPageRoutes } from './accounts/deletion-page-routes';
import type { Dependencies } from './dependencies';
import { healthRoutes } from './health/health-routes';
import { ApiError } from './http/api-error';
import { handleError } from './http/error-handler';
import { createLoggerOptions, SingleLineLogController } from './http/logger';
import { registerOpenApi } from './http/openapi';
import { addRequestGuards } from './http/request-guards';
import { legalRoutes } from './legal/legal-routes';
import { assetRoutes } from './pages/asset-routes';
import { photoRoutes } from './photos/photo-routes';
import { purchaseRoutes } from './purchases/purchase-routes';
import { appLinkRoutes } from './shares/app-link-routes';
import { shareRoutes } from './shares/share-routes';
import { syncRoutes } from './sync/sync-routes';

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** What a browser can open gets security headers. They would only slow down the app's calls. */
const browserRoutes: FastifyPluginCallback<Dependencies> = (app, dependencies, done) => {
  // Pages link only to their own origin, so upgrading adds nothing and breaks plain HTTP on a LAN.
  app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.register(deletionPageRoutes, dependencies);
  app.register(shareRoutes, dependencies);
  app.register(legalRoutes, dependencies);
  app.register(assetRoutes);
  done();
};

/** Assembles the app. Plugins load when it starts, so the caller can still register its own. */
export function buildApp(dependencies: Dependencies): FastifyInstance {
  const { config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(dependencies),
    logController: new SingleLineLogController(),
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

  addRequestGuards(app, config);
  registerOpenApi(app, config);

  app.register(healthRoutes, dependencies);
  app.register(accountRoutes, dependencies);
  app.register(syncRoutes, dependencies);
  app.register(photoRoutes, dependencies);
  app.register(appLinkRoutes, dependencies);
  app.register(purchaseRoutes, dependencies);
  app.register(browserRoutes, dependencies);
  return app;
}
