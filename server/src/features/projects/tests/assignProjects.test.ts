import { MAX_OFFICER_COUNT } from '@kosmark/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import {
  listAuditEntries,
  listItemIds,
  listItems,
  readTestProject,
} from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { closeTestProject } from '../../../../../dev/testing/server/updateBuilders';

function sendAssignment(caller, user, projects) {
  return caller.api.post(`/users/${user.id}/assign-projects`, {
    projectIds: projects.map(project => project.id),
  });
}

describe.each(PERSISTENCE_KINDS)('POST /users/:id/assign-projects on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('lets the officer read each project', async () => {
    const { admin, unassignedOfficer, project } = await createDivision();
    const secondProject = await createTestProject(admin);

    await requireSuccess(sendAssignment(admin, unassignedOfficer, [project, secondProject]));

    const projectIds = await listItemIds(unassignedOfficer, '/projects');
    expect(projectIds.toSorted()).toEqual([project.id, secondProject.id].toSorted());
  });

  test('keeps the other officers', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();

    await requireSuccess(sendAssignment(admin, unassignedOfficer, [project]));

    const { assignedOfficerIds } = await readTestProject(admin, project);
    expect(assignedOfficerIds).toEqual([officer.id, unassignedOfficer.id]);
  });

  test('keeps both of two concurrent assignments', async () => {
    const { admin, reviewer, unassignedOfficer, project } = await createDivision();

    await Promise.all(
      [reviewer, unassignedOfficer].map(user => sendAssignment(admin, user, [project])),
    );

    expect((await readTestProject(admin, project)).assignedOfficerIds).toHaveLength(3);
  });

  test('notifies the officer once when the request is replayed', async () => {
    const { admin, unassignedOfficer, project } = await createDivision();

    await requireSuccess(sendAssignment(admin, unassignedOfficer, [project]));
    await requireSuccess(sendAssignment(admin, unassignedOfficer, [project]));

    expect(await listItems(unassignedOfficer, '/notifications')).toMatchObject([
      { kind: 'project_assigned', projectId: project.id },
    ]);
  });

  test('audits the previous and new officers', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();

    await requireSuccess(sendAssignment(admin, unassignedOfficer, [project]));

    expect((await listAuditEntries(admin, project))[0]).toMatchObject({
      previousValues: { assignedOfficerIds: [officer.id] },
      newValues: { assignedOfficerIds: [officer.id, unassignedOfficer.id] },
    });
  });

  test('assigns nothing when one project is closed', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();
    const openProject = await createTestProject(admin, { id: `00000000${randomUUID().slice(8)}` });
    await closeTestProject(officer, admin, project);

    await sendAssignment(admin, unassignedOfficer, [openProject, project]);

    expect(await listItemIds(unassignedOfficer, '/projects')).toEqual([]);
  });

  test('rejects a project that has the maximum number of officers', async () => {
    const { server, admin, officer } = await createDivision();
    const officers = await Promise.all(
      range(MAX_OFFICER_COUNT).map(() => server.createUser('field')),
    );
    const project = await createTestProject(admin, {
      assignedOfficerIds: officers.map(({ id }) => id),
    });

    const response = await sendAssignment(admin, officer, [project]);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'projectIds' });
  });

  test('rejects a viewer as the officer', async () => {
    const { admin, viewer, project } = await createDivision();

    const response = await sendAssignment(admin, viewer, [project]);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'id' });
  });

  test('answers 404 for an unknown officer', async () => {
    const { admin, project } = await createDivision();

    expect((await sendAssignment(admin, { id: randomUUID() }, [project])).status).toBe(404);
  });
});
