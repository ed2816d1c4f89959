import type { Coordinates } from '@kosmark/domain';
import { round } from 'es-toolkit';
import { computeDestinationPoint } from 'geolib';

export const EAST_BEARING = 90;

/** `bearing` is in degrees, clockwise from north. */
export function movePoint(
  { lat, lng }: Coordinates,
  distanceM: number,
  bearing: number,
): Coordinates {
  const { latitude, longitude } = computeDestinationPoint({ lat, lng }, distanceM, bearing);
  return { lat: round(latitude, 6), lng: round(longitude, 6) };
}
