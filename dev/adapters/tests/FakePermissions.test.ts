import { FakeDevice } from '../FakeDevice';
import { NODE_TRANSPORT } from '../nodeTransport';

function createDevice(platform: 'android' | 'ios') {
  return new FakeDevice({ transport: NODE_TRANSPORT, platform });
}

describe('FakePermissions', () => {
  test.each([
    ['android', 'denied'],
    ['ios', 'blocked'],
  ] as const)(
    'checkPermission on %s reports a blocked permission as %s',
    async (platform, expected) => {
      const { permissions } = createDevice(platform);
      permissions.setStatus('camera', 'blocked');

      expect(await permissions.checkPermission('camera')).toBe(expected);
    },
  );

  test('requestPermission resolves the prompt result for a denied permission', async () => {
    const { permissions } = createDevice('android');
    permissions.setStatus('location', 'denied', 'approximate');

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });

  test.each([
    ['android', 'denied', 1],
    ['android', 'blocked', 1],
    ['android', 'approximate', 1],
    ['android', 'granted', 0],
    ['ios', 'blocked', 0],
  ] as const)(
    'requestPermission on %s for status %s emits %d foreground events',
    async (platform, status, expectedCount) => {
      const { appLifecycle, clock, permissions } = createDevice(platform);
      permissions.setStatus('location', status);
      const listener = jest.fn();
      appLifecycle.onForeground(listener);

      await permissions.requestPermission('location');
      clock.advanceTime(100);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
