import {
  entitlementRequestSchema,
  entitlementResponseSchema,
  storeNameSchema,
} from '@hangboard/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { BEARER_SECURITY, createAuthentication } from '../accounts/authentication';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createLocalRateLimiter, getClientKey } from '../http/rate-limit';
import { applyNotification, checkEntitlement } from './entitlements';
import { InvalidNotificationError, StoreUnavailableError } from './store-verifier';
import { NOTIFICATION_PATHS } from './store-verifiers';

/** Each proof costs a request from the store's API quota. */
const PROOF_RATE_LIMIT = { name: 'purchase proofs per client', maxCount: 60, windowSec: 60 };

export const purchaseRoutes: FastifyPluginCallbackZod<Dependencies> = (app, dependencies, done) => {
  const { allowAnonymous } = createAuthentication(dependencies.database);
  const proofLimiter = createLocalRateLimiter(PROOF_RATE_LIMIT);

  app.setErrorHandler((error, request) => {
    if (error instanceof StoreUnavailableError) {
      request.log.error({ err: error }, 'store unavailable');
      throw new ApiError(503, 'storeUnavailable', 'The store did not respond; retry later');
    }
    if (error instanceof InvalidNotificationError) {
      throw new ApiError(401, 'invalidNotification', error.message);
    }
    throw error;
  });

  app.post(
    '/entitlement',
    {
      onRequest: allowAnonymous,
      schema: {
        summary: 'Record purchase proofs and return the entitlement',
        security: [{}, ...BEARER_SECURITY],
        body: entitlementRequestSchema,
        response: { 200: entitlementResponseSchema },
      },
    },
    async (request) => {
      const { proofs } = request.body;
      await Promise.all(proofs.map(() => proofLimiter.consume(getClientKey(request))));
      return checkEntitlement(dependencies, proofs, request.accountId);
    },
  );

  for (const store of storeNameSchema.options) {
    app.post(NOTIFICATION_PATHS[store], { schema: { hide: true } }, async (request, reply) => {
      const { headers, body } = request;
      await applyNotification(dependencies, store, { authorization: headers.authorization, body });
      return reply.code(204).send();
    });
  }
  done();
};
