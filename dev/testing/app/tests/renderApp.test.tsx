import { screen } from '@testing-library/react-native';
import { createTestProject } from '../../server/projectBuilders';
import { renderApp, renderTwoApps } from '../renderApp';
import { pressButton } from '../screenActions';
import { startAppServer } from '../startAppServer';

describe('renderApp', () => {
  test('without a user, opens on the sign-in screen', async () => {
    await renderApp(await startAppServer());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('resolves Tailwind classes to native styles', async () => {
    await renderApp(await startAppServer());

    expect(await screen.findByText('Kosmark')).toHaveStyle({ fontFamily: 'Inter' });
  });

  test('restartApp while offline keeps the session and the stored projects', async () => {
    const server = await startAppServer('postgres');
    const admin = await server.createUser('admin');
    await createTestProject(admin, { code: 'RD/1' });
    const app = await renderApp(server, { user: admin });
    await screen.findByText('RD/1');

    app.device.connectivity.setOnline(false);
    await app.restartApp();

    expect(await screen.findByText('RD/1')).toBeVisible();
  });
});

describe('renderTwoApps', () => {
  test('a press in the first app navigates only that app', async () => {
    const server = await startAppServer();
    const admin = await server.createUser('admin');
    await createTestProject(admin, { code: 'RD/1' });
    const [firstApp, secondApp] = await renderTwoApps(
      server,
      admin,
      await server.createUser('viewer'),
    );

    await pressButton('RD/1', firstApp);

    expect(await firstApp.findByText('Sanctioned cost')).toBeVisible();
    expect(secondApp.queryByText('Sanctioned cost')).toBeNull();
  });
});
