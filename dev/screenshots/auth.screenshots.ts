import { DAY_MS } from '@kosmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_LOGINS, DEMO_PASSWORD, DISABLED_OFFICER } from '../seed/demoUsers';
import { test } from '../testing/browser/fixtures';
import { enterText, pressButton } from '../testing/browser/pageActions';

async function fillCredentials(page: Page, email: string, password: string): Promise<void> {
  await enterText(page, 'Official email', email);
  await enterText(page, 'Password', password);
}

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await fillCredentials(phone.page, DEMO_LOGINS.field.email, DEMO_PASSWORD);
  await phone.captureScreenshot('sign-in');

  await fillCredentials(phone.page, 'anil.patil', '');
  await pressButton(phone.page, 'Sign in');
  await phone.captureScreenshot('sign-in-invalid');

  await fillCredentials(phone.page, DISABLED_OFFICER.email, DEMO_PASSWORD);
  await pressButton(phone.page, 'Sign in');
  await phone.page.getByText('Account disabled').waitFor();
  await phone.captureScreenshot('sign-in-disabled');

  await phone.changeSettings({ isOnline: false });
  await pressButton(phone.page, 'Sign in');
  await phone.captureScreenshot('sign-in-offline');
});

test('sign-in after session expiry and lockout', async ({ openPhone, server }) => {
  const user = await server.createUser('field', DEMO_LOGINS.field);
  const phone = await openPhone({ user });
  server.advanceTime(31 * DAY_MS);
  await phone.restartApp();
  await phone.page.getByText('Your session has expired').waitFor();
  await phone.captureScreenshot('sign-in-expired');

  for (let failureCount = 0; failureCount < 5; failureCount += 1) {
    await server.api.post('/auth/login', { email: user.email, password: 'incorrect' });
  }
  await fillCredentials(phone.page, user.email, 'incorrect');
  await pressButton(phone.page, 'Sign in');
  await phone.page.getByText('Account locked').waitFor();
  await phone.captureScreenshot('sign-in-locked');
});
