import { range } from 'es-toolkit';
import { requestRefresh } from '../../../dev/testing/server/accountRequests';
import { buildProjectInput, createTestProject } from '../../../dev/testing/server/projectBuilders';
import { startTestServer } from '../../../dev/testing/server/startTestServer';
import { openAuthenticatedSocket } from '../../../dev/testing/server/TestSocket';

let server;
let admin;
let socket;

beforeEach(async () => {
  server = await startTestServer('postgres', instance => {
    instance.log.level = 'silent';
  });
  admin = await server.createUser('admin');
  socket = await openAuthenticatedSocket(admin.api);
});

afterEach(() => server.stop());

describe('while the database rejects connections', () => {
  beforeEach(async () => {
    await server.database.setAcceptingConnections(false);
    await server.database.terminateConnections();
  });

  test.each([
    ['GET /health', () => server.api.get('/health')],
    ['GET /projects', () => admin.api.get('/projects')],
    ['POST /auth/refresh', () => requestRefresh(server.api, admin)],
  ])('%s answers 503 unavailable', async (_route, sendRequest) => {
    expect(await sendRequest()).toMatchObject({
      status: 503,
      body: { code: 'unavailable', message: 'The database is unavailable' },
    });
  });

  test('the server recovers when the database accepts connections again', async () => {
    await server.database.setAcceptingConnections(true);
    await socket.waitForMessage({ type: 'sync.required' });

    expect(await server.api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });
});

describe('after the database connections are terminated', () => {
  test('a socket receives sync.required and then new changes', async () => {
    await server.database.terminateConnections();
    await socket.waitForMessage({ type: 'sync.required' });

    await createTestProject(admin);

    await socket.waitForMessage({ type: 'record.changed' });
    expect(socket.messages.map(message => message.type)).toEqual([
      'sync.required',
      'record.changed',
    ]);
  });

  test('a socket whose revocation event was lost is closed', async () => {
    await server.database.runQuery('delete from sessions');

    await server.database.terminateConnections();

    await socket.closeCode;
    expect(socket.messages).toEqual([{ type: 'unauthorized' }]);
  });
});

describe('when the database connections are terminated under load', () => {
  /** Eight writers create 20 projects each, and replay a create for as long as it answers 503. */
  async function createProjectsDuringTerminations() {
    const statuses = [];
    const createWithRetries = async input => {
      const { status } = await admin.api.post('/projects', input);
      statuses.push(status);
      if (status === 503) {
        await createWithRetries(input);
      }
    };
    await Promise.all(
      range(8).map(async writerIndex => {
        for (const projectIndex of range(20)) {
          await createWithRetries(buildProjectInput());
          if (projectIndex === 2 * writerIndex) {
            await server.database.terminateConnections();
          }
        }
      }),
    );
    return statuses;
  }

  test('every failed request answers 503', async () => {
    const statuses = await createProjectsDuringTerminations();

    expect(new Set(statuses.filter(status => status >= 300))).toEqual(new Set([503]));
  });

  test('every acknowledged create is stored once, with one audit row', async () => {
    await createProjectsDuringTerminations();

    const [counts] = await server.database.runQuery(`select
      (select count(*)::int from projects) as project_count,
      (select count(*)::int from audit_log where entity = 'project') as audit_row_count`);
    expect(counts).toEqual({ project_count: 160, audit_row_count: 160 });
  });
});
