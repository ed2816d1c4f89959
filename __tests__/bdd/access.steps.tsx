import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { renderApp } from '../../dev/testing/app/renderApp';
import { openProject, pressTab } from '../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../dev/testing/app/startAppDivision';
import { startAppServer, type AppServer } from '../../dev/testing/app/startAppServer';
import { buildEntryInput } from '../../dev/testing/server/financeBuilders';
import type { TestUser } from '../../dev/testing/server/startTestServer';

defineFeature(loadFeature('__tests__/bdd/access.feature'), test => {
  test('1. Self-registration blocked', ({ given, when, then }) => {
    let server: AppServer;

    given('no account exists', async () => {
      server = await startAppServer('postgres');
    });

    when('the app opens', () => renderApp(server));

    then('only Sign-in is shown, with no self-registration', async () => {
      const buttons = await screen.findAllByRole('button');
      expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
        'Show password',
        'Sign in',
      ]);
      expect(screen.getByText('Contact your administrator')).toBeVisible();
    });
  });

  test('12. Viewer read-only', ({ given, when, then, and }) => {
    let division: AppDivision;
    let viewer: TestUser;

    given('a project exists', async () => {
      division = await startAppDivision('postgres');
    });

    when('a viewer opens the project', async () => {
      viewer = await division.server.createUser('viewer');
      await renderApp(division.server, { user: viewer });
      await openProject(division.project.code);
    });

    then('no edit, update or finance buttons are shown', async () => {
      for (const tabName of ['Overview', 'Progress', 'Finance', 'Documents']) {
        await pressTab(tabName);
        await screen.findByRole('tab', { name: tabName, selected: true });
        expect(screen.queryByRole('button', { name: /^(Add |Edit |Project actions)/ })).toBeNull();
      }
    });

    and('the server rejects a direct write request from the viewer', async () => {
      const response = await viewer.api.post(
        '/financial-entries',
        buildEntryInput(division.project),
      );
      expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    });
  });
});
