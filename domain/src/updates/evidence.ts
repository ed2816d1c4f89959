import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../dates/calendar';
import {
  getCoordinates,
  isAccuracyUsable,
  type OptionalCoordinates,
} from '../geography/coordinates';
import { calculateDistanceToSite, type Site } from '../geography/distance';
import type { Timestamp } from '../validation/fields';

const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;
const MAX_CAPTURE_AGE_MS = 90 * DAY_MS;

export const evidenceFlagSchema = z.enum([
  'off_site',
  'location_unavailable',
  'site_location_missing',
  'mock_location',
  'duplicate_photo',
  'clock_skew',
]);
export type EvidenceFlag = z.infer<typeof evidenceFlagSchema>;

export const EVIDENCE_FLAG_LABELS: Record<EvidenceFlag, string> = {
  off_site: 'Off-site',
  location_unavailable: 'Location unavailable',
  site_location_missing: 'Site location not set',
  mock_location: 'Simulated location',
  duplicate_photo: 'Photo used before',
  clock_skew: 'Phone clock wrong',
};

interface ReportedPosition extends OptionalCoordinates {
  accuracyM: number | null;
}

export interface MeasuredPosition extends ReportedPosition {
  distanceM: number | null;
}

/** All four fields are null when the position is missing or too inaccurate. */
export function measurePosition(position: ReportedPosition, site: Site): MeasuredPosition {
  const coordinates = getCoordinates(position);
  if (!coordinates || !isAccuracyUsable(position.accuracyM)) {
    return { lat: null, lng: null, accuracyM: null, distanceM: null };
  }
  const distanceM = calculateDistanceToSite(coordinates, site);
  return { ...coordinates, accuracyM: position.accuracyM, distanceM };
}

export function isOffSite(distanceM: number | null, site: Pick<Site, 'siteRadiusM'>): boolean {
  return distanceM !== null && distanceM > site.siteRadiusM;
}

interface UpdateTimes {
  capturedAt: Timestamp;
  receivedAt: Timestamp;
}

function hasClockSkew({ capturedAt, receivedAt }: UpdateTimes): boolean {
  const ageMs = Date.parse(receivedAt) - Date.parse(capturedAt);
  return ageMs < -MAX_CLOCK_LEAD_MS || ageMs > MAX_CAPTURE_AGE_MS;
}

export function getEffectiveTimestamp(times: UpdateTimes): Timestamp {
  return hasClockSkew(times) ? times.receivedAt : times.capturedAt;
}

interface PositionEvidence extends MeasuredPosition {
  isMockLocation: boolean;
}

export interface Evidence extends UpdateTimes {
  position: PositionEvidence;
  cameraPhotoPositions: PositionEvidence[];
  hasDuplicatePhoto: boolean;
}

export function getEvidenceFlags(evidence: Evidence, site: Site): EvidenceFlag[] {
  const positions = [evidence.position, ...evidence.cameraPhotoPositions];
  const conditions: Record<EvidenceFlag, boolean> = {
    off_site: positions.some(position => isOffSite(position.distanceM, site)),
    location_unavailable: evidence.position.lat === null,
    site_location_missing: site.lat === null && site.alignmentPoints.length === 0,
    mock_location: positions.some(position => position.isMockLocation),
    duplicate_photo: evidence.hasDuplicatePhoto,
    clock_skew: hasClockSkew(evidence),
  };
  return evidenceFlagSchema.options.filter(flag => conditions[flag]);
}
