import {
  type Share,
  shareContentSchema,
  shareListSchema,
  shareSchema,
  shareSnapshotSchema,
  SYNC_LIMITS,
} from '@hangboard/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { BEARER_SECURITY, createAuthentication, getAccountId } from '../accounts/authentication';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createSharedRateLimiter, getClientKey } from '../http/rate-limit';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { sendPage } from '../pages/send-page';
import { createPhotoNotFoundError, getPhoto } from '../photos/photo-repository';
import { createSharePageData } from './share-page-data';
import {
  deleteShare,
  findShare,
  listShares,
  saveShare,
  type ShareRow,
  type ShareSummary,
} from './share-repository';

/** Keeps the 40-bit codes from being found by enumeration. */
const LOOKUP_LIMIT = { name: 'share lookups per client', maxCount: 300, windowSec: 600 };

const paramsSchema = z.object({ code: z.string() });
type ShareRequest = FastifyRequest<{ Params: z.infer<typeof paramsSchema> }>;

export const shareRoutes: FastifyPluginCallbackZod<Dependencies> = (app, dependencies, done) => {
  const { database, clock, config } = dependencies;
  const { requireAccount } = createAuthentication(database);
  const lookupLimiter = createSharedRateLimiter(database, LOOKUP_LIMIT);

  function convertToShare({ code, planName, createdAt }: ShareSummary): Share {
    const url = `${config.PUBLIC_URL}/s/${code}`;
    return { code, url, planName, createdAt: createdAt.toISOString() };
  }

  async function findRequestedShare(request: ShareRequest): Promise<ShareRow | undefined> {
    await lookupLimiter.consume(getClientKey(request));
    return findShare(database, request.params.code);
  }

  app.post(
    '/shares',
    {
      onRequest: requireAccount,
      bodyLimit: SYNC_LIMITS.recordBytes,
      schema: {
        summary: 'Share a plan; an equal snapshot gives the same code',
        security: BEARER_SECURITY,
        body: z.object({ snapshot: shareSnapshotSchema }),
        response: { 200: shareSchema },
      },
    },
    async (request) => {
      const ownerId = getAccountId(request);
      return convertToShare(await saveShare(database, ownerId, request.body.snapshot, clock.now()));
    },
  );

  app.get(
    '/shares',
    {
      onRequest: requireAccount,
      schema: {
        summary: 'List the account’s shares',
        security: BEARER_SECURITY,
        response: { 200: shareListSchema },
      },
    },
    async (request) => {
      const summaries = await listShares(database, getAccountId(request));
      return { shares: summaries.map(convertToShare) };
    },
  );

  app.delete(
    '/shares/:code',
    {
      onRequest: requireAccount,
      schema: {
        summary: 'Revoke a share',
        security: BEARER_SECURITY,
        params: paramsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteShare(database, getAccountId(request), request.params.code);
      return reply.code(204).send();
    },
  );

  app.get(
    '/shares/:code',
    {
      schema: {
        summary: 'Read a share',
        params: paramsSchema,
        response: { 200: shareContentSchema },
      },
    },
    async (request) => {
      const share = await findRequestedShare(request);
      if (!share) throw new ApiError(404, 'shareNotFound', 'Code not found.');
      return { code: share.code, snapshot: share.snapshot };
    },
  );

  app.get(
    '/shares/:code/photo',
    { schema: { summary: 'Download the board photo of a share', params: paramsSchema } },
    async (request, reply) => {
      const share = await findRequestedShare(request);
      const fileName = share?.snapshot.customBoard?.photoFileName;
      if (!share || !fileName) throw createPhotoNotFoundError();
      const content = await getPhoto(database, { ownerId: share.ownerId, fileName });
      // Anyone with the code may see the photo, so an image element on another origin may too.
      reply.header('cross-origin-resource-policy', 'cross-origin');
      return reply.type('image/jpeg').send(content);
    },
  );

  app.get('/s/:code', { schema: { hide: true, params: paramsSchema } }, async (request, reply) => {
    const share = await findRequestedShare(request);
    reply.header('x-robots-tag', 'noindex');
    if (!share) return sendPage(reply.code(404), 'shares/share-not-found-page', {});
    return sendPage(reply, 'shares/share-page', createSharePageData(share, config));
  });
  done();
};
