import type { Role, User } from '@kosmark/domain';
import { hash } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Persistence, ServerContext } from '../../../server/src/Context';
import { createPostgresPersistence } from '../../../server/src/createPostgresPersistence';
import {
  createServer,
  createServerContext,
  type ServerOptions,
} from '../../../server/src/createServer';
import { createDiskMediaStorage } from '../../../server/src/shared/media/createDiskMediaStorage';
import { createInMemoryPersistence } from '../../server/stores/createInMemoryPersistence';
import { requestSignIn } from './accountRequests';
import { requireSuccess, TestClient } from './TestClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export const PERSISTENCE_KINDS = ['postgres', 'memory'] as const;
export type PersistenceKind = (typeof PERSISTENCE_KINDS)[number];

/** A signed-in user. */
export interface TestUser extends User {
  password: string;
  refreshToken: string;
  api: TestClient;
}

export interface TestServer {
  url: string;
  /** A client without a session. */
  api: TestClient;
  persistence: Persistence;
  /** For calling a use case that has no route. */
  context: ServerContext;
  /** Null for the in-memory server. */
  database: TestDatabase | null;
  mediaDirectory: string;
  createUser(role: Role, overrides?: Partial<User>): Promise<TestUser>;
  /** Starts another session, for example after `setTime` has expired the previous one. */
  signIn(user: Pick<TestUser, 'email' | 'password'>): Promise<TestUser>;
  /** Starts another instance on the same PostgreSQL database, media and clock. Resolves its URL. */
  startInstance(): Promise<string>;
  getTime(): number;
  /** Moves the server's clock, which keeps running. */
  setTime(instant: number | string): void;
  advanceTime(durationMs: number): void;
  stop(): Promise<void>;
}

export async function signInTestUser(
  api: TestClient,
  credentials: Pick<TestUser, 'email' | 'password'>,
): Promise<TestUser> {
  const session = await requireSuccess(requestSignIn(api, credentials));
  return {
    ...session.user,
    password: credentials.password,
    refreshToken: session.refreshToken,
    api: new TestClient(api.baseUrl, session.accessToken),
  };
}

/** `configureServer` runs before the routes load, so its hooks apply to all of them. */
export async function startTestServer(
  kind: PersistenceKind,
  configureServer?: (server: FastifyInstance) => void,
): Promise<TestServer> {
  const database = kind === 'postgres' ? await createTestDatabase() : null;
  const persistence = database
    ? createPostgresPersistence(database.url)
    : createInMemoryPersistence();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kosmark-media-'));
  let clockOffsetMs = 0;
  const getTime = (): number => Date.now() + clockOffsetMs;

  const options: ServerOptions = {
    persistence,
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    tokenSecret: randomUUID(),
    getTime,
    logger: { level: 'error' },
  };
  const instances: FastifyInstance[] = [];

  function listenOnLoopback(instancePersistence: Persistence): Promise<string> {
    const server = createServer({ ...options, persistence: instancePersistence });
    instances.push(server);
    configureServer?.(server);
    return server.listen({ host: '127.0.0.1', port: 0 });
  }

  const url = await listenOnLoopback(persistence);
  const api = new TestClient(url);

  async function createUser(role: Role, overrides: Partial<User> = {}): Promise<TestUser> {
    const id = randomUUID();
    const password = randomUUID();
    const user: User = {
      id,
      name: `Test ${role}`,
      email: `${id}@test.example`,
      role,
      active: true,
      hasTemporaryPassword: false,
      createdAt: new Date(getTime()).toISOString(),
      ...overrides,
    };
    // The minimum cost shortens the tests; verification reads the cost from the hash.
    const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
    await persistence.runInTransaction(({ users }) => users.insertAccount({ user, passwordHash }));
    return signInTestUser(api, { email: user.email, password });
  }

  return {
    url,
    api,
    persistence,
    context: createServerContext(options),
    database,
    mediaDirectory,
    createUser,
    signIn: user => signInTestUser(api, user),
    startInstance() {
      if (!database) {
        throw new Error('startInstance requires the postgres persistence');
      }
      return listenOnLoopback(createPostgresPersistence(database.url));
    },
    getTime,
    setTime(instant) {
      clockOffsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      clockOffsetMs += durationMs;
    },
    async stop() {
      for (const server of instances) {
        server.server.closeAllConnections();
        await server.close();
      }
      await database?.dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
