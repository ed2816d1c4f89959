import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { enterText, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { requestSignIn } from '../../../../dev/testing/server/accountRequests';
import type { TestUser } from '../../../../dev/testing/server/startTestServer';

let officer: TestUser;

beforeEach(async () => {
  const division = await startAppDivision();
  officer = division.officer;
  await renderApp(division.server, { user: officer });
  await pressButton('Profile');
  await pressButton(/^Change password/);
});

async function submitPasswords(
  currentPassword: string,
  newPassword: string,
  repeatedPassword = newPassword,
) {
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await enterText('Repeat new password', repeatedPassword);
  await pressButton('Save password');
}

describe('ChangePasswordScreen', () => {
  test('sets a password that signs in', async () => {
    await submitPasswords(officer.password, 'three plain words');
    await screen.findByText('Password changed');

    const credentials = { email: officer.email, password: 'three plain words' };
    expect((await requestSignIn(officer.api, credentials)).status).toBe(200);
  });

  test('reports a wrong current password', async () => {
    await submitPasswords('incorrect', 'three plain words');

    expect(await screen.findByText('Your current password is not correct.')).toBeVisible();
  });

  test('reports a repetition that differs', async () => {
    await submitPasswords(officer.password, 'three plain words', 'three plain word');

    expect(await screen.findByText('The two passwords do not match.')).toBeVisible();
  });
});
