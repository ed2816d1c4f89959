import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { debounce } from 'es-toolkit/function';
import type { LocationProvider, TimestampedFix, Unsubscribe } from '../../application/ports';

// Android's defaults accept a cached fix of any age and report only moves of 100 m.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
};

// An Android watch that starts while location services are off never receives a fix. Its error
// code is the same as for a weak signal, from which a watch recovers; only the message differs.
const SERVICES_DISABLED_PATTERN = /FusedLocationProvider\/settings|No location provider/;
const RESTART_DELAY_MS = 3000;

function convertPositionToFix(position: GeolocationResponse): TimestampedFix {
  return {
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    // Both platforms send `mocked`, which the library's type omits.
    isMockLocation: 'mocked' in position && position.mocked === true,
    timestamp: Math.round(position.timestamp),
  };
}

/** Listeners share one native watch, because the library reuses the ids of concurrent watches. */
export class NativeLocationProvider implements LocationProvider {
  private readonly listeners = new Set<(fix: TimestampedFix) => void>();
  private watchId: number | null = null;
  private readonly scheduleRestart = debounce(() => {
    this.stopWatch();
    this.startWatch();
  }, RESTART_DELAY_MS);

  constructor() {
    Geolocation.setRNConfiguration({
      locationProvider: 'playServices',
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  }

  watchPosition(listener: (fix: TimestampedFix) => void): Unsubscribe {
    this.listeners.add(listener);
    this.startWatch();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        this.scheduleRestart.cancel();
        this.stopWatch();
      }
    };
  }

  private startWatch(): void {
    this.watchId ??= Geolocation.watchPosition(
      position => this.handlePosition(position),
      error => this.handleError(error),
      WATCH_OPTIONS,
    );
  }

  private stopWatch(): void {
    if (this.watchId !== null) {
      Geolocation.clearWatch(this.watchId);
      this.watchId = null;
    }
  }

  private handlePosition(position: GeolocationResponse): void {
    const fix = convertPositionToFix(position);
    // Core Location marks invalid coordinates with a negative accuracy.
    if (fix.accuracyM >= 0) {
      this.listeners.forEach(listener => listener(fix));
    }
  }

  private handleError(error: GeolocationError): void {
    if (SERVICES_DISABLED_PATTERN.test(error.message)) {
      this.scheduleRestart();
    }
  }
}
