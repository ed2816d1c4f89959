import { screen } from '@testing-library/react-native';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  selectDate,
  selectOption,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import type { AppServer } from '../../../../dev/testing/app/startAppServer';
import { createTestHindrance } from '../../../../dev/testing/server/hindranceBuilders';
import type { TestUser } from '../../../../dev/testing/server/startTestServer';

async function openRegister(server: AppServer, user: TestUser) {
  await renderApp(server, { user });
  await openProject('RD/2026/014');
  await pressButton(/Hindrance register/);
}

describe('the hindrance register', () => {
  test('lists a hindrance that the assigned officer records', async () => {
    const { server, officer } = await startAppDivision();
    await openRegister(server, officer);
    await pressButton('Record hindrance');
    await selectOption('Cause', 'Utility shifting');
    await selectDate('Started on', '2026-11-02');
    await enterText('Remarks', 'Power line at km 6/100.');

    await pressButton('Save hindrance');

    expect(await screen.findByText('Since 2 Nov 2026')).toBeVisible();
  });

  test('shows the period of a hindrance that is marked cleared', async () => {
    const { server, officer, project } = await startAppDivision();
    await createTestHindrance(officer, project, { startDate: '2026-11-02' });
    await openRegister(server, officer);
    await pressButton(/^Mark cleared/);
    await selectDate('Cleared on', '2026-11-12');

    await pressButton('Save hindrance');

    expect(await screen.findByText('2 Nov 2026 to 12 Nov 2026')).toBeVisible();
  });

  test('rejects a cleared date before the start date', async () => {
    const { server, officer, project } = await startAppDivision();
    await createTestHindrance(officer, project, { startDate: '2026-11-02' });
    await openRegister(server, officer);
    await pressButton(/^Mark cleared/);
    await selectDate('Cleared on', '2026-11-01');

    await pressButton('Save hindrance');

    expect(await screen.findByText('It cannot be cleared before it started.')).toBeVisible();
  });

  test('counts overlapping days once', async () => {
    const { server, officer, project } = await startAppDivision();
    await createTestHindrance(officer, project, {
      startDate: '2026-11-01',
      clearedDate: '2026-11-11',
    });
    await createTestHindrance(officer, project, {
      startDate: '2026-11-06',
      clearedDate: '2026-11-16',
    });

    await openRegister(server, officer);

    expect(await screen.findByText('15 days')).toBeVisible();
  });

  test('offers no write action to a viewer', async () => {
    const { server, officer, project } = await startAppDivision();
    await createTestHindrance(officer, project);

    await openRegister(server, await server.createUser('viewer'));
    await screen.findByText('Time lost');

    expect(screen.queryByRole('button', { name: /Record|Edit|Mark cleared/ })).toBeNull();
  });
});

test('the Overview shows a new hindrance without a manual refresh', async () => {
  const { server, officer, reviewer, project } = await startAppDivision();
  await renderSyncedApp(server, { user: reviewer });
  await openProject(project.code);
  await screen.findByText('Nothing recorded');

  await createTestHindrance(officer, project, { remarks: 'Plot 14 is not acquired.' });

  expect(await screen.findByText('Plot 14 is not acquired.')).toBeVisible();
});
