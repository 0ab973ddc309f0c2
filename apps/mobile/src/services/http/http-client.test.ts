import { z } from 'zod';

import { createHttpClient, OfflineError } from './http-client';

const REQUEST = { method: 'GET', path: '/records', responseSchema: z.object({ id: z.string() }) };

function createClient(body, init) {
  return createHttpClient('https://hangboard.example', async () => new Response(body, init));
}

afterEach(() => jest.useRealTimers());

it('aborts a request after 10 s', async () => {
  jest.useFakeTimers({ now: 0 });
  const fetchForever = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const failure = createHttpClient('', fetchForever)
    .sendRequest(REQUEST)
    .catch((error) => ({ error, timeMs: Date.now() }));

  await jest.runAllTimersAsync();

  expect(await failure).toEqual({ error: expect.any(OfflineError), timeMs: 10_000 });
});

it('passes on the status and code of an API error', async () => {
  const client = createClient('{"code":"unauthorized","message":"Revoked"}', { status: 401 });

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
  });
});

it('treats the 401 page of a captive portal as offline', async () => {
  const client = createClient('<html>Log in to the Wi-Fi</html>', { status: 401 });

  await expect(client.sendRequest(REQUEST)).rejects.toThrow(OfflineError);
});

it('does not accept the page of a captive portal as a photo', async () => {
  const client = createClient('<html></html>', { headers: { 'content-type': 'text/html' } });

  await expect(client.downloadJpeg({ path: '/photos/a.jpg' })).rejects.toThrow(OfflineError);
});
