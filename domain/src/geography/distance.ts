import { getDistance, getPathLength } from 'geolib';
import { getCoordinates, type Coordinates, type OptionalCoordinates } from './coordinates';

export interface Site extends OptionalCoordinates {
  siteRadiusM: number;
  alignmentPoints: Coordinates[];
}

// Projects onto a plane around `position`, which is accurate over the length of a district road.
function findNearestSegmentPoint(
  position: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  const segmentX = (end.lng - start.lng) * longitudeScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const offsetX = (position.lng - start.lng) * longitudeScale;
  const offsetY = position.lat - start.lat;
  const projection = (offsetX * segmentX + offsetY * segmentY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * (end.lng - start.lng),
  };
}

function calculateDistanceToLine(position: Coordinates, points: Coordinates[]): number {
  const segmentDistances = points.map((start, index) =>
    getDistance(position, findNearestSegmentPoint(position, start, points[index + 1] ?? start)),
  );
  return Math.min(...segmentDistances);
}

/**
 * Returns whole metres to the nearest point of the site's alignment or, without one, to its pin.
 * Returns null for a site with no location.
 */
export function calculateDistanceToSite(position: Coordinates, site: Site): number | null {
  if (site.alignmentPoints.length > 0) {
    return calculateDistanceToLine(position, site.alignmentPoints);
  }
  const pin = getCoordinates(site);
  return pin && getDistance(position, pin);
}

/** Returns whole metres. */
export function calculateLineLength(points: Coordinates[]): number {
  return getPathLength(points);
}

/** `42 m` or `2.0 km` */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${(roundedM / 1000).toFixed(1)} km`;
}
