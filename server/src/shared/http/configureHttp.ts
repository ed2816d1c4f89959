import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@kosmark/domain';
import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { constants as zlibConstants } from 'node:zlib';
import { z } from 'zod';
import { handleError } from '../errors/handleError';
import { parseInput } from '../errors/validation';

const COMPRESSION_THRESHOLD_BYTES = 8192;

const DEFAULT_RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const setDefaultHeaders: onRequestHookHandler = (_request, reply, done) => {
  reply.headers(DEFAULT_RESPONSE_HEADERS);
  done();
};

// HTTP clients often send a content type without a body, which Fastify's parsers would reject.
const ignoreEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    headers['content-type'] = undefined;
  }
  done();
};

/** Parsing drops the fields that `schema` does not name, so no stored secret reaches a response. */
function createSerializer(schema: z.ZodType): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return response => JSON.stringify(compiledSchema.parse(response));
}

/** Sets the validation, errors, headers and compression that all routes share. */
export function configureHttp(server: FastifyInstance): void {
  server.setValidatorCompiler<z.ZodType>(({ schema }) => input => ({
    value: parseInput(schema, input ?? {}),
  }));
  server.setSerializerCompiler<z.ZodType>(({ schema }) => createSerializer(schema));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
  server.addHook('onRequest', setDefaultHeaders);
  server.addHook('onRequest', ignoreEmptyBody);
  void server.register(rateLimit, { global: false });
  void server.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    globalDecompression: false,
  });
}
