import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderSyncedApp } from '../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../dev/testing/app/startAppDivision';

let division: AppDivision;

beforeEach(async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  division = await startAppDivision();
  await renderSyncedApp(division.server, { user: division.officer });
});

describe('with 200% text at 320 dp', () => {
  test('an amount is not confined to the right half of its row', async () => {
    await openProject(division.project.code);

    expect(await screen.findByText('₹1,00,00,000')).not.toHaveStyle({ textAlign: 'right' });
  });

  test('a row keeps its link', async () => {
    await pressButton('Profile');

    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeVisible();
  });

  test('Mark all read works as an icon', async () => {
    await pressButton('Notifications, 1 unread');

    await pressButton('Mark all read');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
  });
});
