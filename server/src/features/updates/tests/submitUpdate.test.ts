import { DAY_MS } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  approveTestUpdate,
  closeTestProject,
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('POST /updates on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function sendUpdate(overrides) {
    const { officer, project } = await createDivision();
    return officer.api.post('/updates', await prepareUpdateInput(officer, project, overrides));
  }

  test('answers 201 with a submitted update by the caller', async () => {
    expect(await sendUpdate({ physicalPct: 40 })).toMatchObject({
      status: 201,
      body: { state: 'submitted', physicalPct: 40, authorName: 'Anil Patil', reviewerName: null },
    });
  });

  test('ignores author, state and distance in the body', async () => {
    const response = await sendUpdate({ authorId: randomUUID(), state: 'approved', distanceM: 9 });

    expect(response.body).toMatchObject({
      authorName: 'Anil Patil',
      state: 'submitted',
      distanceM: 0,
    });
  });

  test('embeds the attachments in the order of attachmentIds', async () => {
    const photos = ['c.jpg', 'a.jpg', 'b.jpg'].map(fileName => ({ fileName }));

    const { body } = await sendUpdate({ photos });

    expect(body.attachments.map(photo => photo.fileName)).toEqual(['c.jpg', 'a.jpg', 'b.jpg']);
  });

  test("counts the update as pending without changing the project's progress", async () => {
    const { officer, project } = await createDivision();

    await submitTestUpdate(officer, project, { physicalPct: 40 });

    expect(await readTestProject(officer, project)).toMatchObject({
      pendingUpdateCount: 1,
      physicalPct: 0,
      status: 'not_started',
    });
  });

  test('keeps lastProgressAt at the newest capture when an older one arrives later', async () => {
    const { officer, project } = await createDivision();
    const newestUpdate = await submitTestUpdate(officer, project);
    const capturedAt = new Date(Date.now() - 3 * DAY_MS).toISOString();

    await submitTestUpdate(officer, project, { capturedAt });

    expect((await readTestProject(officer, project)).lastProgressAt).toBe(newestUpdate.capturedAt);
  });

  test('accepts 10 photos and 5 documents', async () => {
    const response = await sendUpdate({ photos: Array(10).fill({}), documents: Array(5).fill({}) });

    expect(response.body.attachments).toHaveLength(15);
  });

  test('accepts 1,000 characters of remarks with surrounding spaces', async () => {
    expect((await sendUpdate({ remarks: ` ${'क'.repeat(1000)} ` })).status).toBe(201);
  });

  test.each([
    ['no attachment', { photos: [] }, 'attachmentIds'],
    ['a document without a photo', { photos: [], documents: [{}] }, 'attachmentIds'],
    ['11 photos', { photos: Array(11).fill({}) }, 'attachmentIds'],
    ['6 documents', { documents: Array(6).fill({}) }, 'attachmentIds'],
    ['9 characters of remarks after trimming', { remarks: '  123456789  ' }, 'remarks'],
    ['1,001 characters of remarks', { remarks: 'x'.repeat(1001) }, 'remarks'],
    ['remarks with a NUL character', { remarks: 'Sub-base\0 is laid' }, 'remarks'],
    ['a physicalPct of 101', { physicalPct: 101 }, 'physicalPct'],
    ['a fractional physicalPct', { physicalPct: 40.5 }, 'physicalPct'],
    ['lat without lng', { lng: null }, 'lat'],
  ])('rejects %s as validation_failed', async (_condition, overrides, field) => {
    expect(await sendUpdate(overrides)).toMatchObject({
      status: 400,
      body: { code: 'validation_failed', field },
    });
  });

  test('names only the missing ids in attachment_missing', async () => {
    const [uploadedId, missingId] = [randomUUID(), randomUUID()];

    const response = await sendUpdate({
      photos: [{ id: uploadedId }],
      attachmentIds: [uploadedId, missingId],
    });

    expect(response.body).toMatchObject({ code: 'attachment_missing', attachmentIds: [missingId] });
  });

  test("treats another user's upload as missing", async () => {
    const { officer, unassignedOfficer, project } = await createDivision();
    const input = await prepareUpdateInput(unassignedOfficer, project);

    expect((await officer.api.post('/updates', input)).body.code).toBe('attachment_missing');
  });

  test("treats another update's attachment as missing", async () => {
    const { officer, project } = await createDivision();
    const { attachmentIds } = await submitTestUpdate(officer, project);
    const input = await prepareUpdateInput(officer, project, { photos: [], attachmentIds });

    expect((await officer.api.post('/updates', input)).body.code).toBe('attachment_missing');
  });

  test.each([
    ['unassignedOfficer', 404],
    ['reviewer', 403],
    ['admin', 403],
  ])('answers the %s without an assignment with %i', async (userKey, expectedStatus) => {
    const { [userKey]: author, project } = await createDivision();
    const input = await prepareUpdateInput(author, project);

    expect((await author.api.post('/updates', input)).status).toBe(expectedStatus);
  });

  describe('with an id that was submitted before', () => {
    async function submitOnce() {
      const division = await createDivision();
      const input = await prepareUpdateInput(division.officer, division.project);
      await requireSuccess(division.officer.api.post('/updates', input));
      return { ...division, input };
    }

    test('answers a replay with 200 and the current state', async () => {
      const { officer, reviewer, input } = await submitOnce();
      await approveTestUpdate(reviewer, input);

      const response = await officer.api.post('/updates', input);

      expect(response).toMatchObject({ status: 200, body: { state: 'approved' } });
    });

    test('answers a replay with 200 after the project closed', async () => {
      const { officer, admin, project, input } = await submitOnce();
      await closeTestProject(officer, admin, project);

      expect((await officer.api.post('/updates', input)).status).toBe(200);
    });

    test('answers a replay with 200 after the author was unassigned', async () => {
      const { officer, admin, project, input } = await submitOnce();
      await editTestProject(admin, project, { assignedOfficerIds: [] });

      expect((await officer.api.post('/updates', input)).status).toBe(200);
    });

    test('rejects other content as id_conflict', async () => {
      const { officer, input } = await submitOnce();

      const response = await officer.api.post('/updates', { ...input, physicalPct: 41 });

      expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
    });

    test('rejects the same content from another user as id_conflict', async () => {
      const { unassignedOfficer, input } = await submitOnce();

      expect((await unassignedOfficer.api.post('/updates', input)).body.code).toBe('id_conflict');
    });
  });
});
