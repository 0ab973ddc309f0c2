import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

const eta = new Eta({ views: fileURLToPath(new URL('..', import.meta.url)), cache: true });

/** Renders the Eta template at `templatePath`, relative to `src`. `<%= %>` escapes HTML. */
export function sendPage(reply: FastifyReply, templatePath: string, data: object): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(eta.render(templatePath, data));
}
