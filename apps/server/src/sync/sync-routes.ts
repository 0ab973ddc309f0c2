import {
  COLLECTION_NAMES,
  idSchema,
  pullPageSchema,
  pullQuerySchema,
  SYNC_LIMITS,
  syncedRecordSchema,
  uploadBatchResultSchema,
  uploadBatchSchema,
  type UploadResult,
  uploadResultSchema,
  versionSchema,
} from '@hangboard/core';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  BEARER_SECURITY,
  createAuthentication,
  getAccountId,
  getTokenHash,
} from '../accounts/authentication';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { pullRecords } from './pull-records';
import { uploadRecords } from './upload-records';

const PULL_SCHEMA = {
  security: BEARER_SECURITY,
  querystring: pullQuerySchema,
  response: { 200: pullPageSchema },
};

/** `pullRecords` builds each page field by field, so the busiest route skips response validation. */
const compilePullSerializer = (): typeof JSON.stringify => JSON.stringify;

const putQuerySchema = z.object({
  baseVersion: versionSchema.optional(),
  deviceId: idSchema.optional(),
});

function convertToUploadResult(outcome: UploadResult | ApiError): UploadResult {
  if (!(outcome instanceof ApiError)) return outcome;
  return { status: 'rejected', error: { code: outcome.code, message: outcome.message } };
}

export const syncRoutes: FastifyPluginCallbackZod<Dependencies> = (app, { database }, done) => {
  const { requireAccount } = createAuthentication(database);

  app.get(
    '/records',
    {
      schema: { ...PULL_SCHEMA, summary: 'Pull a page of changes to all collections' },
      serializerCompiler: compilePullSerializer,
    },
    (request) => pullRecords(database, getTokenHash(request), request.query),
  );

  app.post(
    '/records',
    {
      onRequest: requireAccount,
      bodyLimit: SYNC_LIMITS.uploadBodyBytes,
      config: { checksOwnBody: true },
      schema: {
        summary: 'Upload a batch of records of any collections',
        security: BEARER_SECURITY,
        body: uploadBatchSchema,
        response: { 200: uploadBatchResultSchema },
      },
    },
    async (request) => {
      const accountId = getAccountId(request);
      const { outcomes, checkpoint } = await uploadRecords(database, accountId, request.body);
      return { results: outcomes.map(convertToUploadResult), checkpoint };
    },
  );

  for (const collection of COLLECTION_NAMES) {
    app.get(
      `/${collection}`,
      { schema: { ...PULL_SCHEMA, summary: `Pull a page of changes to ${collection}` } },
      (request) => pullRecords(database, getTokenHash(request), request.query, collection),
    );

    app.put(
      `/${collection}/:id`,
      {
        onRequest: requireAccount,
        bodyLimit: SYNC_LIMITS.recordBytes,
        schema: {
          summary: `Upload one record of ${collection}`,
          security: BEARER_SECURITY,
          params: z.object({ id: idSchema }),
          querystring: putQuerySchema,
          // `uploadRecords` validates the other fields, without stripping unknown ones.
          body: syncedRecordSchema.loose().describe(`A record: see the schema ${collection}`),
          response: { 200: uploadResultSchema },
        },
      },
      async (request) => {
        const { body: record, params, query } = request;
        if (record.id !== params.id) {
          throw new ApiError(400, 'invalidRecord', 'The id in the body differs from the path');
        }
        const { outcomes } = await uploadRecords(database, getAccountId(request), {
          deviceId: query.deviceId,
          uploads: [{ collection, record, baseVersion: query.baseVersion }],
        });
        const [outcome] = outcomes;
        if (outcome instanceof ApiError) throw outcome;
        return outcome;
      },
    );
  }
  done();
};
