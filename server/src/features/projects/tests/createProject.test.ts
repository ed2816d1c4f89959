import {
  buildProjectInput,
  createTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('POST /projects on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;

  beforeAll(async () => {
    admin = await server.createUser('admin');
  });

  test('answers 201 with a not_started project and the default radius', async () => {
    const response = await admin.api.post('/projects', buildProjectInput());

    expect(response).toMatchObject({
      status: 201,
      body: {
        status: 'not_started',
        physicalPct: 0,
        sanctionedCost: '10000000.00',
        siteRadiusM: 300,
      },
    });
  });

  test('embeds the names of the assigned officers', async () => {
    const officer = await server.createUser('field', { name: 'Anil Patil' });

    const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });

    expect(project.assignedOfficers).toEqual([{ id: officer.id, name: 'Anil Patil' }]);
  });

  test('answers a replay with 200 and the stored record', async () => {
    const input = buildProjectInput();
    await admin.api.post('/projects', input);
    await admin.api.patch(`/projects/${input.id}`, { name: 'Renamed work' });

    const response = await admin.api.post('/projects', input);

    expect(response).toMatchObject({ status: 200, body: { name: 'Renamed work' } });
  });

  test('rejects a used id with other content as id_conflict', async () => {
    const project = await createTestProject(admin);

    const response = await admin.api.post('/projects', buildProjectInput({ id: project.id }));

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test('rejects a code that differs only in case and surrounding spaces', async () => {
    await createTestProject(admin, { code: 'RD/2026/014' });

    const response = await admin.api.post(
      '/projects',
      buildProjectInput({ code: ' rd/2026/014 ' }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_code' } });
  });

  test('names the parameter and value of a targetDate before startDate', async () => {
    const input = buildProjectInput({ startDate: '2026-07-01', targetDate: '2026-06-30' });

    const response = await admin.api.post('/projects', input);

    expect(response.body.message).toBe(
      'Invalid targetDate "2026-06-30": must not be before startDate',
    );
  });

  test('rejects a sanctionedCost of zero as validation_failed', async () => {
    const response = await admin.api.post('/projects', buildProjectInput({ sanctionedCost: '0' }));

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'validation_failed', field: 'sanctionedCost' },
    });
  });

  test('rejects a viewer in assignedOfficerIds as validation_failed', async () => {
    const viewer = await server.createUser('viewer');
    const input = buildProjectInput({ assignedOfficerIds: [viewer.id] });

    const { body } = await admin.api.post('/projects', input);

    expect(body).toMatchObject({ code: 'validation_failed', field: 'assignedOfficerIds' });
  });

  test('stores nothing when an assigned officer is a viewer', async () => {
    const viewer = await server.createUser('viewer');
    const input = buildProjectInput({ assignedOfficerIds: [viewer.id] });

    await admin.api.post('/projects', input);

    expect((await admin.api.get(`/projects?ids=${input.id}`)).body.items).toEqual([]);
  });
});
