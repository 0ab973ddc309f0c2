import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';
import { findStorageProblem } from '../database/json';
import { ApiError } from './api-error';
import { createLocalRateLimiter, getClientKey } from './rate-limit';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route checks the parts of its body one by one, so that a bad part fails no other. */
    checksOwnBody?: boolean;
  }
}

/** Adds the checks that apply to every route. */
export function addRequestGuards(app: FastifyInstance, config: Config): void {
  const requestLimiter = createLocalRateLimiter({
    name: 'requests per client',
    maxCount: config.REQUESTS_PER_MINUTE,
    windowSec: 60,
  });
  app.addHook('onRequest', (request) => requestLimiter.consume(getClientKey(request)));

  app.addHook('preValidation', (request, _reply, done) => {
    const problem = request.routeOptions.config.checksOwnBody
      ? undefined
      : findStorageProblem(request.body);
    done(problem ? new ApiError(400, 'invalidRequest', problem) : undefined);
  });
}
