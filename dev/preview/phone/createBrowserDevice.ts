import { BROWSER_MEDIA } from '../../adapters/browser/browserMedia';
import { BrowserFileSystem } from '../../adapters/browser/BrowserFileSystem';
import { createIndexedDbBackend } from '../../adapters/browser/createIndexedDbBackend';
import { FakeDevice } from '../../adapters/FakeDevice';
import { EAST_BEARING, movePoint } from '../../seed/movePoint';
import { DEVICE_KEY, type PhoneSettings } from '../phoneSettings';

export async function createBrowserDevice(): Promise<FakeDevice> {
  const device = new FakeDevice({
    transport: { fetch: window.fetch.bind(window), openWebSocket: url => new WebSocket(url) },
    fileSystem: new BrowserFileSystem(),
    media: BROWSER_MEDIA,
  });
  await Promise.all([
    device.fileSystem.attachBackend(createIndexedDbBackend(`${DEVICE_KEY}-files`)),
    device.cacheStorage.attachBackend(createIndexedDbBackend(`${DEVICE_KEY}-cache`)),
    device.outboxStorage.attachBackend(createIndexedDbBackend(`${DEVICE_KEY}-outbox`)),
    device.settingsStorage.attachBackend(createIndexedDbBackend(`${DEVICE_KEY}-settings`)),
    device.secureStorage.attachBackend(createIndexedDbBackend(`${DEVICE_KEY}-secure`)),
  ]);
  device.clock.startTicking();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      device.appLifecycle.enterForeground();
    }
  });
  return device;
}

export function applyPhoneSettings(device: FakeDevice, settings: PhoneSettings): void {
  const { permissions } = device;
  const { position, eastOffsetM } = settings;
  const hasPermissionChanged =
    permissions.getStatus('camera') !== settings.cameraPermission ||
    permissions.getStatus('location') !== settings.locationPermission;
  permissions.setStatus('camera', settings.cameraPermission);
  permissions.setStatus('location', settings.locationPermission);
  device.locationProvider.setPosition(
    position && { ...position, ...movePoint(position, eastOffsetM, EAST_BEARING) },
  );
  device.connectivity.setOnline(settings.isOnline);
  document.body.classList.toggle('is-offline', !settings.isOnline);
  // A user changes a permission in Settings, and then returns to the app.
  if (hasPermissionChanged) {
    device.appLifecycle.enterForeground();
  }
}
