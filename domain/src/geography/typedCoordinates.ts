import { isSexagesimal, sexagesimalToDecimal } from 'geolib';
import { convertDevanagariDigits } from '../validation/digits';
import { coordinatesSchema, type Coordinates } from './coordinates';

/** About 0.1 m. */
const COORDINATE_DECIMAL_PLACES = 6;

function parseDegrees(text: string): number {
  if (isSexagesimal(text)) {
    return sexagesimalToDecimal(text);
  }
  const [, degrees, hemisphere] = text.match(/^(-?\d+(?:\.\d+)?)°?([NSEW])?$/) ?? [];
  return hemisphere === 'S' || hemisphere === 'W' ? -Number(degrees) : Number(degrees);
}

/**
 * Reads a latitude followed by a longitude, in decimal or sexagesimal degrees: `17.9012, 73.9481`,
 * `17.9012° N 73.9481° E` or `17°54'04.3"N 73°56'53.2"E`. Returns null for anything else.
 */
export function parseTypedCoordinates(text: string): Coordinates | null {
  const parts = convertDevanagariDigits(text)
    .toUpperCase()
    .replace(/’/g, "'")
    .replace(/”/g, '"')
    .replace(/\s+(?=[NSEW])/g, '')
    .match(/[^\s,;()]+/g);
  const [latitude = '', longitude = '', ...extraParts] = parts ?? [];
  if (extraParts.length > 0 || /[EW]$/.test(latitude) || /[NS]$/.test(longitude)) {
    return null;
  }
  return (
    coordinatesSchema.safeParse({ lat: parseDegrees(latitude), lng: parseDegrees(longitude) })
      .data ?? null
  );
}

export function formatTypedCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_PLACES)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_PLACES)),
  };
}
