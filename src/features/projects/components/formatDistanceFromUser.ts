import {
  calculateDistanceToSite,
  formatDistance,
  type Coordinates,
  type Site,
} from '@kosmark/domain';

/** `4.2 km from you`, or null when the position of the user or of the site is unknown. */
export function formatDistanceFromUser(position: Coordinates | null, site: Site): string | null {
  const distanceM = position && calculateDistanceToSite(position, site);
  return distanceM === null ? null : `${formatDistance(distanceM)} from you`;
}
