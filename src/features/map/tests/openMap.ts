import { screen } from '@testing-library/react-native';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { pressTab } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';

type LaunchOptions = Omit<Parameters<typeof renderSyncedApp>[1], 'user'>;

/** The road RD/2026/014 is at 17.9, 73.9 and the bridge BR/2025/003 at 17.5, 74.2. */
export async function openMap(options?: LaunchOptions) {
  const { server, admin, reviewer } = await startAppDivision('memory', { lat: 17.9, lng: 73.9 });
  await createTestProject(admin, {
    code: 'BR/2025/003',
    name: 'Minor bridge across the Venna',
    lat: 17.5,
    lng: 74.2,
  });
  const { device } = await renderSyncedApp(server, { user: reviewer, ...options });
  await pressTab('Map');
  await screen.findByText('In progress');
  return { admin, device };
}

export function getMap() {
  return screen.getByLabelText('Map of projects');
}

export function getMapBounds() {
  return screen.UNSAFE_getByProps({ shouldCluster: true }).props.bounds;
}
