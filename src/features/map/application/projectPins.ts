import { PROJECT_STATUS_LABELS, type Coordinates, type Project } from '@kosmark/domain';
import type { MapPin } from '../../../shared/application/ports';

/** About 10 m. Pins this close overlap at the highest zoom. */
const SAME_SITE_DEGREES = 0.0001;

/** Omits projects without a location. */
export function createProjectPins(projects: Project[]): MapPin[] {
  return projects.flatMap(({ id, code, lat, lng, status, workType }) => {
    const accessibilityLabel = `${code}, ${PROJECT_STATUS_LABELS[status]}`;
    return lat === null || lng === null
      ? []
      : { id, lat, lng, status, workType, accessibilityLabel };
  });
}

function isSameSite(left: Coordinates, right: Coordinates): boolean {
  return Math.hypot(left.lat - right.lat, left.lng - right.lng) < SAME_SITE_DEGREES;
}

/** Returns `pinId`, followed by the ids of the pins that it covers. */
export function listPinIdsAtSite(pins: MapPin[], pinId: string): string[] {
  const topPin = pins.find(pin => pin.id === pinId);
  const coveredPins = topPin ? pins.filter(pin => pin !== topPin && isSameSite(pin, topPin)) : [];
  return [pinId, ...coveredPins.map(pin => pin.id)];
}

/** Ignores order, because any change to a project moves it to the start of the list. */
export function hasSamePins(left: MapPin[], right: MapPin[]): boolean {
  if (left.length !== right.length) {
    return false;
  }
  const serializedPins = new Set(left.map(pin => JSON.stringify(pin)));
  return right.every(pin => serializedPins.has(JSON.stringify(pin)));
}
