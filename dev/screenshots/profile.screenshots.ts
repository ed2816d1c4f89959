import { test } from '../testing/browser/fixtures';
import { enterText, pressButton, waitForText } from '../testing/browser/pageActions';
import { captureWriteStates } from './captureStates';

test('profile', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await phone.captureScreenshot('profile');
  await pressButton(page, /^Appearance/);
  await phone.captureScreenshot('profile-appearance');
  await pressButton(page, 'Close');

  await phone.failRequests('/projects');
  await pressButton(page, 'Sync now');
  await waitForText(page, /^Server not reachable$/);
  await phone.captureScreenshot('profile-error');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('profile-offline');
  await pressButton(page, 'Sign out');
  await phone.captureScreenshot('profile-sign-out');
});

test('profile of an administrator', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  await pressButton(phone.page, 'Profile');
  await phone.captureScreenshot('profile-admin');
});

test('change password', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await pressButton(page, /^Change password/);
  await phone.captureScreenshot('change-password');
  await enterText(page, 'New password', 'short');
  await pressButton(page, 'Save password');
  await phone.captureScreenshot('change-password-invalid');

  await enterText(page, 'Current password', 'the old password');
  await enterText(page, 'New password', 'the new password');
  await enterText(page, 'Repeat new password', 'the new password');
  const options = { name: 'change-password', pathPrefix: '/auth/password' };
  await captureWriteStates(phone, options, 'Save password');
});
