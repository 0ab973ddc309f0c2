import {
  accountSessionSchema,
  codeChallengeSchema,
  photoListSchema,
  pullPageSchema,
  shareContentSchema,
  shareListSchema,
  shareSchema,
  uploadBatchResultSchema,
} from '@hangboard/core';
import { z } from 'zod';

import type { HttpClient } from '../http/http-client';
import type { ApiService } from './api-service';

const noContentSchema = z.undefined();

export function createHttpApiService({ http }: { http: HttpClient }): ApiService {
  function get<Body>(path: string, responseSchema: z.ZodType<Body>, token?: string): Promise<Body> {
    return http.sendRequest({ method: 'GET', path, responseSchema, token });
  }

  function post<Body>(
    path: string,
    json: object,
    responseSchema: z.ZodType<Body>,
    token?: string,
  ): Promise<Body> {
    return http.sendRequest({ method: 'POST', path, json, responseSchema, token });
  }

  function remove(path: string, token: string): Promise<void> {
    return http.sendRequest({ method: 'DELETE', path, responseSchema: noContentSchema, token });
  }

  const getSharePath = (code: string): string => `/shares/${encodeURIComponent(code)}`;

  return {
    requestSignInCode: async (email) =>
      (await post('/sign-in-codes', { email }, codeChallengeSchema)).challenge,
    signIn: (submission) => post('/sessions', submission, accountSessionSchema),
    signOut: (token) => remove('/sessions/current', token),
    deleteAccount: (token) => remove('/account', token),

    pullRecords(token, { since = '', checkpoint }) {
      const query = new URLSearchParams({ since, ...(checkpoint && { checkpoint }) });
      return get(`/records?${query.toString()}`, pullPageSchema, token);
    },
    uploadRecords: (token, batch) => post('/records', batch, uploadBatchResultSchema, token),

    listPhotos: async (token) => (await get('/photos', photoListSchema, token)).fileNames,
    uploadPhoto: (token, fileName, jpeg) =>
      http.sendRequest({
        method: 'PUT',
        path: `/photos/${fileName}`,
        jpeg,
        responseSchema: noContentSchema,
        token,
      }),
    downloadPhoto: (token, fileName) => http.downloadJpeg({ path: `/photos/${fileName}`, token }),

    createShare: (token, snapshot) => post('/shares', { snapshot }, shareSchema, token),
    listShares: async (token) => (await get('/shares', shareListSchema, token)).shares,
    revokeShare: (token, code) => remove(getSharePath(code), token),
    getShare: async (code) => (await get(getSharePath(code), shareContentSchema)).snapshot,
    downloadSharePhoto: (code) => http.downloadJpeg({ path: `${getSharePath(code)}/photo` }),
  };
}
