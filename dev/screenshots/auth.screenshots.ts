import { DAY_MS } from '@kosmark/domain';
import { DEMO_LOGINS, DEMO_PASSWORD, DISABLED_OFFICER } from '../seed/demoUsers';
import { test } from '../testing/browser/fixtures';
import { enterCredentials, pressButton, waitForText } from '../testing/browser/pageActions';
import { failSignIn } from '../testing/server/accountRequests';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await enterCredentials(phone.page, DEMO_LOGINS.field.email, DEMO_PASSWORD);
  await phone.captureScreenshot('sign-in');

  await enterCredentials(phone.page, 'anil.patil', '');
  await pressButton(phone.page, 'Sign in');
  await phone.captureScreenshot('sign-in-invalid');

  await enterCredentials(phone.page, DISABLED_OFFICER.email, DEMO_PASSWORD);
  await pressButton(phone.page, 'Sign in');
  await waitForText(phone.page, 'Account disabled');
  await phone.captureScreenshot('sign-in-disabled');

  await enterCredentials(phone.page, 'anil@satara.example', 'incorrect');
  await phone.stallRequests('/auth/login');
  await pressButton(phone.page, 'Sign in');
  await phone.captureScreenshot('sign-in-busy');

  await phone.changeSettings({ isOnline: false });
  await pressButton(phone.page, 'Sign in');
  await phone.captureScreenshot('sign-in-offline');
});

test('sign-in after session expiry and lockout', async ({ openPhone, server }) => {
  const user = await server.createUser('field', DEMO_LOGINS.field);
  const phone = await openPhone({ user });
  server.advanceTime(31 * DAY_MS);
  await phone.restartApp();
  await waitForText(phone.page, 'Your session has expired');
  await phone.captureScreenshot('sign-in-expired');

  await enterCredentials(phone.page, user.email, 'incorrect');
  await pressButton(phone.page, 'Sign in');
  await waitForText(phone.page, 'The email or password is not correct');
  await phone.captureScreenshot('sign-in-wrong-password');

  await failSignIn(server.api, user.email, 4);
  await pressButton(phone.page, 'Sign in');
  await waitForText(phone.page, 'Account locked');
  await phone.captureScreenshot('sign-in-locked');
});
