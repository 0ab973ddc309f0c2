import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';

export const legalRoutes: FastifyPluginCallbackZod<Dependencies> = (_app, _dependencies, done) => {
  done();
};
