import { randomUUID } from 'node:crypto';
import { buildUserInput, requestSignIn } from '../../../../../dev/testing/server/accountRequests';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('POST /users on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;
  let input;

  beforeEach(async () => {
    admin = await server.createUser('admin');
    input = buildUserInput();
  });

  test('answers 201 with an active user whose password is temporary', async () => {
    expect(await admin.api.post('/users', input)).toMatchObject({
      status: 201,
      body: { name: 'Sunita Jadhav', role: 'field', active: true, hasTemporaryPassword: true },
    });
  });

  test('creates a user who can sign in', async () => {
    await admin.api.post('/users', input);

    expect((await requestSignIn(server.api, input)).status).toBe(200);
  });

  test('answers a replay with 200 and the stored record', async () => {
    await admin.api.post('/users', input);
    await admin.api.patch(`/users/${input.id}`, { name: 'Sunita More' });

    expect(await admin.api.post('/users', input)).toMatchObject({
      status: 200,
      body: { name: 'Sunita More' },
    });
  });

  test.each(['name', 'password'])(
    'rejects a used id with another %s as id_conflict',
    async field => {
      await admin.api.post('/users', input);

      const response = await admin.api.post('/users', { ...input, [field]: randomUUID() });

      expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
    },
  );

  test('rejects an email that differs only in case and surrounding spaces', async () => {
    const response = await admin.api.post('/users', {
      ...input,
      email: ` ${admin.email.toUpperCase()} `,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_email' } });
  });

  test('accepts an id again after a rejected create', async () => {
    await admin.api.post('/users', { ...input, email: admin.email });

    expect((await admin.api.post('/users', input)).status).toBe(201);
  });

  test.each([
    [9, 400],
    [10, 201],
    [128, 201],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const response = await admin.api.post('/users', { ...input, password: 'p'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  test('does not quote a rejected password', async () => {
    const { body } = await admin.api.post('/users', { ...input, password: 'abc123' });

    expect(body.message).toBe(
      'Invalid password: Too small: expected string to have >=10 characters',
    );
  });
});

describe('stored credentials', () => {
  const server = setUpTestServer('postgres');

  test('a password is stored as an Argon2id hash', async () => {
    const admin = await server.createUser('admin');
    const { body } = await admin.api.post('/users', buildUserInput());

    const [row] = await server.database.runQuery('select password_hash from users where id = $1', [
      body.id,
    ]);

    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('a refresh token is stored as its SHA-256 hash', async () => {
    const { refreshToken } = await server.createUser('field');

    const rows = await server.database.runQuery(
      "select from refresh_tokens where token_hash = encode(sha256($1), 'hex')",
      [refreshToken],
    );

    expect(rows).toHaveLength(1);
  });
});
