import { customBoardSchema, photoListSchema, SYNC_LIMITS } from '@hangboard/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { BEARER_SECURITY, createAuthentication, getAccountId } from '../accounts/authentication';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { getPhoto, listPhotoFileNames, savePhoto } from './photo-repository';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const PHOTO_SCHEMA = {
  security: BEARER_SECURITY,
  params: z.object({ fileName: customBoardSchema.shape.photoFileName }),
};

function isJpeg(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export const photoRoutes: FastifyPluginCallbackZod<Dependencies> = (app, { database }, done) => {
  app.addHook('onRequest', createAuthentication(database).requireAccount);
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, parsed) =>
    parsed(null, body),
  );

  app.get(
    '/photos',
    {
      schema: {
        summary: 'List the account’s board photos',
        security: BEARER_SECURITY,
        response: { 200: photoListSchema },
      },
    },
    async (request) => ({ fileNames: await listPhotoFileNames(database, getAccountId(request)) }),
  );

  app.get(
    '/photos/:fileName',
    { schema: { ...PHOTO_SCHEMA, summary: 'Download a board photo as image/jpeg' } },
    async (request, reply) => {
      const key = { ownerId: getAccountId(request), ...request.params };
      const content = await getPhoto(database, key);
      return reply.type('image/jpeg').send(content);
    },
  );

  app.put(
    '/photos/:fileName',
    {
      bodyLimit: SYNC_LIMITS.photoBytes,
      schema: {
        ...PHOTO_SCHEMA,
        summary: 'Upload a board photo as image/jpeg',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { body, params } = request;
      if (!isJpeg(body)) throw new ApiError(400, 'invalidPhoto', 'The body must be a JPEG file');
      await savePhoto(database, { ownerId: getAccountId(request), ...params }, body);
      return reply.code(204).send();
    },
  );
  done();
};
