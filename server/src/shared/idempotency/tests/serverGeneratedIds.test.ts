import { randomUUID } from 'node:crypto';
import { buildUserInput } from '../../../../../dev/testing/server/accountRequests';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { buildEntryInput } from '../../../../../dev/testing/server/financeBuilders';
import { buildRegisterCsv, sendImport } from '../../../../../dev/testing/server/importBuilders';
import { buildProjectInput } from '../../../../../dev/testing/server/projectBuilders';
import { listItemIds, listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  prepareUpdateInput,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';
import { bootstrapAdmin } from '../../../features/users';

const ID_CONFLICT = { status: 409, body: { code: 'id_conflict' } };

async function importProject(admin) {
  const codePrefix = randomUUID();
  await requireSuccess(sendImport(admin, buildRegisterCsv(1, codePrefix)));
  const projects = await listItems(admin, '/projects');
  return projects.find(project => project.code.startsWith(codePrefix));
}

describe.each(PERSISTENCE_KINDS)('a create with a server-generated id on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('rejects the id of an imported project as id_conflict', async () => {
    const { admin } = await createDivision();
    const { id } = await importProject(admin);

    expect(await admin.api.post('/projects', buildProjectInput({ id }))).toMatchObject(ID_CONFLICT);
  });

  test('rejects the id of an imported update as id_conflict', async () => {
    const { admin, officer, project } = await createDivision();
    const importedProject = await importProject(admin);
    const [id] = await listItemIds(admin, `/updates?projectId=${importedProject.id}`);
    // An upload for that id is rejected, so the update inherits the photo of a returned one.
    const predecessor = await returnTestUpdate(admin, await submitTestUpdate(officer, project));
    const input = await prepareUpdateInput(officer, project, {
      id,
      replacesUpdateId: predecessor.id,
      photos: [],
      attachmentIds: predecessor.attachmentIds,
    });

    expect(await officer.api.post('/updates', input)).toMatchObject(ID_CONFLICT);
  });

  test('rejects the id of an imported financial entry as id_conflict', async () => {
    const { admin, project } = await createDivision();
    const importedProject = await importProject(admin);
    const [id] = await listItemIds(admin, `/financial-entries?projectId=${importedProject.id}`);

    const response = await admin.api.post('/financial-entries', buildEntryInput(project, { id }));

    expect(response).toMatchObject(ID_CONFLICT);
  });

  test('rejects the id of an admin from the command line as id_conflict', async () => {
    const { server, admin } = await createDivision();
    const credentials = buildUserInput();
    await bootstrapAdmin(server.persistence, credentials, new Date().toISOString());
    const { id } = await server.signIn(credentials);

    expect(await admin.api.post('/users', buildUserInput({ id }))).toMatchObject(ID_CONFLICT);
  });
});
