import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildUserInput } from '../../../dev/testing/server/accountRequests';
import { createTestProject } from '../../../dev/testing/server/projectBuilders';
import { createEmptyDatabase } from '../../../dev/testing/server/testDatabase';
import { TestDeployment } from '../../../dev/testing/server/TestDeployment';

let deployment;

beforeAll(async () => {
  deployment = await TestDeployment.createDeployment();
});

afterEach(() => deployment.stopProcesses());

afterAll(() => deployment.removeDeployment());

async function runToExit(...commandArguments) {
  const command = deployment.startCommand(...commandArguments);
  return { exitCode: await command.exitCode, output: command.output.trim() };
}

test('the build contains only server and domain sources', () => {
  const { sources } = JSON.parse(readFileSync(path.join(deployment.distDirectory, 'main.js.map')));
  const repositoryRoot = path.join(__dirname, '../../..');

  const rootDirectories = sources.map(
    source =>
      path.relative(repositoryRoot, path.join(deployment.distDirectory, source)).split(path.sep)[0],
  );

  expect(new Set(rootDirectories)).toEqual(new Set(['domain', 'server']));
});

describe('server:start', () => {
  test.each([
    [{ TOKEN_SECRET: 'short' }, /^TOKEN_SECRET must have at least 32 characters$/],
    [{ MEDIA_DIRECTORY: __filename }, /^MEDIA_DIRECTORY is unusable: EEXIST/],
  ])(
    'exits with status 1 and names the invalid variable (%#)',
    async (overrides, expectedOutput) => {
      expect(await runToExit('main', overrides)).toEqual({
        exitCode: 1,
        output: expect.stringMatching(expectedOutput),
      });
    },
  );

  test('rejects a database that lacks migrations', async () => {
    const database = await createEmptyDatabase();

    const { output } = await runToExit('main', { DATABASE_URL: database.url });

    await database.dropDatabase();
    expect(output).toMatch(
      /^DATABASE_URL is unusable: the database has 0 of \d+ migrations; run npm run db:migrate$/,
    );
  });

  test('renders a report in the built worker', async () => {
    const admin = await deployment.createAdmin((await deployment.startServer()).api);
    const project = await createTestProject(admin);

    const { body } = await admin.api.get(`/projects/${project.id}/report`);

    expect(body.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test('names PORT when it is in use', async () => {
    const { api } = await deployment.startServer();

    const { output } = await runToExit('main', { PORT: new URL(api.baseUrl).port });

    expect(output).toMatch(/^HOST or PORT is unusable: listen EADDRINUSE/);
  });
});

describe('db:migrate', () => {
  test('succeeds twice in parallel on an empty database', async () => {
    const database = await createEmptyDatabase();
    const overrides = { DATABASE_URL: database.url };

    const results = await Promise.all([
      runToExit('migrate', overrides),
      runToExit('migrate', overrides),
    ]);

    await database.dropDatabase();
    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  });
});

describe('admin:create', () => {
  const IDENTITY_ARGUMENTS = ['--name', 'Meera Kulkarni', '--email', 'meera@test.example'];

  test('creates an admin who can sign in', async () => {
    const { api } = await deployment.startServer();

    expect(await deployment.createAdmin(api)).toMatchObject({
      role: 'admin',
      hasTemporaryPassword: false,
    });
  });

  test.each([
    ['', 'ADMIN_PASSWORD is not set, and standard input is not a terminal'],
    ['short', 'Invalid password: Too small: expected string to have >=10 characters'],
  ])('rejects ADMIN_PASSWORD=%j', async (password, expectedOutput) => {
    const result = await runToExit('createAdmin', { ADMIN_PASSWORD: password }, IDENTITY_ARGUMENTS);

    expect(result).toEqual({ exitCode: 1, output: expectedOutput });
  });
});

describe('a failed query whose parameters hold a password hash', () => {
  let response;
  let logLine;

  beforeAll(async () => {
    const { api, serverProcess } = await deployment.startServer();
    const admin = await deployment.createAdmin(api);
    await deployment.database.runQuery("alter table users add check (name <> 'Rejected')");

    response = await admin.api.post('/users', buildUserInput({ name: 'Rejected' }));
    logLine = await serverProcess.waitForOutput(/.*"level":50.*\n/);
  });

  test('answers internal_error without the SQL', () => {
    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'The server failed to process the request',
    });
  });

  test('logs the route and the PostgreSQL error code', () => {
    expect(JSON.parse(logLine)).toMatchObject({
      method: 'POST',
      route: '/users',
      err: { code: '23514' },
    });
  });

  test('logs neither the hash nor the access token', () => {
    expect(logLine).not.toMatch(/\$argon2|Bearer|eyJ/);
  });
});
