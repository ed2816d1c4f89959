import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@kosmark/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createUnavailableError, isDatabaseOutage } from './databaseErrors';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseOutage(error)) {
    return createUnavailableError();
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new ApiError('unavailable', 'The media storage is full');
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
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500 && !(error instanceof ApiError)) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      message,
    );
  }
  if (details.retryAfter !== undefined) {
    reply.header('retry-after', details.retryAfter);
  }
  return reply.status(status).send({ code, message, ...details });
}
