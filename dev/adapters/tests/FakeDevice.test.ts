import { setImmediate as flushPromises } from 'node:timers/promises';
import sharp from 'sharp';
import { FakeClock } from '../FakeClock';
import { FakeDevice, type ServiceAdapters } from '../FakeDevice';
import { FakePermissions } from '../FakePermissions';
import { NODE_TRANSPORT } from '../nodeTransport';
import { createSampleJpeg } from '../sampleFiles';

let device: FakeDevice;
let adapters: ServiceAdapters;

beforeEach(() => {
  device = new FakeDevice({ transport: NODE_TRANSPORT, clock: new FakeClock(1000) });
  adapters = device.launchApp();
});

describe('FakeDevice', () => {
  test('a new launch reads what the previous launch stored', async () => {
    await adapters.outboxStorage.setItems({ draft: '40%' });

    expect(await device.launchApp().outboxStorage.getItem('draft')).toBe('40%');
  });

  test('killApp cancels the timers of the launch', () => {
    adapters.clock.startTimer(jest.fn(), 10);

    device.killApp();

    expect(device.clock.getPendingDelays()).toEqual([]);
  });

  test('a killed launch cannot write to storage', async () => {
    device.killApp();

    void adapters.outboxStorage.setItems({ draft: '40%' });

    expect(await device.outboxStorage.getKeys()).toEqual([]);
  });

  test('a call that is pending at killApp never settles', async () => {
    const onSettled = jest.fn();
    void adapters.outboxStorage.getKeys().finally(onSettled);

    device.killApp();
    await flushPromises();

    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe('FakeCamera', () => {
  test('takePhoto writes a decodable JPEG', async () => {
    const path = await adapters.camera.takePhoto();

    const { info } = await sharp(device.fileSystem.readFile(path!)).toBuffer({
      resolveWithObject: true,
    });
    expect(info).toMatchObject({ format: 'jpeg', width: 8, height: 8 });
  });

  test('takePhoto rejects without the camera permission', async () => {
    device.permissions.setStatus('camera', 'denied');

    await expect(adapters.camera.takePhoto()).rejects.toThrow('camera permission is "denied"');
  });

  test('takePhoto resolves null for an enqueued cancellation', async () => {
    device.camera.enqueueResult([]);

    expect(await adapters.camera.takePhoto()).toBeNull();
  });

  test('pickPhotos resolves at most maxCount paths', async () => {
    device.camera.enqueueResult([createSampleJpeg(), createSampleJpeg(), createSampleJpeg()]);

    expect((await adapters.camera.pickPhotos(2)).paths).toHaveLength(2);
  });
});

describe('FakeDocumentPicker', () => {
  test('pickDocument writes a file with the PDF signature', async () => {
    const document = await adapters.documentPicker.pickDocument('pdf');

    expect(await adapters.fileSystem.readFileHeader(document!.path, 5)).toBe('%PDF-');
  });

  test('pickDocument resolves null for an enqueued cancellation', async () => {
    device.documentPicker.enqueueResult(null);

    expect(await adapters.documentPicker.pickDocument('pdf')).toBeNull();
  });
});

describe('FakeSharing', () => {
  test('shareFile rejects a missing file', async () => {
    const file = { path: '/absent', fileName: 'Order.pdf', mime: 'application/pdf' };

    await expect(adapters.sharing.shareFile(file)).rejects.toThrow('ENOENT');
  });
});

describe('FakePermissions', () => {
  test.each([
    ['android', 'denied'],
    ['ios', 'blocked'],
  ])('checkPermission on %s reports a blocked permission as %s', async (platform, expected) => {
    const permissions = new FakePermissions(platform, device.appLifecycle, device.clock);
    permissions.setStatus('camera', 'blocked');

    expect(await permissions.checkPermission('camera')).toBe(expected);
  });

  test('requestPermission resolves the prompt result for a denied permission', async () => {
    device.permissions.setStatus('location', 'denied', 'approximate');

    expect(await adapters.permissions.requestPermission('location')).toBe('approximate');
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
      const permissions = new FakePermissions(platform, device.appLifecycle, device.clock);
      permissions.setStatus('location', status);
      const listener = jest.fn();
      device.appLifecycle.onForeground(listener);

      await permissions.requestPermission('location');
      device.clock.advanceTime(100);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('FakeLocationProvider', () => {
  async function collectFirstFixes() {
    const listener = jest.fn();
    adapters.locationProvider.watchPosition(listener);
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
