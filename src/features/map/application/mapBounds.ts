import {
  calculateBounds,
  calculateCircleCorners,
  getCoordinates,
  type Coordinates,
  type OptionalCoordinates,
  type Site,
} from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import type { MapBounds, MapViewProps } from '../../../shared/application/ports';

const INDIA_CORNERS: Coordinates[] = [
  { lat: 8, lng: 68 },
  { lat: 36, lng: 97.5 },
];

/** Encloses every located project, or India when there is none. */
export function calculateProjectBounds(projects: OptionalCoordinates[]): MapBounds {
  const points = compact(projects.map(getCoordinates));
  return calculateBounds(points.length > 0 ? points : INDIA_CORNERS);
}

export function calculateBoundsAround(center: Coordinates, radiusM: number): MapBounds {
  return calculateBounds(calculateCircleCorners(center, radiusM));
}

/** A site with an alignment has no circle, because its distance is measured to the line. */
export function getSiteCircle(site: Site): MapViewProps['circle'] {
  const center = getCoordinates(site);
  return center && site.alignmentPoints.length === 0
    ? { center, radiusM: site.siteRadiusM }
    : undefined;
}

/** Encloses the pin, its circle or line, and `position`. Null when there is none of them. */
export function calculateSiteBounds(site: Site, position?: Coordinates): MapBounds | null {
  const circle = getSiteCircle(site);
  const outline = circle
    ? calculateCircleCorners(circle.center, circle.radiusM)
    : site.alignmentPoints;
  const points = compact([getCoordinates(site), position, ...outline]);
  return points.length > 0 ? calculateBounds(points) : null;
}
