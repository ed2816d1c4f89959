import { screen } from '@testing-library/react-native';
import { getSessionService } from '../../../../dev/testing/app/getSessionService';
import { queueTestUpdate } from '../../../../dev/testing/app/queueTestUpdate';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { pressButton, pressTab } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { editTestProject } from '../../../../dev/testing/server/projectBuilders';
import { Outbox } from '../application/Outbox';

async function openOutbox() {
  const division = await startAppDivision();
  const app = await renderSyncedApp(division.server, { user: division.officer });
  await pressTab('Outbox');
  const outbox = getSessionService(app.container, Outbox);
  const queueUpdate = () => queueTestUpdate(app.device, outbox, division.project);
  return { ...division, ...app, queueUpdate };
}

async function openRejectedUpdate() {
  const app = await openOutbox();
  await editTestProject(app.admin, app.project, { assignedOfficerIds: [] });
  await app.queueUpdate();
  await screen.findByText('Failed');
  return app;
}

async function openExhaustedUpdate() {
  const app = await openOutbox();
  await app.server.setFaults({ status: 503 });
  app.device.network.dropConnections();
  app.device.clock.stopTicking();
  await app.queueUpdate();
  for (const countdown of ['30 s', '2 min', '10 min']) {
    await screen.findByText(`Next try in ${countdown}`);
    app.device.clock.advanceTime(600_000);
  }
  await screen.findByText('The server could not be reached. Your update is safe.');
  return app;
}

describe('OutboxScreen', () => {
  test('stays available to an officer who became a viewer with an unsent update', async () => {
    const { admin, device, officer, queueUpdate } = await openOutbox();
    device.connectivity.setOnline(false);
    await queueUpdate();
    await admin.api.patch(`/users/${officer.id}`, { role: 'viewer' });

    device.connectivity.setOnline(true);
    await screen.findByText('1 project in the division', { includeHiddenElements: true });

    expect(await screen.findByText('Failed')).toBeVisible();
  });

  test('says that an update queued offline is sent on reconnection', async () => {
    const { device, queueUpdate } = await openOutbox();
    device.connectivity.setOnline(false);

    await queueUpdate();

    expect(await screen.findByText('Will be sent when you are back online')).toBeVisible();
  });

  test('offers no Delete for a queued update', async () => {
    const { device, queueUpdate } = await openOutbox();
    device.connectivity.setOnline(false);

    await queueUpdate();

    await screen.findByText('Queued');
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('shows the progress of an upload', async () => {
    const { server, queueUpdate } = await openOutbox();
    await server.setFaults({ delayMs: 20_000, pathPrefix: '/attachments' });

    await queueUpdate();

    expect(await screen.findByText('File 1 of 1 · 1 KB of 1 KB')).toBeVisible();
    expect(screen.getByText('Uploading')).toBeVisible();
  });

  test('sends an exhausted update on Retry', async () => {
    const { server } = await openExhaustedUpdate();
    await server.setFaults({ status: 503, pathPrefix: '/events' });

    await pressButton('Retry, RD/2026/014');

    expect(await screen.findByText('Your Outbox is empty')).toBeVisible();
  });

  test('offers no Move to drafts for an exhausted update', async () => {
    await openExhaustedUpdate();

    expect(screen.queryByRole('button', { name: /^Move to drafts/ })).toBeNull();
  });

  test('gives the reason of a rejection', async () => {
    await openRejectedUpdate();

    expect(screen.getByText(/^This project is no longer assigned to you/)).toBeVisible();
  });

  test('opens a moved draft of a project that is no longer assigned', async () => {
    await openRejectedUpdate();

    await pressButton('Move to drafts, RD/2026/014');
    await pressButton('Continue, RD/2026/014');

    expect(await screen.findByDisplayValue('Sub-base laid up to chainage 2+400.')).toBeVisible();
  });

  test('deletes a draft with its files after a confirmation', async () => {
    const { device } = await openRejectedUpdate();
    await pressButton('Move to drafts, RD/2026/014');

    await pressButton('Delete, RD/2026/014');
    await pressButton('Delete draft');

    expect(await screen.findByText('Your Outbox is empty')).toBeVisible();
    expect(device.fileSystem.listDescendantPaths(device.fileSystem.documentDirectory)).toEqual([]);
  });

  test.each([
    ['{"vers', 'This update cannot be read'],
    ['{"version":2}', 'Saved by a newer Kosmark'],
  ])('shows the row %s as "%s"', async (row, expectedTitle) => {
    const { device, officer, restartApp } = await openOutbox();
    await device.outboxStorage.setItems({ [`${officer.id}:row`]: row });

    await restartApp();
    await pressTab('Outbox');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('shows an error rather than an empty list when the storage cannot be read', async () => {
    const { device, restartApp } = await openOutbox();
    device.outboxStorage.failingReadCount = Infinity;

    await restartApp();
    await pressTab('Outbox');

    expect(await screen.findByText('Could not open the Outbox')).toBeVisible();
  });
});
