import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { getMapBounds, openMap } from './openMap';

describe('Near me', () => {
  test('centres the map on the first fix', async () => {
    const device = createTestDevice();
    device.locationProvider.setPosition(null);
    await openMap({ device });

    await pressButton('Near me');
    device.locationProvider.setPosition({ lat: 20, lng: 75 });

    await waitFor(() => {
      const { southWest, northEast } = getMapBounds();
      expect((southWest.lat + northEast.lat) / 2).toBeCloseTo(20);
    });
  });

  test('reports a failure after 20 seconds without a fix', async () => {
    const device = createTestDevice();
    device.locationProvider.setPosition(null);
    await openMap({ device });

    await pressButton('Near me');
    device.clock.advanceTime(20_000);

    expect(await screen.findByText(/^Could not find you/)).toBeVisible();
  });

  test('appears once the user grants the permission at the prompt', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'denied', 'granted');

    await openMap({ device });

    expect(await screen.findByRole('button', { name: 'Near me' })).toBeVisible();
  });

  test('is replaced by a note when the permission is denied', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'blocked');

    await openMap({ device });
    await screen.findByText(/^Location access is off/);

    expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull();
  });

  test('does not request a blocked permission again on return to the foreground', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'denied', 'blocked');
    device.clock.stopTicking();
    const requestPermission = jest.spyOn(device.permissions, 'requestPermission');
    await openMap({ device });
    await waitFor(() => expect(requestPermission).toHaveBeenCalled());
    await act(() => requestPermission.mock.results[0]?.value);

    await act(async () => device.appLifecycle.enterForeground());

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
