import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  createTestProject,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  prepareUpdateInput,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

const INVALID_REPLACEMENT = {
  status: 400,
  body: { code: 'validation_failed', field: 'replacesUpdateId' },
};

async function sendReplacement(author, project, predecessor, overrides = {}) {
  const fields = { replacesUpdateId: predecessor.id, ...overrides };
  return author.api.post('/updates', await prepareUpdateInput(author, project, fields));
}

describe.each(PERSISTENCE_KINDS)('POST /updates with replacesUpdateId on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createReturnedUpdate(overrides = {}) {
    const division = await createDivision();
    const update = await submitTestUpdate(division.officer, division.project, overrides);
    return { ...division, predecessor: await returnTestUpdate(division.reviewer, update) };
  }

  test('links the predecessor to its replacement', async () => {
    const { officer, project, predecessor } = await createReturnedUpdate();

    const replacement = await requireSuccess(sendReplacement(officer, project, predecessor));

    expect((await officer.api.get(`/updates/${predecessor.id}`)).body).toMatchObject({
      state: 'returned',
      replacedByUpdateId: replacement.id,
    });
  });

  test("accepts the predecessor's attachment beside a new one", async () => {
    const { officer, project, predecessor } = await createReturnedUpdate();
    const newPhoto = { id: randomUUID() };

    const { body } = await sendReplacement(officer, project, predecessor, {
      photos: [newPhoto],
      attachmentIds: [newPhoto.id, ...predecessor.attachmentIds],
    });

    expect(body.attachments).toMatchObject([newPhoto, predecessor.attachments[0]]);
  });

  test('keeps off_site when it inherits an off-site camera photo', async () => {
    const photos = [{ source: 'camera', lat: 17.9192, lng: 73.9481, accuracyM: 5 }];
    const { officer, project, predecessor } = await createReturnedUpdate({ photos });

    const { body } = await sendReplacement(officer, project, predecessor, {
      photos: [],
      attachmentIds: predecessor.attachmentIds,
    });

    expect(body.evidenceFlags).toEqual(['off_site']);
  });

  test('rejects a second replacement', async () => {
    const { officer, project, predecessor } = await createReturnedUpdate();
    await sendReplacement(officer, project, predecessor);

    expect(await sendReplacement(officer, project, predecessor)).toMatchObject(INVALID_REPLACEMENT);
  });

  test('rejects a predecessor that is not returned', async () => {
    const { officer, project } = await createDivision();
    const predecessor = await submitTestUpdate(officer, project);

    expect(await sendReplacement(officer, project, predecessor)).toMatchObject(INVALID_REPLACEMENT);
  });

  test('rejects a predecessor that does not exist', async () => {
    const { officer, project } = await createDivision();
    const predecessor = { id: randomUUID() };

    expect(await sendReplacement(officer, project, predecessor)).toMatchObject(INVALID_REPLACEMENT);
  });

  test('rejects a predecessor of another project', async () => {
    const { admin, officer, predecessor } = await createReturnedUpdate();
    const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });

    expect(await sendReplacement(officer, project, predecessor)).toMatchObject(INVALID_REPLACEMENT);
  });

  test('rejects a predecessor by another author', async () => {
    const { admin, project, predecessor } = await createReturnedUpdate();
    await editTestProject(admin, project, { assignedOfficerIds: [admin.id] });

    expect(await sendReplacement(admin, project, predecessor)).toMatchObject(INVALID_REPLACEMENT);
  });
});
