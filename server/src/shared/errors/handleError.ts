import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@kosmark/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('body_too_large', 'The JSON body exceeds 1 MB');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  return new ApiError('internal_error', 'The server failed to process the request');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, details } = convertToApiError(error);
  if (code === 'internal_error') {
    // Drizzle's message quotes the query parameters, which can include password and token hashes.
    request.log.error({ err: error instanceof DrizzleQueryError ? error.cause : error });
  }
  return reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message, ...details });
}
