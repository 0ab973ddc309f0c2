import type { ApiErrorBody } from '@hangboard/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

/** Maps any error to the reply that a client may see. Unexpected errors are logged. */
export function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`;
    return new ApiError(413, 'bodyTooLarge', message);
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalidRequest', error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return new ApiError(500, 'internalError', 'The server could not complete the request');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, headers, code, message } = convertToApiError(error, request);
  const body: ApiErrorBody = { code, message };
  reply.code(statusCode).headers(headers).send(body);
}
