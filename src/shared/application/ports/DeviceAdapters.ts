import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DatePickerProps } from './DatePicker';
import type { DeviceDetails } from './DeviceDetails';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { FileTransfer } from './FileTransfer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { MapViewProps } from './MapView';
import type { PdfViewProps } from './PdfView';
import type { Permissions } from './Permissions';
import type { PhotoResizer } from './PhotoResizer';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { SocketFactory } from './Socket';

/** Everything that the app needs from the device. Each entry point supplies all of it. */
export interface DeviceAdapters {
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  deviceDetails: DeviceDetails;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  locationProvider: LocationProvider;
  permissions: Permissions;
  photoResizer: PhotoResizer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Copies of server data. Cleared at sign-out. */
  cacheStorage: KeyValueStorage;
  /** Drafts and unsent updates, in a database of their own. */
  outboxStorage: KeyValueStorage;
  /** Preferences that outlive a session. */
  settingsStorage: KeyValueStorage;
  httpAdapter: AxiosAdapter;
  createSocket: SocketFactory;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when no Google Maps key is configured, because mounting a map without one crashes. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
}
