import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { getMap, openMap } from './openMap';

const FAILURE_NOTICE = 'The map could not load';

describe('MapFailureNotice', () => {
  test('appears when no tiles load within 15 seconds', async () => {
    const { device } = await openMap({ mapCondition: 'tiles_failing' });

    device.clock.advanceTime(15_000);

    expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('appears when the build has no map key', async () => {
    await openMap({ mapCondition: 'key_missing' });

    expect(screen.getByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('appears when the device goes offline', async () => {
    const { device } = await openMap();

    device.connectivity.setOnline(false);

    expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('mounts a new map on Retry', async () => {
    const { device } = await openMap({ mapCondition: 'tiles_failing' });
    const failedMap = getMap();
    device.clock.advanceTime(15_000);

    await pressButton('Retry');

    expect(getMap()).not.toBe(failedMap);
  });
});
