import {
  formatCoordinates,
  formatDistance,
  getCoordinates,
  type MeasuredPosition,
} from '@kosmark/domain';

/** `42 m from site`, or why there is no distance. */
export function formatSiteDistance({ lat, distanceM }: MeasuredPosition): string {
  if (lat === null) {
    return 'Location unavailable';
  }
  return distanceM === null ? 'Distance not measured' : `${formatDistance(distanceM)} from site`;
}

/** `17.9012, 73.9481 · ±8 m`. Null without a fix. */
export function formatFix(position: MeasuredPosition): string | null {
  const coordinates = getCoordinates(position);
  return coordinates && position.accuracyM !== null
    ? `${formatCoordinates(coordinates)} · ±${formatDistance(position.accuracyM)}`
    : null;
}
