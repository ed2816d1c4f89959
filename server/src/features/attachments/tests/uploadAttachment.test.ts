import { randomUUID } from 'node:crypto';
import {
  createTestJpeg,
  createTestPdf,
  sendUpload,
  uploadTestPhoto,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { countMediaFiles } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { submitTestUpdate } from '../../../../../dev/testing/server/updateBuilders';

const CAMERA_FIELDS = {
  capturedAt: '2026-01-08T09:32:00+05:30',
  lat: 17.9012,
  lng: 73.9481,
  accuracyM: 6,
};

describe.each(PERSISTENCE_KINDS)('POST /attachments on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('answers 201 with the size, digest and type of the content', async () => {
    const { officer } = await createDivision();
    const fields = { updateId: randomUUID(), kind: 'document' };

    const response = await sendUpload(officer, fields, Buffer.from('%PDF-1.4'));

    expect(response).toMatchObject({
      status: 201,
      body: {
        fileName: 'measurements.pdf',
        mime: 'application/pdf',
        sizeBytes: 8,
        sha256: 'e16fa5d9b51928755db85b917f0297babaf22c7a47e97d9212adab56e61ba04e',
        projectId: null,
        uploaderName: 'Anil Patil',
      },
    });
  });

  test('keeps the time and position of a camera photo', async () => {
    const { officer } = await createDivision();

    const photo = await uploadTestPhoto(officer, { source: 'camera', ...CAMERA_FIELDS });

    expect(photo).toMatchObject({
      source: 'camera',
      capturedAt: '2026-01-08T04:02:00.000Z',
      lat: 17.9012,
      lng: 73.9481,
      accuracyM: 6,
    });
  });

  test('discards the time and position of a gallery photo', async () => {
    const { officer } = await createDivision();

    const photo = await uploadTestPhoto(officer, { source: 'gallery', ...CAMERA_FIELDS });

    expect(photo).toMatchObject({ source: 'gallery', capturedAt: null, lat: null, lng: null });
  });

  test('answers a replay with 200 and the stored remoteKey', async () => {
    const { officer } = await createDivision();
    const content = await createTestJpeg();
    const fields = { id: randomUUID(), updateId: randomUUID(), kind: 'photo' };
    const { remoteKey } = await uploadTestPhoto(officer, fields, content);

    const response = await sendUpload(officer, fields, content);

    expect(response).toMatchObject({ status: 200, body: { remoteKey } });
  });

  test('keeps one photo and one thumbnail after a replay', async () => {
    const { server, officer } = await createDivision();
    const content = await createTestJpeg();
    const fields = { id: randomUUID(), updateId: randomUUID() };
    const initialFileCount = await countMediaFiles(server);

    await uploadTestPhoto(officer, fields, content);
    await uploadTestPhoto(officer, fields, content);

    expect((await countMediaFiles(server)) - initialFileCount).toBe(2);
  });

  test('answers a replay with 200 after the update was submitted', async () => {
    const { officer, project } = await createDivision();
    const content = await createTestJpeg();
    const update = await submitTestUpdate(officer, project, { photos: [{ content }] });
    const fields = { id: update.attachmentIds[0], updateId: update.id, kind: 'photo' };

    expect((await sendUpload(officer, fields, content)).status).toBe(200);
  });

  test('rejects a used id with another file as id_conflict', async () => {
    const { officer } = await createDivision();
    const fields = { id: randomUUID(), updateId: randomUUID(), kind: 'photo' };
    await uploadTestPhoto(officer, fields);

    const response = await sendUpload(officer, fields, await createTestJpeg());

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test("rejects a copy of another user's upload as id_conflict", async () => {
    const { officer, unassignedOfficer } = await createDivision();
    const content = await createTestJpeg();
    const fields = { id: randomUUID(), updateId: randomUUID(), kind: 'photo' };
    await uploadTestPhoto(officer, fields, content);

    const response = await sendUpload(unassignedOfficer, fields, content);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test('rejects a new file for a submitted update as id_conflict', async () => {
    const { officer, project } = await createDivision();
    const update = await submitTestUpdate(officer, project);
    const fields = { updateId: update.id, kind: 'document' };

    const response = await sendUpload(officer, fields, createTestPdf());

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test('rejects a viewer as forbidden', async () => {
    const { viewer } = await createDivision();
    const fields = { updateId: randomUUID(), kind: 'document' };

    expect((await sendUpload(viewer, fields, createTestPdf())).status).toBe(403);
  });

  test.each([
    ['neither updateId nor projectId', { updateId: undefined }, 'updateId'],
    ['both updateId and projectId', { projectId: randomUUID() }, 'updateId'],
    ['a photo for a project', { updateId: undefined, projectId: randomUUID() }, 'kind'],
    ['an unknown kind', { kind: 'video' }, 'kind'],
    ['lat without lng', { lat: 17.9 }, 'lat'],
    ['a fileName of 256 characters', { fileName: 'x'.repeat(256) }, 'fileName'],
  ])('rejects %s as validation_failed', async (_condition, overrides, field) => {
    const { officer } = await createDivision();
    const fields = { updateId: randomUUID(), kind: 'photo', ...overrides };

    const response = await sendUpload(officer, fields, await createTestJpeg());

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', field } });
  });

  test('rejects a form without a file as validation_failed', async () => {
    const { officer } = await createDivision();
    const form = new FormData();
    form.append('kind', 'photo');

    const response = await officer.api.post('/attachments', form);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'file' });
  });

  test('rejects a JSON body as validation_failed', async () => {
    const { officer } = await createDivision();

    const response = await officer.api.post('/attachments', { kind: 'photo' });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });
});
