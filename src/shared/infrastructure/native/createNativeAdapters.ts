import axios from 'axios';
import { Platform } from 'react-native';
import type { DeviceAdapters } from '../../application/ports';
import { AndroidPermissions } from './AndroidPermissions';
import { createNativeSocket } from './createNativeSocket';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { IosPermissions } from './IosPermissions';
import { GoogleMapView } from './map/GoogleMapView';
import { NativeAppLifecycle } from './NativeAppLifecycle';
import { NativeCamera } from './NativeCamera';
import { NativeClock } from './NativeClock';
import { NativeConnectivity } from './NativeConnectivity';
import { NativeDocumentPicker } from './NativeDocumentPicker';
import { NativeFileSystem } from './NativeFileSystem';
import { NativeFileTransfer } from './NativeFileTransfer';
import { NativeKeyValueStorage } from './NativeKeyValueStorage';
import { NativeLocationProvider } from './NativeLocationProvider';
import { NativePdfView } from './NativePdfView';
import { NativePhotoResizer } from './NativePhotoResizer';
import { NativeSecureStorage } from './NativeSecureStorage';
import { NativeSharing } from './NativeSharing';
import { readDeviceDetails } from './readDeviceDetails';

interface MapsApiKeys {
  android?: string;
  ios?: string;
}

export function createNativeAdapters(mapsApiKeys: MapsApiKeys): DeviceAdapters {
  const isIos = Platform.OS === 'ios';
  const mapsApiKey = isIos ? mapsApiKeys.ios : mapsApiKeys.android;
  const fileSystem = new NativeFileSystem();
  return {
    appLifecycle: new NativeAppLifecycle(),
    camera: new NativeCamera(),
    clock: new NativeClock(),
    connectivity: new NativeConnectivity(),
    deviceDetails: readDeviceDetails(),
    documentPicker: new NativeDocumentPicker(fileSystem),
    fileSystem,
    fileTransfer: new NativeFileTransfer(fileSystem),
    locationProvider: new NativeLocationProvider(),
    permissions: isIos ? new IosPermissions() : new AndroidPermissions(),
    photoResizer: new NativePhotoResizer(),
    secureStorage: new NativeSecureStorage(new NativeKeyValueStorage('installation')),
    sharing: new NativeSharing(fileSystem),
    cacheStorage: new NativeKeyValueStorage('cache'),
    outboxStorage: new NativeKeyValueStorage('outbox'),
    settingsStorage: new NativeKeyValueStorage('settings'),
    httpAdapter: axios.getAdapter('xhr'),
    createSocket: createNativeSocket,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    MapView: mapsApiKey ? GoogleMapView : null,
    PdfView: NativePdfView,
  };
}
