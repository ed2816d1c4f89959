import { DAY_MS } from '@kosmark/domain';
import { waitFor } from '@testing-library/react-native';
import { switchUser } from '../../../../dev/testing/app/switchUser';
import { waitForSubmittedUpdate } from '../../../../dev/testing/app/updateActions';
import { SessionManager } from '../../../shared/infrastructure';
import { createPhotos, stallRequest, startOutboxTest, type OutboxTest } from './startOutboxTest';

let app: OutboxTest;

beforeEach(async () => {
  app = await startOutboxTest();
  app.device.connectivity.setOnline(false);
});

describe('Outbox', () => {
  test('uploads only the remaining 4 photos after a restart at 3 of 7', async () => {
    await app.queueUpdate({ files: createPhotos(7) });
    app.interceptPosts((_path, sendRequest) =>
      app.postedPaths.length > 3 ? stallRequest() : sendRequest(),
    );
    app.device.connectivity.setOnline(true);
    await waitFor(() => expect(app.postedPaths).toHaveLength(4));

    app.interceptPosts(null);
    await app.restartApp();

    expect((await waitForSubmittedUpdate(app.reviewer)).attachments).toHaveLength(7);
    expect(app.postedPaths.slice(4)).toEqual([...Array(4).fill('/attachments'), '/updates']);
  });

  test('neither shows nor sends an update to a second user of the phone', async () => {
    await app.queueUpdate();
    await app.getContainer().resolve(SessionManager).signOut();
    app.device.connectivity.setOnline(true);

    await switchUser(app.getContainer(), app.reviewer);
    await app.getSender().drainOutbox();

    expect(app.getRecords()).toEqual([]);
    expect(app.postedPaths).toEqual([]);
  });

  test('sends an update as its author when they sign in after a second user', async () => {
    await app.queueUpdate();
    await app.getContainer().resolve(SessionManager).signOut();
    app.device.connectivity.setOnline(true);
    await switchUser(app.getContainer(), app.reviewer);

    await switchUser(app.getContainer(), app.officer);

    expect((await waitForSubmittedUpdate(app.reviewer)).authorName).toBe('Anil Patil');
  });

  test('keeps the queue when the session expires', async () => {
    const { updateId } = await app.queueUpdate();
    await app.server.advanceTime(31 * DAY_MS);
    app.device.connectivity.setOnline(true);
    const { store } = app.getContainer().resolve(SessionManager);
    await waitFor(() => expect(store.getState().refusal).toBe('expired'));

    await switchUser(app.getContainer(), app.officer);

    const reviewer = await app.server.signIn(app.reviewer);
    expect((await waitForSubmittedUpdate(reviewer)).id).toBe(updateId);
  });

  test('delivers a queued update while the disk of the phone is full', async () => {
    const { updateId } = await app.queueUpdate({ files: createPhotos(2) });
    app.device.outboxStorage.failingWriteCount = Infinity;
    app.device.fileSystem.failingWriteCount = Infinity;

    app.device.connectivity.setOnline(true);

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  test('delivers the other updates when one row is corrupt', async () => {
    const corruptRecord = await app.queueUpdate();
    const intactRecord = await app.queueUpdate();
    await app.device.outboxStorage.setItems({
      [`${app.officer.id}:${corruptRecord.id}`]: '{"vers',
    });

    await app.restartApp();
    app.device.connectivity.setOnline(true);

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(intactRecord.updateId);
  });

  test('keeps a corrupt row and its files at launch', async () => {
    const { id } = await app.queueUpdate();
    const key = `${app.officer.id}:${id}`;
    await app.device.outboxStorage.setItems({ [key]: '{"vers' });

    await app.restartApp();

    expect(await app.device.outboxStorage.getItem(key)).toBe('{"vers');
    expect(app.listLocalFiles()).toHaveLength(1);
  });

  test('keeps every file when the rows cannot be listed at launch', async () => {
    await app.queueUpdate();
    app.device.outboxStorage.failingReadCount = Infinity;

    await app.restartApp();

    expect(app.getOutbox().store.getState().status).toBe('error');
    expect(app.listLocalFiles()).toHaveLength(1);
  });

  test('removes only the orphaned files at launch', async () => {
    await app.queueUpdate();
    const expectedPaths = app.listLocalFiles();
    const orphanPath = app.getOutbox().files.getPath('orphan.jpg');
    await app.device.fileSystem.writeFile(orphanPath, createPhotos(1)[0].bytes);

    await app.restartApp();

    expect(app.listLocalFiles()).toEqual(expectedPaths);
  });

  test('ignores a late autosave of a queued update', async () => {
    const draft = await app.queueUpdate({ remarks: 'Final remarks' });

    await app.getOutbox().saveDraft({ ...draft, remarks: 'Late remarks' });

    expect(app.getRecords()).toMatchObject([{ state: 'queued', remarks: 'Final remarks' }]);
  });

  test('ignores deleteDraft for a queued update', async () => {
    const { id } = await app.queueUpdate();

    await app.getOutbox().deleteDraft(id);

    expect(app.getRecords()).toMatchObject([{ id, state: 'queued' }]);
  });
});
