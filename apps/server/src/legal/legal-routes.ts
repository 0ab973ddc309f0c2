import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';
import { sendPage } from '../pages/send-page';

const PAGE_NAMES = ['terms', 'privacy'];

export const legalRoutes: FastifyPluginCallbackZod<Dependencies> = (app, { config }, done) => {
  const operator = {
    name: config.OPERATOR_NAME,
    address: config.OPERATOR_ADDRESS,
    email: config.OPERATOR_EMAIL,
  };
  for (const pageName of PAGE_NAMES) {
    app.get(`/${pageName}`, { schema: { hide: true } }, (_request, reply) =>
      sendPage(reply, `legal/${pageName}`, { operator }),
    );
  }
  done();
};
