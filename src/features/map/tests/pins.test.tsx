import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  openProject,
  pressButton,
  pressRadio,
  pressTab,
} from '../../../../dev/testing/app/screenActions';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';
import { getMap, getMapBounds, openMap } from './openMap';

const ROAD_PIN = 'RD/2026/014, Not started';

describe('the pins of the map', () => {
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
    await screen.findByRole('button', { name: 'Open RD/2026/014' });

    fireEvent(getMap(), 'mapPress', { lat: 17, lng: 74 });

    expect(screen.queryByRole('button', { name: 'Open RD/2026/014' })).toBeNull();
  });

  test('a project under another pin is reachable from the summary card', async () => {
    const { admin } = await openMap();
    await createTestProject(admin, { code: 'BL/2026/005', lat: 17.9, lng: 73.9 });
    await screen.findByRole('button', { name: 'BL/2026/005, Not started' });

    await pressButton(ROAD_PIN);
    await pressButton('2 projects at this location');
    await pressRadio('BL/2026/005');

    expect(screen.getByRole('button', { name: 'Open BL/2026/005' })).toBeVisible();
  });

  test('a search removes the pins that do not match', async () => {
    await openMap();
    await screen.findByRole('button', { name: ROAD_PIN });

    await enterText('Search by name or code', 'venna');

    await waitFor(() => expect(screen.queryByRole('button', { name: ROAD_PIN })).toBeNull());
  });

  test('a search fits the map to its matches', async () => {
    await openMap();

    await enterText('Search by name or code', 'venna');

    await waitFor(() => expect(getMapBounds().northEast).toEqual({ lat: 17.5, lng: 74.2 }));
  });

  test('a project created elsewhere does not move the camera', async () => {
    const { admin } = await openMap();

    await createTestProject(admin, { code: 'BL/2026/005', lat: 19 });
    await screen.findByRole('button', { name: 'BL/2026/005, Not started' });

    expect(getMapBounds().northEast.lat).toBe(17.9);
  });
});

describe('the location row of a project', () => {
  test('selects a project that arrived while the map was hidden', async () => {
    const { admin } = await openMap();
    await pressTab('Projects');
    await createTestProject(admin, { code: 'BL/2026/005', lat: 19 });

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
