import type { ProgressUpdate } from '@kosmark/domain';
import { createSamplePdf } from '../../../../dev/adapters/sampleFiles';
import { waitForSubmittedUpdate } from '../../../../dev/testing/app/updateActions';
import { editTestProject } from '../../../../dev/testing/server/projectBuilders';
import { closeTestProject } from '../../../../dev/testing/server/updateBuilders';
import type { OutboxRecord } from '../application/outboxRecord';
import { createPhotos, startOutboxTest, type OutboxTest } from './startOutboxTest';

let app: OutboxTest;

beforeEach(async () => {
  app = await startOutboxTest();
  app.device.connectivity.setOnline(false);
});

function assignOfficers(assignedOfficerIds: string[]) {
  return editTestProject(app.admin, app.project, { assignedOfficerIds });
}

function reconnectAndWaitForRejection() {
  app.device.connectivity.setOnline(true);
  return app.waitForRejection();
}

/** Resolves after reassigning the officer, so that a retry can succeed. */
async function queueRejectedUpdate() {
  const record = await app.queueUpdate();
  await assignOfficers([]);
  await reconnectAndWaitForRejection();
  await assignOfficers([app.officer.id]);
  return record;
}

describe('a queued update', () => {
  test('fails with not_found after the officer is unassigned', async () => {
    await app.queueUpdate();
    await assignOfficers([]);

    expect(await reconnectAndWaitForRejection()).toBe('not_found');
  });

  test('fails with project_closed after the project is closed', async () => {
    await app.queueUpdate();
    await closeTestProject(app.officer, app.admin, app.project);

    expect(await reconnectAndWaitForRejection()).toBe('project_closed');
  });

  test('fails with unsupported_file_type when a photo is not a JPEG', async () => {
    await app.queueUpdate({ files: [{ kind: 'photo', bytes: createSamplePdf('Report') }] });

    expect(await reconnectAndWaitForRejection()).toBe('unsupported_file_type');
  });

  test('fails with local_file_missing when its file is absent', async () => {
    await app.queueUpdate();
    await app.device.fileSystem.removePath(app.listLocalFiles()[0]);

    expect(await reconnectAndWaitForRejection()).toBe('local_file_missing');
  });

  test('fails with local_file_missing when the content of its file has changed', async () => {
    await app.queueUpdate();
    await app.device.fileSystem.writeFile(app.listLocalFiles()[0], createPhotos(1)[0].bytes);

    expect(await reconnectAndWaitForRejection()).toBe('local_file_missing');
  });
});

describe('a rejected update', () => {
  test('is not sent by a restart or a drain', async () => {
    await queueRejectedUpdate();

    await app.restartApp();
    await app.getSender().drainOutbox();

    expect(app.postedPaths).toEqual(['/attachments', '/updates']);
  });

  test('is submitted under its original id by retryRecord', async () => {
    const { id, updateId } = await queueRejectedUpdate();

    await app.getSender().retryRecord(id);

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  describe('that is queued again after moveToDrafts', () => {
    let rejectedRecord: OutboxRecord;
    let update: ProgressUpdate;

    beforeEach(async () => {
      rejectedRecord = await queueRejectedUpdate();
      await app.getOutbox().moveToDrafts(rejectedRecord.id);
      await app.getOutbox().saveDraft(app.getRecords()[0], 'queued');
      update = await waitForSubmittedUpdate(app.reviewer);
    });

    test('has a new update id', () => {
      expect(update.id).not.toBe(rejectedRecord.updateId);
    });

    test('has new attachment ids', () => {
      expect(update.attachmentIds).not.toContain(rejectedRecord.attachments[0].id);
    });

    test('keeps the content of its files', () => {
      expect(update.attachments).toMatchObject([{ sha256: rejectedRecord.attachments[0].sha256 }]);
    });
  });

  test('keeps only its intact files after moveToDrafts', async () => {
    const { id, attachments } = await app.queueUpdate({ files: createPhotos(2) });
    await app.device.fileSystem.removePath(app.listLocalFiles()[0]);
    await reconnectAndWaitForRejection();

    await app.getOutbox().moveToDrafts(id);

    expect(app.getRecords()).toMatchObject([
      { state: 'draft', attachments: [{ sha256: attachments[1].sha256 }] },
    ]);
  });
});
