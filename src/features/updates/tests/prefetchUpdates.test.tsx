import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestComment, submitTestUpdate } from '../../../../dev/testing/server/updateBuilders';

describe('prefetchUpdates', () => {
  test('an assigned project that was never opened has its updates and comments offline', async () => {
    const { server, officer, reviewer, project } = await startAppDivision();
    await createTestComment(reviewer, await submitTestUpdate(officer, project), 'Good camber.');
    const { device, restartApp } = await renderApp(server, { user: officer });
    await waitFor(async () =>
      expect(await device.cacheStorage.getKeys()).toContainEqual(
        expect.stringContaining('prefetched-version'),
      ),
    );
    device.connectivity.setOnline(false);
    await restartApp();

    await openProject('RD/2026/014', 'Progress');
    await pressButton(/^Open the 40% update/);

    expect(await screen.findByText('Good camber.')).toBeVisible();
  });

  test('stores the thumbnails of an assigned project that was never opened', async () => {
    const { server, officer, project } = await startAppDivision();
    await submitTestUpdate(officer, project);

    const { fileSystem } = (await renderApp(server, { user: officer })).device;

    await waitFor(async () =>
      expect(await fileSystem.listFiles(`${fileSystem.cacheDirectory}/media`)).toMatchObject([
        { path: expect.stringMatching(/\.thumbnail\.jpg$/) },
      ]),
    );
  });
});
