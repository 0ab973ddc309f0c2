import formBody from '@fastify/formbody';
import { codeSubmissionSchema, emailSchema } from '@hangboard/core';
import type { FastifyError } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { convertToApiError } from '../http/error-handler';
import { sendPage } from '../pages/send-page';
import { deleteAccount } from './account-repository';
import { createEmailCodes } from './email-codes';

const TEMPLATE = 'accounts/deletion-page';

const ERROR_TEXTS: Record<string, string> = {
  invalidEmail: 'Enter your email address, like name@example.com',
  codeIncorrect: 'That code isn’t right. Check the email and try again.',
  codeExpired: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many tries. Wait a while, then try again.',
  mailUnavailable: 'We couldn’t send the email. Try again in a moment.',
};

const formSchema = z.object({
  email: z.string().default(''),
  challenge: z.string().default(''),
  code: z.string().default(''),
});

export const deletionPageRoutes: FastifyPluginCallbackZod<Dependencies> = (
  app,
  dependencies,
  done,
) => {
  const deletionCodes = createEmailCodes(dependencies, 'deleteAccount');
  app.register(formBody);

  // Shows the form again, with what was typed.
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code } = convertToApiError(error, request);
    return sendPage(reply.code(statusCode), TEMPLATE, {
      ...formSchema.safeParse(request.body).data,
      step: code === 'codeIncorrect' ? 'code' : 'email',
      error: ERROR_TEXTS[code] ?? 'Something went wrong. Try again in a moment.',
    });
  });

  app.get('/delete-account', { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, TEMPLATE, { step: 'email' }),
  );

  app.post(
    '/delete-account',
    { schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const email = emailSchema.safeParse(request.body.email).data;
      if (email === undefined) throw new ApiError(400, 'invalidEmail', 'email is not an address');
      const challenge = await deletionCodes.sendCode(request, email);
      return sendPage(reply, TEMPLATE, { step: 'code', email, challenge });
    },
  );

  app.post(
    '/delete-account/confirm',
    { schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const submission = codeSubmissionSchema.safeParse(request.body).data;
      if (!submission) throw new ApiError(400, 'codeIncorrect', 'code is malformed');
      const email = await deletionCodes.redeemCode(submission);
      await deleteAccount(dependencies.database, { email });
      return sendPage(reply, TEMPLATE, { step: 'done', email });
    },
  );
  done();
};
