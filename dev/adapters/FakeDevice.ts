import type { DeviceAdapters, DeviceDetails } from '../../src/shared/application/ports';
import { AppProcess } from './AppProcess';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetwork, type Transport } from './FakeNetwork';
import { FakePermissions } from './FakePermissions';
import { FakePhotoResizer } from './FakePhotoResizer';
import { FakeSharing } from './FakeSharing';
import { InMemoryFileSystem } from './InMemoryFileSystem';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';
import { InMemorySecureStorage } from './InMemorySecureStorage';
import { SAMPLE_MEDIA, type SystemMedia } from './SystemMedia';

const DETAILS_BY_PLATFORM = {
  android: { model: 'Samsung SM-A146B', operatingSystem: 'Android 15', appVersion: '1.0.0 (1)' },
  ios: { model: 'Apple iPhone 13', operatingSystem: 'iOS 26.1', appVersion: '1.0.0 (1)' },
};

type ViewAdapters = Pick<DeviceAdapters, 'DatePicker' | 'MapView' | 'PdfView'>;

/** The adapters that need no React Native, so that they also run in plain Node. */
export type ServiceAdapters = Omit<DeviceAdapters, keyof ViewAdapters>;

export interface FakeDeviceOptions {
  transport: Transport;
  platform?: keyof typeof DETAILS_BY_PLATFORM;
  clock?: FakeClock;
  fileSystem?: InMemoryFileSystem;
  media?: SystemMedia;
}

/** A simulated phone. Its storage, files and settings outlive each launch of the app. */
export class FakeDevice {
  readonly appLifecycle = new FakeAppLifecycle();
  readonly connectivity = new FakeConnectivity();
  readonly cacheStorage = new InMemoryKeyValueStorage();
  readonly outboxStorage = new InMemoryKeyValueStorage();
  readonly settingsStorage = new InMemoryKeyValueStorage();
  readonly secureStorage = new InMemorySecureStorage();
  readonly camera: FakeCamera;
  readonly clock: FakeClock;
  readonly deviceDetails: DeviceDetails;
  readonly documentPicker: FakeDocumentPicker;
  readonly fileSystem: InMemoryFileSystem;
  readonly fileTransfer: FakeFileTransfer;
  readonly locationProvider: FakeLocationProvider;
  readonly network: FakeNetwork;
  readonly permissions: FakePermissions;
  readonly photoResizer: FakePhotoResizer;
  readonly sharing: FakeSharing;
  private appProcess?: AppProcess;

  constructor(options: FakeDeviceOptions) {
    const { platform = 'android', media = SAMPLE_MEDIA } = options;
    this.clock = options.clock ?? new FakeClock();
    this.fileSystem = options.fileSystem ?? new InMemoryFileSystem(() => this.clock.getTime());
    this.deviceDetails = DETAILS_BY_PLATFORM[platform];
    this.permissions = new FakePermissions(platform, this.appLifecycle, this.clock);
    this.network = new FakeNetwork(this.connectivity, options.transport);
    this.camera = new FakeCamera(media, this.fileSystem, this.permissions);
    this.documentPicker = new FakeDocumentPicker(media, this.fileSystem);
    this.fileTransfer = new FakeFileTransfer(this.network.sendRequest, this.fileSystem);
    this.locationProvider = new FakeLocationProvider(this.clock, this.permissions);
    this.photoResizer = new FakePhotoResizer(media, this.fileSystem);
    this.sharing = new FakeSharing(media, this.fileSystem);
  }

  /** Kills the running app, if any, and returns the adapters for a new launch. */
  launchApp(): ServiceAdapters {
    this.killApp();
    const appProcess = new AppProcess();
    this.appProcess = appProcess;
    this.appLifecycle.isSplashScreenVisible = true;
    return {
      deviceDetails: this.deviceDetails,
      cacheStorage: appProcess.guardPort(this.cacheStorage),
      camera: appProcess.guardPort(this.camera),
      documentPicker: appProcess.guardPort(this.documentPicker),
      fileSystem: appProcess.guardPort(this.fileSystem),
      fileTransfer: appProcess.guardPort(this.fileTransfer),
      outboxStorage: appProcess.guardPort(this.outboxStorage),
      permissions: appProcess.guardPort(this.permissions),
      photoResizer: appProcess.guardPort(this.photoResizer),
      secureStorage: appProcess.guardPort(this.secureStorage),
      settingsStorage: appProcess.guardPort(this.settingsStorage),
      sharing: appProcess.guardPort(this.sharing),
      httpAdapter: config => appProcess.guardCall(() => this.network.httpAdapter(config)),
      createSocket: (url, handlers) => {
        const socket = this.network.createSocket(url, handlers);
        return { ...socket, close: appProcess.trackSubscription(socket.close) };
      },
      appLifecycle: {
        hideSplashScreen: () => this.appLifecycle.hideSplashScreen(),
        onForeground: listener =>
          appProcess.trackSubscription(this.appLifecycle.onForeground(listener)),
      },
      clock: {
        getTime: () => this.clock.getTime(),
        startTimer: (callback, delayMs) =>
          appProcess.trackSubscription(this.clock.startTimer(callback, delayMs)),
      },
      connectivity: {
        isOnline: () => this.connectivity.isOnline(),
        onChange: listener => appProcess.trackSubscription(this.connectivity.onChange(listener)),
      },
      locationProvider: {
        watchPosition: listener =>
          appProcess.trackSubscription(this.locationProvider.watchPosition(listener)),
      },
    };
  }

  /** Ends the app as the operating system does, without letting it clean up. */
  killApp(): void {
    this.appProcess?.killProcess();
    this.network.dropConnections();
  }
}
