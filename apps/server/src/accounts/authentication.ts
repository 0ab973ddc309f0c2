import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { sessions } from './account-tables';
import { hashToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the authentication hooks; null for an anonymous request. */
    accountId: string | null;
  }
}

/** The OpenAPI `security` value of a route that needs a bearer token. */
export const BEARER_SECURITY = [{ bearer: [] }];

type AuthenticationHook = (request: FastifyRequest) => Promise<void>;

/** Hooks for `onRequest`, so that a request is refused before its body is read. */
interface Authentication {
  requireAccount: AuthenticationHook;
  /** Accepts a request without a token. An invalid token still gives a 401. */
  allowAnonymous: AuthenticationHook;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing or revoked', {
    'www-authenticate': 'Bearer',
  });
}

export function getTokenHash(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw createUnauthorizedError();
  return hashToken(token);
}

/** Returns the account of a request that passed `requireAccount`. */
export function getAccountId(request: FastifyRequest): string {
  if (request.accountId === null) throw createUnauthorizedError();
  return request.accountId;
}

export function createAuthentication(database: Database): Authentication {
  const findSession = database
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  const requireAccount: AuthenticationHook = async (request) => {
    const [session] = await findSession.execute({ tokenHash: getTokenHash(request) });
    if (!session) throw createUnauthorizedError();
    request.accountId = session.accountId;
  };
  const allowAnonymous: AuthenticationHook = async (request) => {
    if (request.headers.authorization !== undefined) await requireAccount(request);
  };
  return { requireAccount, allowAnonymous };
}
