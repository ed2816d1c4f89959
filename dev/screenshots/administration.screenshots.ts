import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { enterText, openProject, pressButton, waitForText } from '../testing/browser/pageActions';

test('profile', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await phone.captureScreenshot('profile');
  await pressButton(page, /^Appearance/);
  await phone.captureScreenshot('profile-appearance');
  await pressButton(page, 'Close');

  await pressButton(page, /^Change password/);
  await enterText(page, 'New password', 'short');
  await pressButton(page, 'Save password');
  await phone.captureScreenshot('change-password');
  await pressButton(page, 'Close form');
  await pressButton(page, 'Discard');

  await phone.changeSettings({ isOnline: false });
  await pressButton(page, 'Sign out');
  await phone.captureScreenshot('profile-sign-out');
});

test('user management', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await phone.captureScreenshot('profile-admin');
  await phone.stallRequests('/users');
  await pressButton(page, /^Users/);
  await phone.captureScreenshot('users-loading');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('users-offline');
  await phone.restoreRequests();
  await phone.changeSettings({ isOnline: true });
  await waitForText(page, 'Anil Patil');
  await phone.captureScreenshot('users');

  await pressButton(page, /Anil Patil/);
  await phone.captureScreenshot('user-detail');
  await pressButton(page, /^Reset password/);
  await phone.captureScreenshot('user-reset-password');
  await pressButton(page, 'Close');
  await pressButton(page, 'Disable account');
  await phone.captureScreenshot('user-disable');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Transfer projects/);
  await phone.captureScreenshot('transfer-projects');
});

test('new user', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('admin') });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await pressButton(page, /^Users/);
  await enterText(page, 'Search by name or email', 'Gauri');
  await phone.captureScreenshot('users-no-matches');
  await pressButton(page, 'Add user');
  await enterText(page, 'Name', 'गौरी शिंदे');
  await enterText(page, 'Official email', 'gauri.shinde@satara.example');
  await phone.captureScreenshot('user-form');
  await pressButton(page, 'Save user');
  await waitForText(page, 'Account created');
  await phone.captureScreenshot('user-created');
});

test('audit log', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.revised);
  await pressButton(page, 'Project actions');
  await pressButton(page, /^Audit log/);
  await waitForText(page, /approved the/);
  await phone.captureScreenshot('audit-log');
  await pressButton(page, /approved the/);
  await phone.captureScreenshot('audit-entry');
});
