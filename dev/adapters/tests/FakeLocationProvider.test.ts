import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakeClock } from '../FakeClock';
import { FakeDevice } from '../FakeDevice';
import { NODE_TRANSPORT } from '../nodeTransport';

let device: FakeDevice;

beforeEach(() => {
  device = new FakeDevice({ transport: NODE_TRANSPORT, clock: new FakeClock(1000) });
});

describe('FakeLocationProvider', () => {
  async function collectFirstFixes() {
    const listener = jest.fn();
    device.locationProvider.watchPosition(listener);
    await flushPromises();
    return listener.mock.calls.flat();
  }

  test('a new watch receives the cached fix before the current one', async () => {
    const cachedFix = { lat: 1, lng: 2, accuracyM: 5, isMockLocation: false, timestamp: 0 };
    device.locationProvider.cachedFix = cachedFix;
    device.locationProvider.setPosition({ lat: 3, lng: 4 });

    expect(await collectFirstFixes()).toEqual([
      cachedFix,
      { lat: 3, lng: 4, accuracyM: 8, isMockLocation: false, timestamp: 1000 },
    ]);
  });

  test('a watch receives no fix without the location permission', async () => {
    device.permissions.setStatus('location', 'denied');

    expect(await collectFirstFixes()).toEqual([]);
  });

  test('a fix has an accuracy of 2 km under the approximate permission', async () => {
    device.permissions.setStatus('location', 'approximate');

    expect(await collectFirstFixes()).toMatchObject([{ accuracyM: 2000 }]);
  });
});
