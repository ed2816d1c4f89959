import type { Coordinates } from '@kosmark/domain';
import type { LatLng, Region } from 'react-native-maps';
import type { MapBounds } from '../../../application/ports';

// About 30 m: the camera never fits a smaller area.
const MIN_SPAN_DEGREES = 0.0003;
// About 500 m: the area shown around a single point.
const POINT_SPAN_DEGREES = 0.005;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function isSinglePoint({ southWest, northEast }: MapBounds): boolean {
  return Math.max(northEast.lat - southWest.lat, northEast.lng - southWest.lng) < MIN_SPAN_DEGREES;
}

export function convertBoundsToRegion(bounds: MapBounds): Region {
  const { southWest, northEast } = bounds;
  const minDelta = isSinglePoint(bounds) ? POINT_SPAN_DEGREES : MIN_SPAN_DEGREES;
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: Math.max(northEast.lat - southWest.lat, minDelta),
    longitudeDelta: Math.max(northEast.lng - southWest.lng, minDelta),
  };
}

export function getRegionCorners(region: Region): LatLng[] {
  return [-0.5, 0.5].map(offset => ({
    latitude: region.latitude + offset * region.latitudeDelta,
    longitude: region.longitude + offset * region.longitudeDelta,
  }));
}
