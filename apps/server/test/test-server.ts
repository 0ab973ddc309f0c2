import { randomInt, randomUUID } from 'node:crypto';

import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { inject, onTestFinished } from 'vitest';

import { parseDevConfig } from '../dev/dev-config';
import { createFakeMailer, type FakeMailer } from '../dev/fake-mailer';
import { createFakeStoreVerifiers } from '../dev/fake-store-verifiers';
import { createSession } from '../src/accounts/session-repository';
import { buildApp } from '../src/app';
import { connectDatabase, type Database } from '../src/database/database';
import type { Clock, Dependencies } from '../src/dependencies';
import type { Environment } from '../src/environment';

interface TestClock extends Clock {
  advance(durationMs: number): void;
}

export interface TestClient {
  /** Injects a request from this client's own IP address, with its token if it has one. */
  request(options: InjectOptions): Promise<LightMyRequestResponse>;
}

interface TestUser extends TestClient {
  accountId: string;
  email: string;
  token: string;
}

interface TestServer {
  app: FastifyInstance;
  database: Database;
  clock: TestClock;
  mailer: FakeMailer;
  logLines: string[];
  createClient(): TestClient;
  signIn(email?: string): Promise<TestUser>;
}

interface TestServerOptions extends Partial<Pick<Dependencies, 'mailer' | 'storeVerifiers'>> {
  environment?: Environment;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

function createTestClock(): TestClock {
  let nowMs = Date.parse('2027-01-04T09:00:00.000Z');
  return {
    now: () => new Date(nowMs),
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

function createTestClient(app: FastifyInstance, token?: string): TestClient {
  const remoteAddress = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
  const headers = token === undefined ? {} : { authorization: `Bearer ${token}` };
  return {
    request: (options) =>
      app.inject({ remoteAddress, ...options, headers: { ...headers, ...options.headers } }),
  };
}

/** Builds the app on the run's database, with its own pool. It closes when the test ends. */
export async function createTestServer({
  environment,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const config = parseDevConfig({
    DATABASE_URL: inject('databaseUrl'),
    PUBLIC_URL: 'https://hangboard.example',
    LOG_LEVEL: 'debug',
    ...environment,
  });
  const database = connectDatabase(config.DATABASE_URL);
  const clock = createTestClock();
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const app = buildApp({
    config,
    database,
    clock,
    mailer,
    storeVerifiers: createFakeStoreVerifiers(),
    logStream: { write: (line) => logLines.push(line) },
    ...overrides,
  });
  onTestFinished(async () => {
    await app.close();
    await database.$client.end();
  });
  await app.ready();

  return {
    app,
    database,
    clock,
    mailer,
    logLines,
    createClient: () => createTestClient(app),
    async signIn(email = createTestEmail()) {
      const { token, account } = await createSession(database, email, clock.now());
      return { ...createTestClient(app, token), accountId: account.id, email, token };
    },
  };
}
