import { DAY_MS, MINUTE_MS } from '@kosmark/domain';
import { waitFor } from '@testing-library/react-native';
import {
  listSubmittedUpdates,
  waitForSubmittedUpdate,
} from '../../../../dev/testing/app/updateActions';
import { runBackgroundSync } from '../../../app/bootstrap/runBackgroundSync';
import { createPhotos, stallRequest, startOutboxTest, type OutboxTest } from './startOutboxTest';

let app: OutboxTest;

beforeEach(async () => {
  app = await startOutboxTest();
});

async function exhaustAttemptsDuringOutage() {
  await app.server.setFaults({ status: 503 });
  app.device.network.dropConnections();
  const record = await app.queueUpdate();
  for (const [index, delayMs] of [30_000, 120_000, 600_000].entries()) {
    await app.waitForFailure(record.id, index + 1);
    app.device.clock.advanceTime(delayMs);
  }
  await app.waitForFailure(record.id, 4);
  return record;
}

describe('OutboxSender', () => {
  test('uploads the attachments before the update', async () => {
    await app.queueUpdate({ files: createPhotos(2) });
    await app.waitForEmptyOutbox();

    expect(app.postedPaths).toEqual(['/attachments', '/attachments', '/updates']);
  });

  test('removes the row and the files of a submitted update', async () => {
    await app.queueUpdate();
    await app.waitForEmptyOutbox();

    expect(await app.device.outboxStorage.getKeys()).toEqual([]);
    expect(app.listLocalFiles()).toEqual([]);
  });

  test('stops after the attempts at 0 s, 30 s, 2 min and 10 min', async () => {
    const { id } = await exhaustAttemptsDuringOutage();

    expect(app.postedPaths).toHaveLength(4);
    expect(app.getBackoff(id).status).toBe('exhausted');
  });

  test.each([
    ['a 403 page from a proxy', 403, '<h1>Forbidden</h1>'],
    ['a 200 HTML page', 200, '<h1>Sign in to the Wi-Fi</h1>'],
    ['a 200 JSON body that is not the update', 200, '{}'],
  ])('keeps the update queued after %s', async (_condition, status, body) => {
    app.interceptPosts(async (path, sendRequest) =>
      path === '/updates' ? new Response(body, { status }) : sendRequest(),
    );
    const { id } = await app.queueUpdate();

    await app.waitForFailure(id, 1);

    expect(app.getRecords()).toMatchObject([{ state: 'queued' }]);
    expect(app.listLocalFiles()).toHaveLength(1);
  });

  test('submits an update once when the response to it is dropped', async () => {
    app.interceptPosts(async (path, sendRequest) => {
      const response = await sendRequest();
      return path === '/updates' ? Promise.reject(new TypeError('Failed to fetch')) : response;
    });
    const { id, updateId } = await app.queueUpdate();
    await app.waitForFailure(id, 1);

    app.interceptPosts(null);
    app.device.clock.advanceTime(30_000);
    await app.waitForEmptyOutbox();

    expect(await listSubmittedUpdates(app.reviewer)).toMatchObject([{ id: updateId }]);
  });

  test('uses no attempt when the phone goes offline during an upload', async () => {
    app.interceptPosts((_path, sendRequest) => {
      app.device.connectivity.setOnline(false);
      return sendRequest();
    });
    const { id } = await app.queueUpdate();

    await waitFor(() => expect(app.postedPaths).toHaveLength(1));
    await waitFor(() => expect(app.getSender().progressStore.getState()).toEqual({}));

    expect(app.getBackoff(id)).toBeUndefined();
  });

  test('delivers on reconnection after three days offline, without a tap or a timer', async () => {
    app.device.connectivity.setOnline(false);
    const { updateId } = await app.queueUpdate();
    app.device.clock.advanceTime(3 * DAY_MS);
    await app.server.advanceTime(3 * DAY_MS);

    app.device.connectivity.setOnline(true);

    const reviewer = await app.server.signIn(app.reviewer);
    expect((await waitForSubmittedUpdate(reviewer)).id).toBe(updateId);
  });

  test('delivers when the WebSocket reopens after the server was down for 20 minutes', async () => {
    const { updateId } = await exhaustAttemptsDuringOutage();
    app.device.clock.advanceTime(7.5 * MINUTE_MS);

    await app.server.setFaults({});
    app.device.clock.advanceTime(MINUTE_MS);

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  test('retries an exhausted update when the app enters the foreground', async () => {
    const { updateId } = await exhaustAttemptsDuringOutage();
    await app.server.setFaults({ status: 503, pathPrefix: '/events' });

    app.device.appLifecycle.enterForeground();

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  test('delivers after the disk of the server was full', async () => {
    const body = JSON.stringify({ code: 'unavailable', message: 'The disk is full (ENOSPC)' });
    app.interceptPosts(async () => new Response(body, { status: 503 }));
    const { id, updateId } = await app.queueUpdate();
    await app.waitForFailure(id, 1);

    app.interceptPosts(null);
    app.device.clock.advanceTime(30_000);

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  test('delivers a later update while an earlier one is stalled', async () => {
    app.interceptPosts(stallRequest);
    await app.queueUpdate();
    await waitFor(() => expect(app.postedPaths).toHaveLength(1));

    app.interceptPosts(null);
    const { updateId } = await app.queueUpdate();

    expect((await waitForSubmittedUpdate(app.reviewer)).id).toBe(updateId);
  });

  test('sends each request once under concurrent drains', async () => {
    app.device.connectivity.setOnline(false);
    await app.queueUpdate();

    app.device.connectivity.setOnline(true);
    app.device.appLifecycle.enterForeground();
    await runBackgroundSync(app.getContainer(), new AbortController().signal);

    expect(app.postedPaths).toEqual(['/attachments', '/updates']);
  });

  test('completes the delivery within a headless background task', async () => {
    app.device.connectivity.setOnline(false);
    const { updateId } = await app.queueUpdate();
    app.device.killApp();
    app.device.connectivity.setOnline(true);

    await runBackgroundSync(app.launchContainer(), new AbortController().signal);

    expect(await listSubmittedUpdates(app.reviewer)).toMatchObject([{ id: updateId }]);
  });

  test('uploads again only the file that the server reports missing', async () => {
    app.device.connectivity.setOnline(false);
    const { id, attachments } = await app.queueUpdate({ files: createPhotos(2) });
    await app.getOutbox().markUploaded(id, attachments[0].id, 'expired-key');

    app.device.connectivity.setOnline(true);
    await app.waitForEmptyOutbox();

    expect(app.postedPaths).toEqual(['/attachments', '/updates', '/attachments', '/updates']);
  });

  test('delivers an update captured with the phone clock in 1970', async () => {
    app.device.clock.setTime(0);

    await app.queueUpdate();

    expect(await waitForSubmittedUpdate(app.reviewer)).toMatchObject({
      capturedAt: '1970-01-01T00:00:00.000Z',
      evidenceFlags: ['location_unavailable', 'clock_skew'],
    });
  });
});
