import { startTestServer, type PersistenceKind, type TestServer } from './startTestServer';

/** Runs a server for the surrounding `describe` block. The result is filled in by `beforeAll`. */
export function setUpTestServer(kind: PersistenceKind): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(kind));
  });
  afterAll(() => server.stop());
  return server;
}
