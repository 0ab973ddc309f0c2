import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

import type { Dependencies } from '../dependencies';

const EMAIL_ADDRESS_PATTERN = /[^\s<]+@[^\s>]+/g;

/** Omits other properties: those of database and SMTP errors hold values and addresses. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  // The message of a DrizzleQueryError lists the query's parameters.
  const source =
    error instanceof DrizzleQueryError && error.cause instanceof Error ? error.cause : error;
  const frames = (source.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  return {
    type: source.name,
    message: String(source.message).replace(EMAIL_ADDRESS_PATTERN, '[address]'),
    stack: frames.join('\n'),
  };
}

/** Logs the route pattern instead of the URL, which can hold a share code. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

export function createLoggerOptions({
  config,
  logStream,
}: Dependencies): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: logStream,
    serializers: { err: serializeError, req: serializeRequest },
  };
}
