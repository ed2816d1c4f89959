import { screen } from '@testing-library/react-native';
import { FakeClock } from '../../../../dev/adapters/FakeClock';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { startAppServer } from '../../../../dev/testing/app/startAppServer';
import { waitForProjectCodes } from '../../../../dev/testing/app/waitForProjectCodes';
import { createTestEntry } from '../../../../dev/testing/server/financeBuilders';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';

const ROAD_CODE = 'RD/2026/014';
const BRIDGE_CODE = 'BR/2025/003';

/** The bridge is newer, cheaper, overdue, unassigned and further from the device. */
async function openProjectList(device = createTestDevice()) {
  const division = await startAppDivision('memory', { targetDate: '2099-01-01' });
  await createTestProject(division.admin, {
    code: BRIDGE_CODE,
    name: 'Minor bridge across the Venna',
    workType: 'bridge',
    sanctionedCost: '5000000',
    startDate: '2025-01-01',
    targetDate: '2025-12-31',
    lat: 18.5,
  });
  await renderSyncedApp(division.server, { user: division.reviewer, device });
  await waitForProjectCodes([BRIDGE_CODE, ROAD_CODE]);
  return { ...division, device };
}

async function selectSortOrder(name: string) {
  await pressButton('Sort projects');
  await pressRadio(name);
}

describe('search and filters', () => {
  test('a search with a hyphen finds a name with an en dash', async () => {
    await openProjectList();

    await enterText('Search by name or code', 'wai-pachwad');

    await waitForProjectCodes([ROAD_CODE]);
  });

  test.each([
    ['Status', 'Completed', []],
    ['Work type', 'Bridge', [BRIDGE_CODE]],
    ['Officer', 'Anil Patil', [ROAD_CODE]],
    ['Attention', 'Overdue', [BRIDGE_CODE]],
  ])('the %s filter with %s leaves %j', async (filterName, name, expectedCodes) => {
    await openProjectList();

    await pressButton(filterName);
    await pressCheckbox(name);
    await pressButton('Done');

    await waitForProjectCodes(expectedCodes);
  });

  test('without matches, Clear filters restores the list', async () => {
    await openProjectList();
    await enterText('Search by name or code', 'flyover');

    await pressButton('Clear filters');

    await waitForProjectCodes([BRIDGE_CODE, ROAD_CODE]);
  });
});

describe('sorting', () => {
  test('a change made elsewhere moves its project to the top', async () => {
    const { admin, project } = await openProjectList();

    await createTestEntry(admin, project);

    await waitForProjectCodes([ROAD_CODE, BRIDGE_CODE]);
  });

  test.each(['Sanctioned cost', 'Distance'])('by %s reorders the cards', async name => {
    await openProjectList();

    await selectSortOrder(name);

    await waitForProjectCodes([ROAD_CODE, BRIDGE_CODE]);
  });

  test('by target date shows the date on each card', async () => {
    await openProjectList();

    await selectSortOrder('Target date');

    expect(await screen.findByText('Target 31 Dec 2025')).toBeVisible();
  });

  test('by distance without the location permission offers the settings', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'blocked');
    await openProjectList(device);

    await selectSortOrder('Distance');
    await pressButton('Open settings');

    expect(device.permissions.settingsOpenCount).toBe(1);
  });

  test('by last update does not watch the position', async () => {
    const { device } = await openProjectList();

    expect(device.locationProvider.watchCount).toBe(0);
  });
});

describe('states', () => {
  test('the card of an overdue project counts the days', async () => {
    await openProjectList();

    expect(screen.getByRole('button', { name: BRIDGE_CODE })).toHaveTextContent(/\d days overdue/);
  });

  test('offline, the list shows the time of the last sync', async () => {
    const { device } = await openProjectList();

    device.connectivity.setOnline(false);

    expect(await screen.findByText(/^Offline · Last synced \d\d:\d\d$/)).toBeVisible();
  });

  test.each([
    ['field', 'No projects assigned to you'],
    ['viewer', 'No projects yet'],
    ['admin', 'Set up your division'],
  ] as const)('an empty list for the %s role has the title "%s"', async (role, expectedTitle) => {
    const server = await startAppServer();

    await renderApp(server, { user: await server.createUser(role) });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('after a failed first sync, Retry loads the projects', async () => {
    const { server, officer } = await startAppDivision();
    await server.setFaults({ status: 503, pathPrefix: '/projects' });
    // A stopped clock prevents the automatic retry.
    const device = createTestDevice({ clock: new FakeClock() });
    await renderSyncedApp(server, { user: officer, device });
    await screen.findByText('Could not load your projects');

    await server.setFaults({});
    await pressButton('Retry');

    await waitForProjectCodes([ROAD_CODE]);
  });

  test.each([
    ['admin', 1],
    ['reviewer', 0],
  ] as const)('the %s role has %d New project buttons', async (role, expectedCount) => {
    const division = await startAppDivision();

    await renderApp(division.server, { user: division[role] });
    await screen.findByText(ROAD_CODE);

    expect(screen.queryAllByRole('button', { name: 'New project' })).toHaveLength(expectedCount);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('hasTemporaryPassword %s gives %d prompts', async (hasTemporaryPassword, expectedCount) => {
    const server = await startAppServer();

    await renderApp(server, { user: await server.createUser('field', { hasTemporaryPassword }) });
    await screen.findByText('No projects assigned to you');

    expect(screen.queryAllByRole('button', { name: 'Change password' })).toHaveLength(
      expectedCount,
    );
  });
});
