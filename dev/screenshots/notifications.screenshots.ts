import type { Page } from '@playwright/test';
import { test } from '../testing/browser/fixtures';
import { pressButton } from '../testing/browser/pageActions';

function openNotifications(page: Page) {
  return pressButton(page, /^Notifications/);
}

test('notifications of a field officer', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openNotifications(phone.page);
  await phone.captureScreenshot('notifications-field');
});

test('notifications of a reviewer', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await openNotifications(phone.page);
  await phone.captureScreenshot('notifications-reviewer');

  // Keeps the shared division's notification unread.
  await phone.stallRequests('/notifications/read');
  await phone.stallRequests('/updates');
  await phone.page.getByText('Update to review').first().click();
  await phone.captureScreenshot('review-loading');
});

test('notifications without data', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('field') });
  await phone.failRequests('/notifications');
  await openNotifications(phone.page);
  await phone.captureScreenshot('notifications-error');

  await phone.restoreRequests();
  await pressButton(phone.page, 'Retry');
  await phone.captureScreenshot('notifications-empty');
});
