import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../dev/testing/app/createTestDevice';
import { getSessionService } from '../../../dev/testing/app/getSessionService';
import { renderApp } from '../../../dev/testing/app/renderApp';
import { pressButton } from '../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../dev/testing/app/startAppDivision';
import { ProjectCache } from '../../shared/infrastructure';

describe('RecoveryScreen', () => {
  test('repeats a startup that failed to read the secure storage', async () => {
    const { server } = await startAppDivision();
    const device = createTestDevice();
    device.secureStorage.failingReadCount = 1;
    await renderApp(server, { device });

    await pressButton('Reload Kosmark');

    expect(await screen.findByLabelText('Official email')).toBeVisible();
  });

  test('discards an unreadable session on request', async () => {
    const { server, officer } = await startAppDivision();
    const { device, restartApp } = await renderApp(server, { user: officer });
    device.secureStorage.failingReadCount = 1;
    await restartApp();

    await pressButton('Sign in again');

    expect(await screen.findByLabelText('Official email')).toBeVisible();
  });

  test('replaces a screen that throws while rendering', async () => {
    const { server, officer, project } = await startAppDivision();
    const { container } = await renderApp(server, { user: officer });
    await screen.findByText('RD/2026/014');
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    const corruptProject = { ...project, milestones: null };

    getSessionService(container, ProjectCache).store.setState({
      projectsById: new Map([[project.id, corruptProject]]),
    });

    expect(await screen.findByText('Something went wrong')).toBeVisible();
    errorLog.mockRestore();
  });
});
