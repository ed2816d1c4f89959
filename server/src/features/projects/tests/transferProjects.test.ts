import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  createTestProject,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import {
  listAuditEntries,
  listItemIds,
  listItems,
  readTestProject,
} from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { closeTestProject } from '../../../../../dev/testing/server/updateBuilders';

function sendTransfer(caller, fromUser, toUser, projects) {
  return caller.api.post(`/users/${fromUser.id}/transfer-projects`, {
    toUserId: toUser.id,
    projectIds: projects.map(project => project.id),
  });
}

describe.each(PERSISTENCE_KINDS)('POST /users/:id/transfer-projects on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('replaces the officer and keeps the other officers', async () => {
    const { admin, reviewer, officer, unassignedOfficer, project } = await createDivision();
    await editTestProject(admin, project, { assignedOfficerIds: [officer.id, reviewer.id] });

    await sendTransfer(admin, officer, unassignedOfficer, [project]);

    const { assignedOfficers } = await readTestProject(admin, project);
    expect(assignedOfficers.map(user => user.name)).toEqual(['Vikram Shinde', 'Sunita Rao']);
  });

  test('leaves the projects that the body omits', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();
    const omittedProject = await createTestProject(admin, { assignedOfficerIds: [officer.id] });

    await sendTransfer(admin, officer, unassignedOfficer, [project]);

    expect(await listItemIds(officer, '/projects')).toEqual([omittedProject.id]);
  });

  test('does not repeat a recipient who is already assigned', async () => {
    const { admin, reviewer, officer, project } = await createDivision();
    await editTestProject(admin, project, { assignedOfficerIds: [officer.id, reviewer.id] });

    await sendTransfer(admin, officer, reviewer, [project]);

    expect((await readTestProject(admin, project)).assignedOfficerIds).toEqual([reviewer.id]);
  });

  test('notifies the recipient once when the request is replayed', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();

    await requireSuccess(sendTransfer(admin, officer, unassignedOfficer, [project]));
    await requireSuccess(sendTransfer(admin, officer, unassignedOfficer, [project]));

    expect(await listItems(unassignedOfficer, '/notifications')).toMatchObject([
      { kind: 'project_assigned', projectId: project.id },
    ]);
  });

  test('audits the previous and new officers of each project', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();

    await sendTransfer(admin, officer, unassignedOfficer, [project]);

    expect((await listAuditEntries(admin, project))[0]).toMatchObject({
      previousValues: { assignedOfficerIds: [officer.id] },
      newValues: { assignedOfficerIds: [unassignedOfficer.id] },
    });
  });

  test('answers 204 for the projects of a disabled officer', async () => {
    const { admin, officer, reviewer, project } = await createDivision();
    await requireSuccess(admin.api.patch(`/users/${officer.id}`, { active: false }));

    expect((await sendTransfer(admin, officer, reviewer, [project])).status).toBe(204);
  });

  test('transfers nothing when the last project does not exist', async () => {
    const { admin, officer, reviewer, project } = await createDivision();
    const unknownProject = { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' };

    await sendTransfer(admin, officer, reviewer, [project, unknownProject]);

    expect((await readTestProject(admin, project)).assignedOfficerIds).toEqual([officer.id]);
  });

  test('rejects a closed project as project_closed', async () => {
    const { admin, officer, reviewer, project } = await createDivision();
    await closeTestProject(officer, admin, project);

    const response = await sendTransfer(admin, officer, reviewer, [project]);

    expect(response.body.code).toBe('project_closed');
  });

  test.each(['viewer', 'officer'])('rejects the %s as the recipient', async userKey => {
    const division = await createDivision();
    const { admin, officer, project } = division;

    const response = await sendTransfer(admin, officer, division[userKey], [project]);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'toUserId' });
  });

  test('answers 404 for an unknown officer', async () => {
    const { admin, reviewer, project } = await createDivision();

    expect((await sendTransfer(admin, { id: randomUUID() }, reviewer, [project])).status).toBe(404);
  });

  test('rejects a reviewer as forbidden', async () => {
    const { officer, reviewer, project } = await createDivision();

    expect((await sendTransfer(reviewer, officer, reviewer, [project])).status).toBe(403);
  });
});
