import sharp from 'sharp';
import {
  createTestJpeg,
  uploadTestDocument,
  uploadTestPhoto,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { submitTestUpdate } from '../../../../../dev/testing/server/updateBuilders';

async function downloadThumbnail(uploader, content) {
  const { remoteKey } = await uploadTestPhoto(uploader, {}, content);
  return requireSuccess(uploader.api.get(`/attachments/${remoteKey}?variant=thumbnail`));
}

describe.each(PERSISTENCE_KINDS)('GET /attachments/:key on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('answers with the uploaded bytes', async () => {
    const { officer } = await createDivision();
    const content = await createTestJpeg();
    const { remoteKey } = await uploadTestPhoto(officer, {}, content);

    expect((await officer.api.get(`/attachments/${remoteKey}`)).body).toEqual(content);
  });

  test('forbids content sniffing and HTTP caching', async () => {
    const { officer } = await createDivision();
    const { remoteKey } = await uploadTestPhoto(officer);

    const { headers } = await officer.api.get(`/attachments/${remoteKey}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
      'cache-control': expect.stringContaining('no-store'),
    });
  });

  test('percent-encodes the file name in content-disposition', async () => {
    const { officer, project } = await createDivision();
    const fields = { projectId: project.id, fileName: 'न "a"\r\n(1).pdf' };
    const { remoteKey } = await uploadTestDocument(officer, fields);

    const { headers } = await officer.api.get(`/attachments/${remoteKey}`);

    expect(headers.get('content-disposition')).toBe(
      "inline; filename*=UTF-8''%E0%A4%A8%20%22a%22%0D%0A%281%29.pdf",
    );
  });

  test('keeps the thumbnail of an incompressible photo under 25 KB', async () => {
    const { officer } = await createDivision();

    const thumbnail = await downloadThumbnail(officer, await createTestJpeg(400, 400));

    expect(thumbnail.length).toBeLessThan(25_000);
  });

  test('rotates the thumbnail by the EXIF orientation', async () => {
    const { officer } = await createDivision();
    const image = sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey' } });
    const content = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const thumbnail = await downloadThumbnail(officer, content);

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  test('rejects the thumbnail variant of a document as validation_failed', async () => {
    const { officer, project } = await createDivision();
    const { remoteKey } = await uploadTestDocument(officer, { projectId: project.id });

    const response = await officer.api.get(`/attachments/${remoteKey}?variant=thumbnail`);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'variant' });
  });

  test('hides an upload from an administrator until its update exists', async () => {
    const { officer, admin } = await createDivision();
    const { remoteKey } = await uploadTestPhoto(officer);

    expect((await admin.api.get(`/attachments/${remoteKey}`)).status).toBe(404);
  });

  test("serves a submitted update's photo to a viewer", async () => {
    const { officer, viewer, project } = await createDivision();
    const { attachments } = await submitTestUpdate(officer, project);

    expect((await viewer.api.get(`/attachments/${attachments[0].remoteKey}`)).status).toBe(200);
  });

  test('answers an unassigned officer with a 404 that names only the key', async () => {
    const { officer, unassignedOfficer, project } = await createDivision();
    const { remoteKey } = await uploadTestDocument(officer, { projectId: project.id });

    expect((await unassignedOfficer.api.get(`/attachments/${remoteKey}`)).body).toEqual({
      code: 'not_found',
      message: `No attachment with id ${remoteKey} exists or is readable`,
    });
  });

  test('hides a submitted photo from its uploader after unassignment', async () => {
    const { officer, admin, project } = await createDivision();
    const { attachments } = await submitTestUpdate(officer, project);
    await editTestProject(admin, project, { assignedOfficerIds: [] });

    expect((await officer.api.get(`/attachments/${attachments[0].remoteKey}`)).status).toBe(404);
  });
});
