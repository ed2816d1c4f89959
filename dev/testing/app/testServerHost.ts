import type { Role, User } from '@kosmark/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { registerFaultInjector } from '../../server/registerFaultInjector';
import { startTestServer, type PersistenceKind, type TestServer } from '../server/startTestServer';

// The entry point of the process that runs the app tests' servers. The server's dependencies do
// not all load under React Native's Jest preset, and here they load once for the whole run.

const serversByUrl = new Map<string, TestServer>();

/** A Jest worker that Babel blocks misses the closing of an idle connection, and then reuses it. */
function disableIdleTimeouts({ server }: FastifyInstance): void {
  server.keepAliveTimeout = 0;
  server.setTimeout(0);
}

function registerControlRoutes(router: FastifyInstance, getServer: () => TestServer): void {
  registerFaultInjector(router);
  router.post<{ Body: { role: Role; overrides?: Partial<User> } }>('/dev/users', ({ body }) =>
    getServer().createUser(body.role, body.overrides),
  );
  router.post<{ Body: { instant: number | string } }>('/dev/set-time', async ({ body }) =>
    getServer().setTime(body.instant),
  );
  router.post<{ Body: { durationMs: number } }>('/dev/advance-time', async ({ body }) =>
    getServer().advanceTime(body.durationMs),
  );
}

async function stopServer(url: string): Promise<void> {
  const server = serversByUrl.get(url);
  serversByUrl.delete(url);
  await server?.stop();
}

const host = Fastify();
disableIdleTimeouts(host);

host.post<{ Body: { kind: PersistenceKind } }>('/start', async ({ body }) => {
  const server: TestServer = await startTestServer(body.kind, router => {
    disableIdleTimeouts(router);
    registerControlRoutes(router, () => server);
  });
  serversByUrl.set(server.url, server);
  return { url: server.url };
});
host.post<{ Body: { url: string } }>('/stop', ({ body }) => stopServer(body.url));

process.on('disconnect', async () => {
  await Promise.allSettled([...serversByUrl.keys()].map(stopServer));
  process.exit();
});

void host.listen({ host: '127.0.0.1', port: 0 }).then(url => process.send?.(url));
