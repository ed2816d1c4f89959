import type { FastifyInstance } from 'fastify';
import { access, constants, mkdir } from 'node:fs/promises';
import { scheduleCleanup } from './cleanup';
import { createPostgresPersistence } from './createPostgresPersistence';
import { createServer, createServerContext, type ServerOptions } from './createServer';
import { attributeFailure, runCommand } from './shared/commands';
import { readConfig, serverConfigSchema } from './shared/config';
import { assertDatabaseMigrated } from './shared/database/migrateDatabase';
import { createDiskMediaStorage } from './shared/media/createDiskMediaStorage';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  await access(mediaDirectory, constants.W_OK);
}

async function shutDownServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down after the requests in progress');
  // Without this, a connection would stay open after its last response and delay the exit.
  server.server.keepAliveTimeout = 1;
  setTimeout(() => {
    server.log.error(`Requests were still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

runCommand(async () => {
  const config = readConfig(serverConfigSchema, process.env);
  await attributeFailure('MEDIA_DIRECTORY', prepareMediaDirectory(config.MEDIA_DIRECTORY));
  await attributeFailure('DATABASE_URL', assertDatabaseMigrated(config.DATABASE_URL));

  const options: ServerOptions = {
    persistence: createPostgresPersistence(config.DATABASE_URL),
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    tokenSecret: config.TOKEN_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
    logger: { level: 'info' },
  };
  const server = createServer(options);
  scheduleCleanup(server, createServerContext(options));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void shutDownServer(server));
  }
  await server.ready();
  await attributeFailure('HOST or PORT', server.listen({ host: config.HOST, port: config.PORT }));
});
