import {
  calculateDistanceToSite,
  formatDistance,
  formatRelativeDateTime,
  getCalendarDate,
  isAccuracyUsable,
  isOffSite,
  MINUTE_MS,
  type LocationFix,
  type Site,
} from '@kosmark/domain';
import type { PermissionStatus } from '../../../shared/application/ports';
import type { OutboxRecord } from '../../outbox';
import { isDraftBlank } from './drafts';
import { isAwaitingFix } from './visitPosition';

/** An older position is shown with its time, so that it does not pass as the current one. */
const MAX_UNDATED_AGE_MS = 5 * MINUTE_MS;

export interface LocationSummary {
  status: 'recorded' | 'flagged' | 'searching' | 'unavailable';
  title: string;
  /** Follows the project's code. */
  details: string[];
  advice?: string;
  hasSettingsLink?: boolean;
}

interface LocationInput {
  draft: OutboxRecord;
  /** Undefined when the project is no longer on the phone. */
  site: Site | undefined;
  liveFix: LocationFix | null;
  permissionStatus: PermissionStatus | null;
  currentTime: number;
}

function describePosition(position: LocationFix, site: Site | undefined): LocationSummary {
  const details = [`accurate to ${formatDistance(position.accuracyM)}`];
  if (position.isMockLocation) {
    const advice = 'Another app is supplying this position. The update will be flagged for review.';
    return { status: 'flagged', title: 'Simulated location', details, advice };
  }
  const distanceM = site ? calculateDistanceToSite(position, site) : null;
  if (!site || distanceM === null) {
    const advice = site && 'This project has no location yet, so no distance can be shown.';
    return { status: 'recorded', title: 'Position recorded', details, advice };
  }
  const origin = site.alignmentPoints.length > 0 ? 'alignment' : 'pin';
  const distance = `${formatDistance(distanceM)} from the ${origin}`;
  if (isOffSite(distanceM, site)) {
    const advice = 'You can still save. It will be flagged for review.';
    return { status: 'flagged', title: `Off-site · ${distance}`, details, advice };
  }
  return { status: 'recorded', title: `On site · ${distance}`, details };
}

function describeMissingPosition(input: LocationInput): LocationSummary {
  const { draft, liveFix, permissionStatus, currentTime } = input;
  const summary: LocationSummary = {
    status: 'unavailable',
    title: 'Location unavailable',
    details: ['you can still save'],
  };
  if (permissionStatus === 'denied' || permissionStatus === 'blocked') {
    const advice = 'Allow location in Settings to show the office that you were at the site.';
    return { ...summary, advice, hasSettingsLink: true };
  }
  if (permissionStatus === 'approximate') {
    const advice =
      'Kosmark has only your approximate location. Allow precise location in Settings.';
    return { ...summary, advice, hasSettingsLink: true };
  }
  if (!isDraftBlank(draft) && !isAwaitingFix(draft, currentTime)) {
    const advice = 'Check that Location is on, then take a camera photo at the site to record it.';
    return { ...summary, advice };
  }
  if (!liveFix) {
    return { ...summary, status: 'searching', title: 'Finding your location…' };
  }
  return {
    status: 'searching',
    title: 'Weak GPS signal',
    details: [`accurate to ${formatDistance(liveFix.accuracyM)}`],
    advice: 'Move into the open. If you save now, the location is recorded as unavailable.',
  };
}

/** Describes the position that Save would send: the live one until the officer enters something. */
export function describeLocation(input: LocationInput): LocationSummary {
  const { draft, site, liveFix, currentTime } = input;
  if (isDraftBlank(draft)) {
    return liveFix && isAccuracyUsable(liveFix.accuracyM)
      ? describePosition(liveFix, site)
      : describeMissingPosition(input);
  }
  if (!draft.position) {
    return describeMissingPosition(input);
  }
  const summary = describePosition(draft.position, site);
  if (currentTime - Date.parse(draft.capturedAt) <= MAX_UNDATED_AGE_MS) {
    return summary;
  }
  const visitTime = formatRelativeDateTime(draft.capturedAt, getCalendarDate(currentTime));
  return { ...summary, details: [`recorded ${visitTime}`] };
}
