import { MINUTE_MS } from '@kosmark/domain';
import Fastify, { LogController, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import type { Persistence, ServerContext } from './Context';
import { registerSignInRoutes, requireSession } from './features/auth';
import { registerEventRoutes } from './features/events';
import { registerHealthRoutes } from './features/health';
import { registerProtectedRoutes } from './registerProtectedRoutes';
import { serializeError } from './shared/errors/serializeError';
import { handleError } from './shared/errors/handleError';
import { configureHttp } from './shared/http/configureHttp';
import type { MediaStorage } from './shared/media/MediaStorage';
import { createAccessTokens } from './shared/security/accessTokens';

const MAX_JSON_BODY_BYTES = 1_048_576;
// A query of 500 ids exceeds Node's default of 16 KB.
const MAX_HEADER_BYTES = 32_768;
const SOCKET_INACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ServerOptions {
  persistence: Persistence;
  mediaStorage: MediaStorage;
  tokenSecret: string;
  /** The addresses whose `X-Forwarded-For` header is trusted. Defaults to loopback. */
  trustedProxies?: string[];
  getTime?: () => number;
  /** Registers plugins that must load before the routes, such as one that documents them. */
  registerPlugins?: (server: FastifyInstance) => void;
  logger?: false | Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

export function createServerContext({
  persistence,
  mediaStorage,
  tokenSecret,
  getTime = Date.now,
}: ServerOptions): ServerContext {
  return {
    stores: persistence.stores,
    runInTransaction: persistence.runInTransaction,
    accessTokens: createAccessTokens(tokenSecret, getTime),
    mediaStorage,
    getTime,
  };
}

/** Routes load on `listen` or `ready`, so hooks that the caller adds before then apply to all. */
export function createServer(options: ServerOptions): FastifyInstance {
  const { persistence, logger = false } = options;
  const context = createServerContext(options);
  const server = Fastify({
    logger: logger && { ...logger, serializers: { err: serializeError } },
    // The HTTPS proxy keeps the access log.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? 'loopback',
    bodyLimit: MAX_JSON_BODY_BYTES,
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
  });
  configureHttp(server);
  server.addHook('onClose', persistence.close);
  options.registerPlugins?.(server);

  void server.register(async router => registerHealthRoutes(router, persistence));
  void server.register(async router => registerSignInRoutes(router, context));
  void server.register(router => registerEventRoutes(router, context, persistence));
  void server.register(async router => {
    requireSession(router, context);
    await registerProtectedRoutes(router);
  });
  return server;
}
