import { DrizzleQueryError } from 'drizzle-orm';
import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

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

/** Writes one line for each request, instead of one at its start and one at its end. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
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
