import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Database } from '../database/database';
import { ApiError } from './api-error';
import { rateLimits } from './rate-limit-tables';

interface RateLimit {
  /** A unique plural noun phrase for the error message, such as "codes per address". */
  name: string;
  maxCount: number;
  windowSec: number;
}

interface RateLimiter {
  /** Counts one use by `key`. Throws a 429 `ApiError` above the limit. */
  consume(key: string): Promise<void>;
}

/** Returns the client's IPv4 address, or its IPv6 /64 network, of which it can use any address. */
export function getClientKey({ ip }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

async function consumePoint(
  limiter: RateLimiterAbstract,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const message = `The limit is ${limit.maxCount} ${limit.name} in ${limit.windowSec} s`;
    const retryAfterSec = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(429, 'rateLimited', message, { 'retry-after': String(retryAfterSec) });
  }
}

/** Counts in PostgreSQL, so the limit holds across processes. Keys are stored hashed. */
export function createSharedRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });
  return {
    consume: (key) => consumePoint(limiter, limit, createHash('sha256').update(key).digest('hex')),
  };
}

/** Counts in this process, so it costs no query. */
export function createLocalRateLimiter(limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSec });
  return { consume: (key) => consumePoint(limiter, limit, key) };
}
