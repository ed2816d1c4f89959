import { MINUTE_MS } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket, openSocket } from '../../../../../dev/testing/server/TestSocket';

describe.each(PERSISTENCE_KINDS)('GET /events on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;
  let user;
  let socket;

  const signOut = ({ refreshToken }) => server.api.post('/auth/logout', { refreshToken });

  async function expectOnlyUnauthorized({ closeCode, messages }) {
    expect(await closeCode).toBe(1008);
    expect(messages).toEqual([{ type: 'unauthorized' }]);
  }

  beforeEach(async () => {
    admin = await server.createUser('admin');
    user = await server.createUser('reviewer');
    socket = await openAuthenticatedSocket(user.api);
  });

  test('answers ping with pong', async () => {
    socket.sendMessage({ type: 'ping' });

    expect(await socket.waitForMessage({})).toEqual({ type: 'pong' });
  });

  test('sends no event to a socket without a valid access token', async () => {
    const anonymousSocket = await openSocket(server.api);
    await createTestProject(admin);
    await socket.waitForMessage({ type: 'record.changed' });

    anonymousSocket.sendMessage({ type: 'authenticate', accessToken: 'invalid' });

    await expectOnlyUnauthorized(anonymousSocket);
  });

  test.each([
    ['malformed JSON', 1008, '{'],
    ['an unknown message type', 1008, '{"type":"subscribe"}'],
    ['a message over 4,096 bytes', 1009, 'x'.repeat(4097)],
  ])('closes on %s with code %i', async (_name, expectedCode, payload) => {
    socket.socket.send(payload);

    expect(await socket.closeCode).toBe(expectedCode);
  });

  test.each([
    ['sign-out', () => signOut(user)],
    ['disabling', () => admin.api.patch(`/users/${user.id}`, { active: false })],
    ['a role change', () => admin.api.patch(`/users/${user.id}`, { role: 'field' })],
    [
      'a password reset',
      () => admin.api.post(`/users/${user.id}/password`, { password: randomUUID() }),
    ],
  ])('closes on %s', async (_name, revokeAccess) => {
    await revokeAccess();

    await expectOnlyUnauthorized(socket);
  });

  test('sends no event after the access token expires', async () => {
    server.advanceTime(15 * MINUTE_MS);

    await createTestProject(await server.signIn(admin));

    await expectOnlyUnauthorized(socket);
  });

  test('sends no event that commits together with the revocation', async () => {
    await server.context.runInTransaction(async transaction => {
      await transaction.sessions.deleteUserSessions(user.id);
      transaction.publishEvents([
        { type: 'access_changed', userId: user.id },
        { type: 'sync_required', audience: { group: 'all_project_readers', userIds: [] } },
      ]);
    });

    await expectOnlyUnauthorized(socket);
  });

  test("keeps delivering after the user's other session signs out", async () => {
    await requireSuccess(signOut(await server.signIn(user)));

    const { id } = await createTestProject(admin);

    expect(await socket.waitForMessage({})).toMatchObject({ type: 'record.changed', id });
  });

  test('delivers the events queued while a retained session is verified', async () => {
    await user.api.post('/auth/password', {
      currentPassword: user.password,
      newPassword: randomUUID(),
    });

    expect(await socket.waitForMessage({})).toEqual({
      type: 'record.changed',
      entity: 'user',
      id: user.id,
    });
  });
});
