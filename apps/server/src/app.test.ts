import { buildPlan } from '@hangboard/core/testing';
import { expect, it } from 'vitest';

import { createTestServer } from '../test/test-server';
import { parseConfig } from './config';

const plan = buildPlan();
const JSON_HEADERS = { 'content-type': 'application/json' };
const FORM_HEADERS = { 'content-type': 'application/x-www-form-urlencoded' };
const DEEP_JSON = '['.repeat(100_000) + ']'.repeat(100_000);

it.each([
  ['truncated JSON', { method: 'POST', url: '/records', headers: JSON_HEADERS, body: '{"a' }],
  ['no body', { method: 'POST', url: '/shares' }],
  ['deep JSON', { method: 'POST', url: '/shares', headers: JSON_HEADERS, body: DEEP_JSON }],
  ['NUL in a plan', { method: 'PUT', url: `/plans/${plan.id}`, body: { ...plan, name: 'a\0' } }],
  ['NUL in an address', { method: 'POST', url: '/sign-in-codes', body: { email: 'a\0@b.cc' } }],
  [
    'NUL in a form',
    { method: 'POST', url: '/delete-account', headers: FORM_HEADERS, body: 'email=%00' },
  ],
  ['NUL in a cursor', { url: '/plans?since=%00' }],
  ['NUL in a share code', { url: '/shares/%00' }],
  ['NUL in a photo name', { url: '/photos/%00.jpg' }],
  ['a cursor above 64 bits', { url: `/plans?since=${'9'.repeat(30)}` }],
  ['a repeated parameter', { url: '/plans?since=1&since=2' }],
  ['a broken escape', { url: '/shares/%E0%A4%A' }],
  [
    'an unknown media type',
    { method: 'POST', url: '/records', headers: { 'content-type': 'a/b' }, body: 'x' },
  ],
])('gives a 4xx reply to %s', async (_title, request) => {
  const user = await (await createTestServer()).signIn();

  expect(String((await user.request(request)).statusCode)).toMatch(/^4/);
});

it.each([
  ['GET', '/records'],
  ['POST', '/records'],
  ['GET', '/plans'],
  ['PUT', `/plans/${plan.id}`],
  ['GET', `/photos/${plan.id}.jpg`],
  ['PUT', `/photos/${plan.id}.jpg`],
  ['GET', '/shares'],
  ['POST', '/shares'],
  ['DELETE', '/shares/00000000'],
  ['DELETE', '/account'],
])('refuses %s %s with an unknown token', async (method, url) => {
  const { app } = await createTestServer();

  const response = await app.inject({ method, url, headers: { authorization: 'Bearer unknown' } });

  expect(response.statusCode).toBe(401);
});

it('names the limit when a client sends too many requests', async () => {
  const { app } = await createTestServer({ environment: { REQUESTS_PER_MINUTE: '1' } });
  await app.inject('/health');

  const response = await app.inject('/health');

  expect(response.json().message).toBe('The limit is 1 requests per client in 60 s');
});

it('ignores X-Forwarded-For from an untrusted address', async () => {
  const { app } = await createTestServer({ environment: { REQUESTS_PER_MINUTE: '1' } });
  await app.inject('/health');

  const response = await app.inject({ url: '/health', headers: { 'x-forwarded-for': '10.0.0.9' } });

  expect(response.statusCode).toBe(429);
});

it('describes the routes and the limits of a plan in OpenAPI', async () => {
  const { app } = await createTestServer();

  const { paths, components } = (await app.inject('/openapi.json')).json();

  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/plans/{id}', '/shares/{code}']));
  expect(components.schemas.plans.properties.weeks).toMatchObject({ minimum: 1, maximum: 16 });
});

it('names each missing variable of the configuration', () => {
  expect(() => parseConfig({ SMTP_URL: '' })).toThrow(/DATABASE_URL.*SMTP_URL.*PUBLIC_URL/s);
});
