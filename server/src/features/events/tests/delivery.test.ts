import { range } from 'es-toolkit';
import {
  buildProjectInput,
  createTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess, TestClient } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';

describe.each(PERSISTENCE_KINDS)('event delivery on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;

  /** Events arrive in order, so a final marker event proves that no other is in transit. */
  async function captureChanges(user, entity, operation) {
    const socket = await openAuthenticatedSocket(user.api);
    await operation();
    await server.context.runInTransaction(async transaction =>
      transaction.publishEvents([
        { type: 'sync_required', audience: { group: null, userIds: [user.id] } },
      ]),
    );
    await socket.waitForMessage({ type: 'sync.required' });
    return socket.messages.filter(message => message.entity === entity);
  }

  beforeAll(async () => {
    admin = await server.createUser('admin');
  });

  test.each(['reviewer', 'admin', 'viewer'])(
    'an unassigned %s receives a project change',
    async role => {
      const input = buildProjectInput();

      const changes = await captureChanges(await server.createUser(role), 'project', () =>
        createTestProject(admin, input),
      );

      expect(changes).toEqual([
        { type: 'record.changed', entity: 'project', id: input.id, projectId: input.id },
      ]);
    },
  );

  test('a field officer receives only the changes of assigned projects', async () => {
    const officer = await server.createUser('field');
    const input = buildProjectInput({ assignedOfficerIds: [officer.id] });

    const changes = await captureChanges(officer, 'project', async () => {
      await createTestProject(admin);
      await createTestProject(admin, input);
    });

    expect(changes).toMatchObject([{ id: input.id }]);
  });

  test('a field officer receives their unassignment and no later change', async () => {
    const officer = await server.createUser('field');
    const { id } = await createTestProject(admin, { assignedOfficerIds: [officer.id] });

    const changes = await captureChanges(officer, 'project', async () => {
      await admin.api.patch(`/projects/${id}`, { assignedOfficerIds: [] });
      await requireSuccess(admin.api.patch(`/projects/${id}`, { name: 'Renamed work' }));
    });

    expect(changes).toMatchObject([{ id }]);
  });

  test.each([
    ['admin', 1],
    ['reviewer', 0],
    ['viewer', 0],
    ['field', 0],
  ])('role %s receives %i events for an edit of another user', async (role, expectedCount) => {
    const { id } = await server.createUser('field');

    const changes = await captureChanges(await server.createUser(role), 'user', () =>
      admin.api.patch(`/users/${id}`, { name: 'Anil Patil' }),
    );

    expect(changes).toHaveLength(expectedCount);
  });

  test('a user receives an edit of their own account', async () => {
    const user = await server.createUser('field');

    const changes = await captureChanges(user, 'user', () =>
      admin.api.patch(`/users/${user.id}`, { name: 'Anil Patil' }),
    );

    expect(changes).toEqual([{ type: 'record.changed', entity: 'user', id: user.id }]);
  });

  test('a rolled-back transaction delivers no event', async () => {
    const publishAndFail = async transaction => {
      transaction.publishEvents([
        {
          type: 'record_changed',
          change: { entity: 'user', id: admin.id },
          audience: { group: 'admins', userIds: [] },
        },
      ]);
      throw new Error('rollback');
    };

    const changes = await captureChanges(admin, 'user', () =>
      expect(server.context.runInTransaction(publishAndFail)).rejects.toThrow('rollback'),
    );

    expect(changes).toEqual([]);
  });
});

describe('event delivery across two instances', () => {
  const server = setUpTestServer('postgres');

  test('one write reaches 200 sockets on each instance', async () => {
    const admin = await server.createUser('admin');
    const clients = [
      admin.api,
      new TestClient(await server.startInstance(), admin.api.accessToken),
    ];
    const sockets = [];
    for (const index of range(400)) {
      sockets.push(await openAuthenticatedSocket(clients[index % 2]));
    }

    const project = await createTestProject(admin);

    const messages = await Promise.all(
      sockets.map(socket => socket.waitForMessage({ type: 'record.changed' })),
    );
    expect(messages.filter(message => message.id === project.id)).toHaveLength(400);
  });
});
