import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/adapters/FakeDevice';
import { createRecordingDevice } from '../../../dev/testing/app/createRecordingDevice';
import { getSessionService } from '../../../dev/testing/app/getSessionService';
import { renderSyncedApp } from '../../../dev/testing/app/renderApp';
import { openProject } from '../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../dev/testing/app/startAppDivision';
import { createTestEntry } from '../../../dev/testing/server/financeBuilders';
import { createTestProject, editTestProject } from '../../../dev/testing/server/projectBuilders';
import { Synchronizer } from '../../shared/infrastructure';

async function startSyncedApp(role: 'officer' | 'reviewer' = 'officer') {
  const division = await startAppDivision();
  const { device, requests } = createRecordingDevice();
  const app = await renderSyncedApp(division.server, { user: division[role], device });
  const synchronizer = getSessionService(app.container, Synchronizer);
  requests.length = 0;
  return { ...division, ...app, requests, synchronizer };
}

async function serializeCache({ cacheStorage }: FakeDevice) {
  return JSON.stringify(await cacheStorage.getItems(await cacheStorage.getKeys()));
}

describe('live changes', () => {
  test('refetch only the changed project', async () => {
    const { admin, project, requests } = await startSyncedApp('reviewer');

    await editTestProject(admin, project, { name: 'Renamed work' });
    await screen.findByText('Renamed work');

    expect(requests.map(({ path }) => path).filter(path => path.startsWith('/projects'))).toEqual([
      `/projects?ids=${project.id}&limit=1`,
    ]);
  });

  test('are coalesced into one request when they arrive in a burst', async () => {
    const { project, requests, synchronizer } = await startSyncedApp('reviewer');

    await Promise.all(
      Array.from({ length: 50 }, () =>
        synchronizer.applyChanges([{ entity: 'project', id: project.id }]),
      ),
    );

    expect(requests.filter(({ path }) => path.startsWith('/projects'))).toHaveLength(1);
  });

  test('replace an open project from which the officer is unassigned', async () => {
    const { admin, project } = await startSyncedApp();
    await openProject(project.code);

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    expect(await screen.findByText('This project is no longer available')).toBeVisible();
  });

  test('show the whole division after a promotion to reviewer', async () => {
    const { admin, officer } = await startSyncedApp();
    await createTestProject(admin, { code: 'BR/2026/001' });

    await admin.api.patch(`/users/${officer.id}`, { role: 'reviewer' });

    expect(await screen.findByText('BR/2026/001')).toBeVisible();
  });

  test('are shown although the cache storage is full', async () => {
    const { admin, device, project } = await startSyncedApp();
    device.cacheStorage.failingWriteCount = Infinity;

    await editTestProject(admin, project, { name: 'Renamed work' });

    expect(await screen.findByText('Renamed work')).toBeVisible();
  });
});

describe('the catch-up after reconnecting', () => {
  test('shows an entry that was added while the phone was offline', async () => {
    const { device, project, reviewer } = await startSyncedApp();
    await openProject(project.code, 'Finance');
    await screen.findByText('No payments yet');
    device.connectivity.setOnline(false);
    await createTestEntry(reviewer, project, { refNo: 'RA-07' });

    device.connectivity.setOnline(true);

    expect(await screen.findByText(/RA-07/)).toBeVisible();
  });

  test('purges the stored data of a project from which the officer is unassigned', async () => {
    const { admin, device, project } = await startSyncedApp();
    device.connectivity.setOnline(false);
    await editTestProject(admin, project, { assignedOfficerIds: [] });

    device.connectivity.setOnline(true);

    await waitFor(async () => expect(await serializeCache(device)).not.toContain(project.id));
  });
});

describe('the offline banner', () => {
  test.each([
    ['the same day', '2027-01-08T12:00:00+05:30', 'Offline · Last synced 09:12'],
    ['a later day', '2027-01-09T00:10:00+05:30', 'Offline · Last synced 8 Jan 2027, 09:12'],
  ])('states the last sync on %s', async (_condition, currentTime, expectedText) => {
    const { device, synchronizer } = await startSyncedApp();
    device.clock.setTime(Date.parse('2027-01-08T09:12:00+05:30'));
    await synchronizer.runFullSync();

    device.clock.setTime(Date.parse(currentTime));
    device.connectivity.setOnline(false);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

test('an assigned project shows its payments offline without having been opened', async () => {
  const { device, project, restartApp, reviewer } = await startSyncedApp();
  await createTestEntry(reviewer, project, { refNo: 'RA-07' });
  await waitFor(async () => expect(await serializeCache(device)).toContain('RA-07'));
  device.connectivity.setOnline(false);
  await restartApp();

  await openProject(project.code, 'Finance');

  expect(await screen.findByText(/RA-07/)).toBeVisible();
});
