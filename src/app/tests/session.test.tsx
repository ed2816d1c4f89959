import { MINUTE_MS } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createRecordingDevice } from '../../../dev/testing/app/createRecordingDevice';
import { getSessionService } from '../../../dev/testing/app/getSessionService';
import { renderApp } from '../../../dev/testing/app/renderApp';
import { startAppDivision } from '../../../dev/testing/app/startAppDivision';
import { ApiClient, SessionManager, Synchronizer } from '../../shared/infrastructure';

describe('the session', () => {
  test('opens with the stored projects after an offline restart', async () => {
    const { server, officer } = await startAppDivision();
    const app = await renderApp(server, { user: officer });
    await getSessionService(app.container, Synchronizer).runFullSync();
    app.device.connectivity.setOnline(false);

    await app.restartApp();

    expect(await screen.findByText('RD/2026/014')).toBeVisible();
  });

  test('opens although the stored appearance cannot be read', async () => {
    const { server, officer } = await startAppDivision();
    const app = await renderApp(server, { user: officer });
    app.device.settingsStorage.failingReadCount = Infinity;

    await app.restartApp();

    expect(await screen.findByText('RD/2026/014')).toBeVisible();
  });

  test('continues when a proxy answers the token refresh with 403', async () => {
    const { server, officer } = await startAppDivision();
    const app = await renderApp(server, { user: officer });
    await server.setFaults({ status: 403 });

    await app.restartApp();

    expect(await screen.findByText(/Server not reachable/)).toBeVisible();
  });

  test('shares one token refresh between concurrent requests', async () => {
    const { server, officer } = await startAppDivision();
    const { device, requests } = createRecordingDevice();
    const { container } = await renderApp(server, { user: officer, device });
    const api = getSessionService(container, ApiClient);
    await server.advanceTime(16 * MINUTE_MS);

    await Promise.all([1, 2, 3].map(() => api.sendRequest({ url: '/projects' })));

    expect(requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('leaves no token on the phone after an offline sign-out', async () => {
    const { server, officer } = await startAppDivision();
    const { container, device } = await renderApp(server, { user: officer });
    device.connectivity.setOnline(false);

    await container.resolve(SessionManager).signOut();

    expect(await device.secureStorage.getSecret()).toBeNull();
  });

  test('leaves no cached data on the phone after a sign-out', async () => {
    const { server, officer } = await startAppDivision();
    const { container, device } = await renderApp(server, { user: officer });
    await screen.findByText('RD/2026/014');

    await container.resolve(SessionManager).signOut();

    await waitFor(async () => expect(await device.cacheStorage.getKeys()).toEqual([]));
  });
});
