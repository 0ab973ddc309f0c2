import { apiErrorSchema } from '@hangboard/core';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

/** No answer from the API server: no network, a timeout, or a reply from another host. */
export class OfflineError extends Error {}

/** The API server answered with an error status. `message` is the text that it returned. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    /** The server's name for the cause, such as `shareNotFound`. */
    readonly code?: string,
  ) {
    super(message);
  }
}

export function hasHttpStatus(error: unknown, ...statuses: number[]): error is HttpError {
  return error instanceof HttpError && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof HttpError && error.code === code;
}

interface RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Starts with a slash; includes the encoded query string. */
  path: string;
  json?: unknown;
  /** A body to send instead of `json`. */
  jpeg?: Uint8Array;
  token?: string | null;
}

interface HttpRequest<Body> extends RequestOptions {
  /** Validates the response body, which is undefined for status 204. */
  responseSchema: z.ZodType<Body>;
}

/** Both methods reject with `OfflineError` or `HttpError`. */
export interface HttpClient {
  sendRequest: <Body>(request: HttpRequest<Body>) => Promise<Body>;
  downloadJpeg: (request: Pick<RequestOptions, 'path' | 'token'>) => Promise<Uint8Array>;
}

function createRequestInit({ method, json, jpeg, token }: RequestOptions): RequestInit {
  const headers: Record<string, string> = {};
  if (json !== undefined) headers['content-type'] = 'application/json';
  if (jpeg) headers['content-type'] = 'image/jpeg';
  if (token) headers.authorization = `Bearer ${token}`;
  return { method, headers, body: jpeg ? new Uint8Array(jpeg) : JSON.stringify(json) };
}

export function createHttpClient(serverUrl: string, fetchResponse: typeof fetch): HttpClient {
  async function fetchBody<Body>(
    request: RequestOptions,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetchResponse(serverUrl + request.path, {
        ...createRequestInit(request),
        signal: abortController.signal,
      });
      if (response.ok) return await readBody(response);
      const { message, code } = apiErrorSchema.partial({ code: true }).parse(await response.json());
      throw new HttpError(response.status, message, code);
    } catch (error) {
      if (error instanceof HttpError) throw error;
      // A body that breaks the contract comes from a captive portal or a proxy.
      throw new OfflineError(`${request.method} request received no valid response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    sendRequest: (request) =>
      fetchBody(request, async (response) =>
        request.responseSchema.parse(response.status === 204 ? undefined : await response.json()),
      ),
    downloadJpeg: (request) =>
      fetchBody({ ...request, method: 'GET' }, async (response) => {
        const contentType = response.headers.get('content-type');
        if (contentType !== 'image/jpeg') {
          throw new TypeError(`content-type must be image/jpeg, received ${contentType}`);
        }
        return new Uint8Array(await response.arrayBuffer());
      }),
  };
}
