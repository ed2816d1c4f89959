import { randomUUID } from 'node:crypto';
import {
  createTestPdf,
  sendUpload,
  uploadTestDocument,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  countMediaFiles,
  listAuditEntries,
  listItemIds,
  listItems,
} from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('project documents on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createDivisionWithDocument() {
    const division = await createDivision();
    const projectId = division.project.id;
    const document = await uploadTestDocument(division.officer, { projectId });
    return {
      ...division,
      document,
      documentPath: `/attachments/${document.remoteKey}`,
      listPath: `/projects/${projectId}/documents`,
    };
  }

  test('the list holds the PDFs of the project and its updates, newest first', async () => {
    const { officer, project, document, listPath } = await createDivisionWithDocument();
    const update = await submitTestUpdate(officer, project, { documents: [{}] });

    expect(await listItemIds(officer, listPath)).toEqual([update.attachmentIds[1], document.id]);
  });

  test('the list omits a PDF whose update is not submitted', async () => {
    const { officer, project } = await createDivision();
    await prepareUpdateInput(officer, project, { documents: [{}] });

    expect(await listItems(officer, `/projects/${project.id}/documents`)).toEqual([]);
  });

  test('the list answers an unassigned officer with 404', async () => {
    const { unassignedOfficer, listPath } = await createDivisionWithDocument();

    expect((await unassignedOfficer.api.get(listPath)).status).toBe(404);
  });

  test.each([
    ['reviewer', 201],
    ['unassignedOfficer', 404],
    ['viewer', 403],
  ])('an upload by the %s answers %i', async (userKey, expectedStatus) => {
    const division = await createDivision();
    const fields = { projectId: division.project.id, kind: 'document' };

    const response = await sendUpload(division[userKey], fields, createTestPdf());

    expect(response.status).toBe(expectedStatus);
  });

  test('an upload to an unreadable project stores no file', async () => {
    const { server, unassignedOfficer, project } = await createDivision();
    const initialFileCount = await countMediaFiles(server);

    await sendUpload(
      unassignedOfficer,
      { projectId: project.id, kind: 'document' },
      createTestPdf(),
    );

    expect(await countMediaFiles(server)).toBe(initialFileCount);
  });

  test('a removed document leaves the list', async () => {
    const { reviewer, documentPath, listPath } = await createDivisionWithDocument();

    await reviewer.api.delete(documentPath);

    expect(await listItems(reviewer, listPath)).toEqual([]);
  });

  test('the download of a removed document answers 404', async () => {
    const { reviewer, documentPath } = await createDivisionWithDocument();

    await reviewer.api.delete(documentPath);

    expect((await reviewer.api.get(documentPath)).status).toBe(404);
  });

  test('a repeated removal is audited once', async () => {
    const { admin, document, documentPath } = await createDivisionWithDocument();

    await requireSuccess(admin.api.delete(documentPath));
    await requireSuccess(admin.api.delete(documentPath));

    expect(await listAuditEntries(admin, document)).toMatchObject([
      { action: 'delete', previousValues: { fileName: 'measurements.pdf', sizeBytes: 1024 } },
      { action: 'create' },
    ]);
  });

  test('a replayed upload does not restore a removed document', async () => {
    const { reviewer, project } = await createDivision();
    const fields = { id: randomUUID(), projectId: project.id };
    const content = createTestPdf();
    const { remoteKey } = await uploadTestDocument(reviewer, fields, content);
    await reviewer.api.delete(`/attachments/${remoteKey}`);

    await uploadTestDocument(reviewer, fields, content);

    expect(await listItems(reviewer, `/projects/${project.id}/documents`)).toEqual([]);
  });

  test('a removal by the field officer who uploaded the document is forbidden', async () => {
    const { officer, documentPath } = await createDivisionWithDocument();

    expect((await officer.api.delete(documentPath)).status).toBe(403);
  });

  test("a removal of an update's PDF is forbidden", async () => {
    const { officer, admin, project } = await createDivision();
    const { attachments } = await submitTestUpdate(officer, project, { documents: [{}] });

    expect((await admin.api.delete(`/attachments/${attachments[1].remoteKey}`)).status).toBe(403);
  });
});
