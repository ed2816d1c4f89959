import type { Page } from '@playwright/test';
import { test } from '../testing/browser/fixtures';
import { pressButton, waitForText } from '../testing/browser/pageActions';
import { createApprovedUpdate } from '../testing/server/updateBuilders';
import { captureLoadStates } from './captureStates';
import { buildIllustratedUpdate, createDivision } from './createDivision';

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
  await phone.failRequests('/updates');
  await phone.changeSettings({ isOnline: false });
  await phone.changeSettings({ isOnline: true });
  await waitForText(phone.page, 'Could not load this update');
  await phone.captureScreenshot('review-error');
});

test('notifications without stored data', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('field') });
  await captureLoadStates(phone, { name: 'notifications', pathPrefix: '/notifications' }, () =>
    openNotifications(phone.page),
  );
  await phone.captureScreenshot('notifications-empty');
});

test('a project that has not arrived yet', async ({ openPhone, server }) => {
  const { officer } = await createDivision(server);
  const phone = await openPhone({ apiUrl: server.url });
  await captureLoadStates(phone, { name: 'project', pathPrefix: '/projects' }, async () => {
    await phone.signIn(officer);
    await openNotifications(phone.page);
    await pressButton(phone.page, /^Assigned to you/);
  });
});

test('an update that has not arrived yet', async ({ openPhone, server }) => {
  const { reviewer, officer, project } = await createDivision(server);
  await createApprovedUpdate(officer, reviewer, project, await buildIllustratedUpdate(40));
  const phone = await openPhone({ apiUrl: server.url });
  await captureLoadStates(phone, { name: 'update', pathPrefix: '/updates' }, async () => {
    await phone.signIn(officer);
    await waitForText(phone.page, project.code);
    await openNotifications(phone.page);
    await pressButton(phone.page, /^Update approved/);
  });
  await waitForText(phone.page, 'Approved by');
  await phone.captureScreenshot('update-approved');
});
