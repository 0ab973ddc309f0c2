import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

/** No answer from the API server: no network, a timeout, or a reply from another host. */
export class OfflineError extends Error {}

/** The API server answered with an error status. `message` is the text that it returned. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export interface HttpRequest<Body> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Starts with a slash; includes the encoded query string. */
  path: string;
  json?: unknown;
  token?: string | null;
  /** Validates the response body, which is undefined for status 204. */
  responseSchema: z.ZodType<Body>;
}

export interface HttpClient {
  /** Rejects with `OfflineError` or `HttpError`. */
  sendRequest: <Body>(request: HttpRequest<Body>) => Promise<Body>;
}

const errorBodySchema = z.object({ message: z.string() });

export function createHttpClient(serverUrl: string, fetchResponse: typeof fetch): HttpClient {
  async function fetchJson(
    { method, path, json, token }: HttpRequest<unknown>,
    signal: AbortSignal,
  ): Promise<{ response: Response; body: unknown }> {
    const headers: Record<string, string> = {};
    if (json !== undefined) headers['content-type'] = 'application/json';
    if (token) headers.authorization = `Bearer ${token}`;
    const body = JSON.stringify(json);
    const response = await fetchResponse(serverUrl + path, { method, headers, body, signal });
    return { response, body: response.status === 204 ? undefined : await response.json() };
  }

  return {
    async sendRequest(request) {
      const abortController = new AbortController();
      const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      try {
        const { response, body } = await fetchJson(request, abortController.signal);
        if (response.ok) return request.responseSchema.parse(body);
        throw new HttpError(response.status, errorBodySchema.parse(body).message);
      } catch (error) {
        if (error instanceof HttpError) throw error;
        // A body that breaks the contract comes from a captive portal or a proxy.
        throw new OfflineError(`${request.method} request received no valid response`, {
          cause: error,
        });
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
