import { getBoundsOfDistance } from 'geolib';
import type { Coordinates } from './coordinates';

interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** `points` must not be empty. */
export function calculateBounds(points: Coordinates[]): Bounds {
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  return {
    southWest: { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
  };
}

/** Returns two opposite corners of the square that encloses the circle. */
export function calculateCircleCorners(center: Coordinates, radiusM: number): Coordinates[] {
  return getBoundsOfDistance(center, radiusM).map(({ latitude, longitude }) => ({
    lat: latitude,
    lng: longitude,
  }));
}
