import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import {
  createTestProject,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { listItemIds, listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('reading projects on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createTwoAssignedProjects() {
    const division = await createDivision();
    const { server, admin, officer } = division;
    server.advanceTime(1000);
    const newerProject = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
    const unassignedProject = await createTestProject(admin);
    server.advanceTime(1000);
    return { ...division, newerProject, unassignedProject };
  }

  test("GET /projects lists a field officer's assigned projects, newest first", async () => {
    const { officer, project, newerProject } = await createTwoAssignedProjects();

    expect(await listItemIds(officer, '/projects')).toEqual([newerProject.id, project.id]);
  });

  test('GET /projects moves a project with a new financial entry to the first position', async () => {
    const { admin, officer, project, newerProject } = await createTwoAssignedProjects();

    await createTestEntry(admin, project);

    expect(await listItemIds(officer, '/projects')).toEqual([project.id, newerProject.id]);
  });

  test('GET /projects ends a full last page with a null nextCursor', async () => {
    const { officer, project } = await createTwoAssignedProjects();
    const { nextCursor } = (await officer.api.get('/projects?limit=1')).body;

    const { body } = await officer.api.get(`/projects?limit=1&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ id: project.id }], nextCursor: null });
  });

  test('GET /projects?ids lists only those projects', async () => {
    const { viewer, project } = await createTwoAssignedProjects();

    expect(await listItemIds(viewer, `/projects?ids=${project.id}`)).toEqual([project.id]);
  });

  test('GET /projects?ids omits an unassigned project', async () => {
    const { officer, project, unassignedProject } = await createTwoAssignedProjects();

    const ids = await listItemIds(officer, `/projects?ids=${project.id},${unassignedProject.id}`);

    expect(ids).toEqual([project.id]);
  });

  test.each([
    ['limit=501', 'limit'],
    ['limit=0', 'limit'],
    ['cursor=invalid', 'cursor'],
    ['ids=invalid', 'ids.0'],
  ])('GET /projects?%s is validation_failed', async (query, field) => {
    const { viewer } = await createDivision();

    const { body } = await viewer.api.get(`/projects?${query}`);

    expect(body).toMatchObject({ code: 'validation_failed', field });
  });

  test('GET /projects/:id answers 404 on the first request after unassignment', async () => {
    const { admin, officer, project } = await createDivision();

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    expect((await officer.api.get(`/projects/${project.id}`)).status).toBe(404);
  });

  test('GET /projects/versions lists only readable projects', async () => {
    const { admin, officer, project } = await createDivision();
    await createTestProject(admin);

    expect(await listItems(officer, '/projects/versions')).toEqual([
      { id: project.id, version: 1 },
    ]);
  });

  test.each([
    [304, {}],
    [200, { name: 'Renamed work' }],
  ])('GET /projects/versions answers %i to its ETag after the edit %j', async (status, changes) => {
    const { admin, officer, project } = await createDivision();
    const firstResponse = await officer.api.get('/projects/versions');
    const headers = { 'if-none-match': firstResponse.headers.get('etag') };
    await editTestProject(admin, project, changes);

    const response = await officer.api.sendRequest('GET', '/projects/versions', undefined, headers);

    expect(response.status).toBe(status);
  });
});
