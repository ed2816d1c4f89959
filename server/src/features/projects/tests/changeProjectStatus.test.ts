import { DAY_MS } from '@kosmark/domain';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { stallTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import {
  closeTestProject,
  createApprovedUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

function sendTransition(user, project, transition, remarks = 'No funds') {
  return user.api.post(`/projects/${project.id}/${transition}`, { remarks });
}

describe.each(PERSISTENCE_KINDS)('project status transitions on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createProjectAtPct(physicalPct) {
    const division = await createDivision();
    await createApprovedUpdate(division.officer, division.admin, division.project, { physicalPct });
    return division;
  }

  test('stall stores the remarks', async () => {
    const { admin, project } = await createDivision();

    const { body } = await sendTransition(admin, project, 'stall', 'No funds');

    expect(body).toMatchObject({ status: 'stalled', stallRemarks: 'No funds' });
  });

  test('stall with blank remarks is validation_failed', async () => {
    const { admin, project } = await createDivision();

    const { body } = await sendTransition(admin, project, 'stall', ' ');

    expect(body).toMatchObject({ code: 'validation_failed', field: 'remarks' });
  });

  test('stall by a reviewer is forbidden', async () => {
    const { reviewer, project } = await createDivision();

    expect((await sendTransition(reviewer, project, 'stall')).status).toBe(403);
  });

  test.each([
    [0, 'not_started'],
    [40, 'in_progress'],
  ])('resume at %i%% gives %s without stall details', async (physicalPct, status) => {
    const { admin, project } = await createProjectAtPct(physicalPct);
    await stallTestProject(admin, project);

    const { body } = await sendTransition(admin, project, 'resume');

    expect(body).toMatchObject({ status, stalledAt: null, stallRemarks: null });
  });

  test('close makes a completed project closed', async () => {
    const { admin, project } = await createProjectAtPct(100);

    expect((await sendTransition(admin, project, 'close')).body.status).toBe('closed');
  });

  test('close makes the project read-only', async () => {
    const { admin, officer, project } = await createDivision();
    await closeTestProject(officer, admin, project);

    const response = await admin.api.patch(`/projects/${project.id}`, { name: 'Renamed work' });

    expect(response).toMatchObject({ status: 409, body: { code: 'project_closed' } });
  });

  test('reopen makes a closed project completed', async () => {
    const { admin, officer, project } = await createDivision();
    await closeTestProject(officer, admin, project);

    expect((await sendTransition(admin, project, 'reopen')).body.status).toBe('completed');
  });

  test.each([
    ['stall', 100],
    ['resume', 40],
    ['close', 99],
    ['reopen', 100],
  ])('%s of an open project at %i%% is invalid_transition', async (transition, physicalPct) => {
    const { admin, project } = await createProjectAtPct(physicalPct);

    const response = await sendTransition(admin, project, transition);

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_transition' } });
  });
});

describe('status history on postgres', () => {
  const createDivision = setUpTestDivisions('postgres');

  function listStatusChanges(server, project) {
    return server.database.runQuery(
      'select status, effective_at from status_changes where project_id = $1 order by id',
      [project.id],
    );
  }

  test('holds one row for each change of status, in order', async () => {
    const { server, admin, officer, project } = await createDivision();
    await createApprovedUpdate(officer, admin, project, { physicalPct: 20 });
    await createApprovedUpdate(officer, admin, project, { physicalPct: 40 });
    await stallTestProject(admin, project);
    await closeTestProject(officer, admin, project);

    const rows = await listStatusChanges(server, project);

    expect(rows.map(row => row.status)).toEqual(['in_progress', 'stalled', 'completed', 'closed']);
  });

  test("dates a change by approval with the update's capture time", async () => {
    const { server, admin, officer, project } = await createDivision();
    const capturedAt = new Date(Date.now() - 20 * DAY_MS).toISOString();
    await createApprovedUpdate(officer, admin, project, { capturedAt });

    const [row] = await listStatusChanges(server, project);

    expect(row.effective_at.toISOString()).toBe(capturedAt);
  });
});
