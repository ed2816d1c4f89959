import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  pressRadio,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

async function startOfficerApp() {
  const { server, officer } = await startAppDivision();
  return renderApp(server, { user: officer });
}

describe('ProfileScreen', () => {
  test('hides Administration from a field officer', async () => {
    await startOfficerApp();

    await pressButton('Profile');

    expect(await screen.findByText('Field officer')).toBeVisible();
    expect(screen.queryByText('Administration')).toBeNull();
  });

  test('returns to Sign-in after a confirmed sign-out', async () => {
    await startOfficerApp();
    await pressButton('Profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Official email')).toBeVisible();
  });

  test('warns before a sign-out with an unsent update', async () => {
    const { device } = await startOfficerApp();
    await openProject('RD/2026/014');
    device.connectivity.setOnline(false);
    await pressButton('Add update');
    await enterText('Remarks', 'Earthwork completed to km 2.');
    await screen.findByText('Draft saved');
    await pressButton('Close form');
    await pressButton('Back');
    await pressButton('Profile');

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out with 1 unsent update?')).toBeVisible();
  });

  test('keeps the dark appearance after a restart', async () => {
    const { restartApp } = await startOfficerApp();
    await pressButton('Profile');
    await pressButton(/^Appearance/);
    await pressRadio('Dark');

    await restartApp();

    expect(await screen.findByRole('heading', { name: 'Projects' })).toHaveStyle({
      color: '#F8FAFC',
    });
  });
});
