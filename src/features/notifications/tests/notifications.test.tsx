import { screen } from '@testing-library/react-native';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestHindrance } from '../../../../dev/testing/server/hindranceBuilders';
import type { TestUser } from '../../../../dev/testing/server/startTestServer';
import {
  createApprovedUpdate,
  submitTestUpdate,
} from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
});

async function openNotifications(user: TestUser) {
  await renderApp(division.server, { user });
  await pressButton(/^Notifications/);
}

async function openNotification(user: TestUser, title: string) {
  await openNotifications(user);
  await pressButton(title);
}

describe('NotificationBell', () => {
  test('counts a new notification without a refresh', async () => {
    await renderSyncedApp(division.server, { user: division.reviewer });

    await submitTestUpdate(division.officer, division.project);

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });
});

describe('NotificationsScreen', () => {
  test('without notifications, shows the empty state', async () => {
    await openNotifications(division.reviewer);

    expect(await screen.findByText('No notifications yet')).toBeVisible();
  });

  test('a review request opens the review screen', async () => {
    await submitTestUpdate(division.officer, division.project);

    await openNotification(division.reviewer, 'Update to review');

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
  });

  test('an approval opens the update', async () => {
    await createApprovedUpdate(division.officer, division.reviewer, division.project);

    await openNotification(division.officer, 'Update approved');

    expect(await screen.findByText(/^Approved by Meera Kulkarni/)).toBeVisible();
  });

  test('a hindrance opens the hindrance register', async () => {
    await createTestHindrance(division.officer, division.project);

    await openNotification(division.reviewer, 'Hindrance recorded');

    expect(await screen.findByRole('heading', { name: 'Hindrance register' })).toBeVisible();
  });

  test('an assignment opens the project', async () => {
    await openNotification(division.officer, 'Assigned to you');

    expect(await screen.findByRole('heading', { name: 'RD/2026/014' })).toBeVisible();
  });

  test('opening a notification marks only that one read', async () => {
    await createApprovedUpdate(division.officer, division.reviewer, division.project);
    await openNotification(division.officer, 'Update approved');

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  test('Mark all read clears the count', async () => {
    await createApprovedUpdate(division.officer, division.reviewer, division.project);
    await openNotifications(division.officer);

    await pressButton('Mark all read');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
  });
});
