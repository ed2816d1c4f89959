import type { Coordinates, LocationFix } from '@kosmark/domain';
import type {
  Clock,
  LocationProvider,
  TimestampedFix,
  Unsubscribe,
} from '../../src/shared/application/ports';
import type { FakePermissions } from './FakePermissions';
import { ListenerSet } from './ListenerSet';

const FIX_INTERVAL_MS = 5_000;
const DEFAULT_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2_000;

export const DIVISION_OFFICE: Coordinates = { lat: 17.6914, lng: 74.0009 };

export type FakePosition = Coordinates & Partial<LocationFix>;

/** Delivers a fix when a watch starts, when the position changes, and every 5 seconds. */
export class FakeLocationProvider implements LocationProvider {
  /** Delivered first to each new watch, as the operating system delivers its last known fix. */
  cachedFix: TimestampedFix | null = null;
  private position: FakePosition | null = DIVISION_OFFICE;
  private readonly positionListeners = new ListenerSet();

  constructor(
    private readonly clock: Clock,
    private readonly permissions: FakePermissions,
  ) {}

  get watchCount(): number {
    return this.positionListeners.size;
  }

  /** Null stops the fixes, as when location services are off or there is no signal. */
  setPosition(position: FakePosition | null): void {
    this.position = position;
    this.positionListeners.notifyListeners();
  }

  watchPosition(listener: (fix: TimestampedFix) => void): Unsubscribe {
    let isWatching = true;
    const deliverFix = (fix: TimestampedFix | null): void => {
      if (fix && isWatching && this.hasPermission()) {
        listener(fix);
      }
    };
    const deliverPeriodicFix = (): void => {
      cancelTimer = this.clock.startTimer(deliverPeriodicFix, FIX_INTERVAL_MS);
      deliverFix(this.measureFix());
    };
    let cancelTimer = this.clock.startTimer(deliverPeriodicFix, FIX_INTERVAL_MS);
    const removeListener = this.positionListeners.addListener(() => deliverFix(this.measureFix()));
    queueMicrotask(() => {
      deliverFix(this.cachedFix);
      deliverFix(this.measureFix());
    });
    return () => {
      isWatching = false;
      cancelTimer();
      removeListener();
    };
  }

  private hasPermission(): boolean {
    return ['granted', 'approximate'].includes(this.permissions.getStatus('location'));
  }

  private measureFix(): TimestampedFix | null {
    if (!this.position) {
      return null;
    }
    const { lat, lng, accuracyM = DEFAULT_ACCURACY_M, isMockLocation = false } = this.position;
    const isApproximate = this.permissions.getStatus('location') === 'approximate';
    return {
      lat,
      lng,
      accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : accuracyM,
      isMockLocation,
      timestamp: this.clock.getTime(),
    };
  }
}
