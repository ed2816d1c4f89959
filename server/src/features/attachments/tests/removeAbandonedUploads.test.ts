import { DAY_MS } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  createTestPdf,
  uploadTestDocument,
  uploadTestPhoto,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import {
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';
import { removeAbandonedUploads } from '../application/removeAbandonedUploads';

function runCleanupAfterDays(server, dayCount) {
  const getTime = () => Date.now() + dayCount * DAY_MS;
  return removeAbandonedUploads({ ...server.context, getTime });
}

function hasFile(server, key) {
  return existsSync(server.context.mediaStorage.getFilePath(key));
}

async function writeFileWithoutRow(server) {
  const key = randomUUID();
  await server.context.mediaStorage.writeFile(key, createTestPdf());
  return key;
}

describe.each(PERSISTENCE_KINDS)('removeAbandonedUploads on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('keeps an upload that is 29 days old', async () => {
    const { server, officer } = await createDivision();
    const { remoteKey } = await uploadTestPhoto(officer);

    await runCleanupAfterDays(server, 29);

    expect((await officer.api.get(`/attachments/${remoteKey}`)).status).toBe(200);
  });

  test('removes the photo and thumbnail of an upload that is 31 days old', async () => {
    const { server, officer } = await createDivision();
    const { remoteKey } = await uploadTestPhoto(officer);

    await runCleanupAfterDays(server, 31);

    expect([remoteKey, `${remoteKey}.thumbnail`].filter(key => hasFile(server, key))).toEqual([]);
  });

  test('keeps the photo of a submitted update', async () => {
    const { server, officer, project } = await createDivision();
    const { attachments } = await submitTestUpdate(officer, project);

    await runCleanupAfterDays(server, 31);

    expect((await officer.api.get(`/attachments/${attachments[0].remoteKey}`)).status).toBe(200);
  });

  test('makes a late update answer attachment_missing with the removed ids', async () => {
    const { server, officer, project } = await createDivision();
    const input = await prepareUpdateInput(officer, project);

    await runCleanupAfterDays(server, 31);

    expect(await officer.api.post('/updates', input)).toMatchObject({
      status: 409,
      body: { code: 'attachment_missing', attachmentIds: input.attachmentIds },
    });
  });

  test('lets a late update succeed after its ids are uploaded again', async () => {
    const { server, officer, project } = await createDivision();
    const input = await prepareUpdateInput(officer, project);
    await runCleanupAfterDays(server, 31);
    await officer.api.post('/updates', input);

    await uploadTestPhoto(officer, { id: input.attachmentIds[0], updateId: input.id });

    expect((await officer.api.post('/updates', input)).status).toBe(201);
  });

  test.each([
    ['keeps', 29, true],
    ['removes', 31, false],
  ])('%s the file of an interrupted upload after %i days', async (_result, dayCount, isKept) => {
    const { server } = await createDivision();
    const key = await writeFileWithoutRow(server);
    await server.context.mediaStorage.addPendingMarker(key);

    await runCleanupAfterDays(server, dayCount);

    expect(hasFile(server, key)).toBe(isKept);
  });

  test('keeps a file whose upload was interrupted after its commit', async () => {
    const { server, officer, project } = await createDivision();
    const { remoteKey } = await uploadTestDocument(officer, { projectId: project.id });
    await server.context.mediaStorage.addPendingMarker(remoteKey);

    await runCleanupAfterDays(server, 31);

    expect(hasFile(server, remoteKey)).toBe(true);
  });

  test('keeps a file that has neither a row nor a pending marker', async () => {
    const { server } = await createDivision();
    const key = await writeFileWithoutRow(server);

    await runCleanupAfterDays(server, 31);

    expect(hasFile(server, key)).toBe(true);
  });
});
