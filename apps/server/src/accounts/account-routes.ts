import {
  accountSessionSchema,
  codeChallengeSchema,
  codeRequestSchema,
  codeSubmissionSchema,
} from '@hangboard/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { deleteAccount } from './account-repository';
import {
  BEARER_SECURITY,
  createAuthentication,
  getAccountId,
  getTokenHash,
} from './authentication';
import { createEmailCodes } from './email-codes';
import { createSession, deleteSession } from './session-repository';

export const accountRoutes: FastifyPluginCallbackZod<Dependencies> = (app, dependencies, done) => {
  const { database, clock } = dependencies;
  const { requireAccount } = createAuthentication(database);
  const signInCodes = createEmailCodes(dependencies, 'signIn');

  app.post(
    '/sign-in-codes',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 200: codeChallengeSchema },
      },
    },
    async (request) => ({ challenge: await signInCodes.sendCode(request, request.body.email) }),
  );

  app.post(
    '/sessions',
    {
      schema: {
        summary: 'Sign in with a code; the first sign-in creates the account',
        body: codeSubmissionSchema,
        response: { 200: accountSessionSchema },
      },
    },
    async (request) => {
      const email = await signInCodes.redeemCode(request.body);
      return createSession(database, email, clock.now());
    },
  );

  app.delete(
    '/sessions/current',
    { schema: { summary: 'Sign out', security: BEARER_SECURITY, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteSession(database, getTokenHash(request));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    {
      onRequest: requireAccount,
      schema: {
        summary: 'Delete the account with its records, photos, shares and tokens',
        security: BEARER_SECURITY,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteAccount(database, { id: getAccountId(request) });
      return reply.code(204).send();
    },
  );
  done();
};
