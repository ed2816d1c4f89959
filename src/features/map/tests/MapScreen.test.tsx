import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  pressTab,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';

const ROAD_PIN = 'RD/2026/014, Not started';
const FAILURE_NOTICE = 'The map could not load';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision('memory', { lat: 17.9, lng: 73.9 });
  await createTestProject(division.admin, {
    code: 'BR/2025/003',
    name: 'Minor bridge across the Venna',
    lat: 17.5,
    lng: 74.2,
  });
});

async function openMap(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp(division.server, { user: division.reviewer, ...options });
  await pressTab('Map');
  await screen.findByText('In progress');
  return app;
}

function getMap() {
  return screen.getByLabelText('Map of projects');
}

function getMapBounds() {
  return screen.UNSAFE_getByProps({ shouldCluster: true }).props.bounds;
}

describe('pins', () => {
  test('the map opens fitted to the projects', async () => {
    await openMap();

    await waitFor(() =>
      expect(getMapBounds()).toEqual({
        southWest: { lat: 17.5, lng: 73.9 },
        northEast: { lat: 17.9, lng: 74.2 },
      }),
    );
  });

  test('Open on the summary card of a pin shows the project detail', async () => {
    await openMap();

    await pressButton(ROAD_PIN);
    await pressButton('Open RD/2026/014');

    expect(await screen.findByRole('tab', { name: 'Overview' })).toBeVisible();
  });

  test('a press on the map closes the summary card', async () => {
    await openMap();
    await pressButton(ROAD_PIN);

    fireEvent(getMap(), 'mapPress', { lat: 17, lng: 74 });

    expect(screen.queryByText('Open')).toBeNull();
  });

  test('a project under another pin is reachable from the summary card', async () => {
    await createTestProject(division.admin, { code: 'BL/2026/005', lat: 17.9, lng: 73.9 });
    await openMap();

    await pressButton(ROAD_PIN);
    await pressButton('2 projects at this location');
    fireEvent.press(screen.getByRole('radio', { name: 'BL/2026/005' }));

    expect(screen.getByRole('button', { name: 'Open BL/2026/005' })).toBeVisible();
  });

  test('a search removes the pins that do not match', async () => {
    await openMap();

    await enterText('Search by name or code', 'venna');

    await waitFor(() => expect(screen.queryByRole('button', { name: ROAD_PIN })).toBeNull());
  });

  test('a search fits the map to its matches', async () => {
    await openMap();

    await enterText('Search by name or code', 'venna');

    await waitFor(() => expect(getMapBounds().northEast).toEqual({ lat: 17.5, lng: 74.2 }));
  });

  test('a project created elsewhere does not move the camera', async () => {
    await openMap();

    await createTestProject(division.admin, { code: 'BL/2026/005', lat: 19 });
    await screen.findByRole('button', { name: 'BL/2026/005, Not started' });

    expect(getMapBounds().northEast.lat).toBe(17.9);
  });
});

describe('the location row of a project', () => {
  test('selects a project that arrived while the map was hidden', async () => {
    await openMap();
    await pressTab('Projects');
    await createTestProject(division.admin, { code: 'BL/2026/005', lat: 19 });

    await openProject('BL/2026/005');
    await pressButton(/Site radius/);

    expect(await screen.findByRole('button', { name: 'Open BL/2026/005' })).toBeVisible();
  });

  test('selects a project that the search of the map excluded', async () => {
    await openMap();
    await enterText('Search by name or code', 'flyover');
    await screen.findByText('No matching projects');
    await pressTab('Projects');

    await openProject('RD/2026/014');
    await pressButton(/Site radius/);

    expect(await screen.findByRole('button', { name: 'Open RD/2026/014' })).toBeVisible();
  });
});

describe('Near me', () => {
  test('centres the map on the first fix', async () => {
    const device = createTestDevice();
    device.locationProvider.setPosition(null);
    await openMap({ device });

    await pressButton('Near me');
    device.locationProvider.setPosition({ lat: 20, lng: 75 });

    await waitFor(() => {
      const { southWest, northEast } = getMapBounds();
      expect((southWest.lat + northEast.lat) / 2).toBeCloseTo(20);
    });
  });

  test('reports a failure after 20 seconds without a fix', async () => {
    const device = createTestDevice();
    device.locationProvider.setPosition(null);
    await openMap({ device });

    await pressButton('Near me');
    device.clock.advanceTime(20_000);

    expect(await screen.findByText(/^Could not find you/)).toBeVisible();
  });

  test('appears once the user grants the permission at the prompt', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'denied', 'granted');

    await openMap({ device });

    expect(await screen.findByRole('button', { name: 'Near me' })).toBeVisible();
  });

  test('is replaced by a note when the permission is denied', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'blocked');

    await openMap({ device });
    await screen.findByText(/^Location access is off/);

    expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull();
  });

  test('does not request a blocked permission again on return to the foreground', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'denied', 'blocked');
    device.clock.stopTicking();
    const requestPermission = jest.spyOn(device.permissions, 'requestPermission');
    await openMap({ device });
    await waitFor(() => expect(requestPermission).toHaveBeenCalled());
    await act(() => requestPermission.mock.results[0]?.value);

    await act(async () => device.appLifecycle.enterForeground());

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('the failure notice', () => {
  test('appears when no tiles load within 15 seconds', async () => {
    const { device } = await openMap({ mapCondition: 'tiles_failing' });

    device.clock.advanceTime(15_000);

    expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('appears when the build has no map key', async () => {
    await openMap({ mapCondition: 'key_missing' });

    expect(screen.getByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('appears when the device goes offline', async () => {
    const { device } = await openMap();

    device.connectivity.setOnline(false);

    expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('mounts a new map on Retry', async () => {
    const { device } = await openMap({ mapCondition: 'tiles_failing' });
    const failedMap = getMap();
    device.clock.advanceTime(15_000);

    await pressButton('Retry');

    expect(getMap()).not.toBe(failedMap);
  });
});
