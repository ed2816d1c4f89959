import { ApiError } from '@kosmark/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Persistence, ServerContext } from './Context';
import { registerSignInRoutes, requireSession } from './features/auth';
import { registerEventRoutes } from './features/events';
import { registerHealthRoutes } from './features/health';
import { registerProtectedRoutes } from './registerProtectedRoutes';
import { handleError } from './shared/errors/handleError';
import { parseInput } from './shared/errors/validation';
import type { MediaStorage } from './shared/media/MediaStorage';
import { createAccessTokens } from './shared/security/accessTokens';

const MAX_JSON_BODY_BYTES = 1_048_576;

export interface ServerOptions {
  persistence: Persistence;
  mediaStorage: MediaStorage;
  tokenSecret: string;
  getTime?: () => number;
  logger?: FastifyServerOptions['logger'];
}

/** Routes load on `listen` or `ready`, so hooks that the caller adds before then apply to all. */
export function createServer({
  persistence,
  mediaStorage,
  tokenSecret,
  getTime = Date.now,
  logger = false,
}: ServerOptions): FastifyInstance {
  const server = Fastify({ logger, bodyLimit: MAX_JSON_BODY_BYTES });
  const context: ServerContext = {
    stores: persistence.stores,
    runInTransaction: persistence.runInTransaction,
    accessTokens: createAccessTokens(tokenSecret, getTime),
    mediaStorage,
    getTime,
  };

  server.setValidatorCompiler<z.ZodType>(({ schema }) => input => ({
    value: parseInput(schema, input ?? {}),
  }));
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
  server.addHook('onClose', persistence.close);

  void server.register(async router => registerHealthRoutes(router, persistence));
  void server.register(async router => registerSignInRoutes(router, context));
  void server.register(router => registerEventRoutes(router, context, persistence));
  void server.register(async router => {
    requireSession(router, context);
    await registerProtectedRoutes(router);
  });
  return server;
}
