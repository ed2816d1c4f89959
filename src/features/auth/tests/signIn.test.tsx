import { DAY_MS } from '@kosmark/domain';
import { screen } from '@testing-library/react-native';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { submitSignIn } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { failSignIn } from '../../../../dev/testing/server/accountRequests';

describe('Sign-in', () => {
  test('opens the project list for an email typed with capitals and spaces', async () => {
    const { server, officer } = await startAppDivision();
    await renderApp(server);

    await submitSignIn(` ${officer.email.toUpperCase()} `, officer.password);

    expect(await screen.findByText('RD/2026/014')).toBeVisible();
  });

  test('reports a wrong password', async () => {
    const { server, officer } = await startAppDivision();
    await renderApp(server);

    await submitSignIn(officer.email, 'incorrect');

    expect(await screen.findByText('The email or password is not correct.')).toBeVisible();
  });

  test('shows a field error for an incomplete email', async () => {
    const { server } = await startAppDivision();
    await renderApp(server);

    await submitSignIn('anil', 'incorrect');

    expect(await screen.findByText('Enter a complete email address.')).toBeVisible();
  });

  test('states the remaining lock duration after five failures', async () => {
    const { server, officer } = await startAppDivision();
    await failSignIn(officer.api, officer.email, 5);
    await renderApp(server);

    await submitSignIn(officer.email, officer.password);

    expect(
      await screen.findByText('Too many wrong passwords. Try again in 15 minutes.'),
    ).toBeVisible();
  });

  test('shows "Account disabled" to a disabled user', async () => {
    const { server, admin, officer } = await startAppDivision();
    await admin.api.patch(`/users/${officer.id}`, { active: false });
    await renderApp(server);

    await submitSignIn(officer.email, officer.password);

    expect(await screen.findByText('Account disabled')).toBeVisible();
  });

  test('treats a 200 HTML response as a connection failure', async () => {
    const { server, officer } = await startAppDivision();
    await server.setFaults({ status: 200 });
    await renderApp(server);

    await submitSignIn(officer.email, officer.password);

    expect(await screen.findByText(/The server could not be reached/)).toBeVisible();
  });

  test('replaces the open screens when an admin disables the user', async () => {
    const { server, admin, officer } = await startAppDivision();
    await renderSyncedApp(server, { user: officer });

    await admin.api.patch(`/users/${officer.id}`, { active: false });

    expect(await screen.findByText('Account disabled')).toBeVisible();
  });

  describe('after the refresh token expires', () => {
    let email: string;

    beforeEach(async () => {
      const { server, officer } = await startAppDivision();
      const { device } = await renderSyncedApp(server, { user: officer });
      email = officer.email;
      await server.advanceTime(31 * DAY_MS);
      device.appLifecycle.enterForeground();
    });

    test('says that the session has expired', async () => {
      expect(await screen.findByText('Your session has expired')).toBeVisible();
    });

    test('fills in the email of the previous user', async () => {
      expect(await screen.findByLabelText('Official email')).toHaveDisplayValue(email);
    });
  });
});
