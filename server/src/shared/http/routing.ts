import { DEVICE_HEADER } from '@kosmark/domain';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { unescape } from 'node:querystring';
import type { Creation } from '../idempotency/claimRecordId';

export type Router = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_DEVICE_HEADER_LENGTH = 300;

/** Answers 201 for a new record and 200 for a replay. */
export function sendCreation<CreatedRecord>(
  reply: FastifyReply,
  { record, isReplay }: Creation<CreatedRecord>,
): FastifyReply {
  return reply.status(isReplay ? 200 : 201).send(record);
}

export function readDeviceHeader(request: FastifyRequest): string | null {
  const header = request.headers[DEVICE_HEADER];
  return typeof header === 'string'
    ? unescape(header.slice(0, MAX_DEVICE_HEADER_LENGTH)).replace(/\p{Cc}/gu, '')
    : null;
}
