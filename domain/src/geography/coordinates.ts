import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().min(0);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const locationFixSchema = coordinatesSchema.extend({
  accuracyM: accuracySchema,
  /** The operating system reports that an app supplied the position. */
  isMockLocation: z.boolean(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export const MAX_ACCURACY_M = 100;

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

export function areCoordinatesPaired({ lat, lng }: OptionalCoordinates): boolean {
  return (lat === null) === (lng === null);
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isAccuracyUsable(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

/** `17.9012, 73.9481` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
