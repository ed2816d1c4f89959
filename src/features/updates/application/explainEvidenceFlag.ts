import {
  formatDate,
  formatDateTime,
  formatDistance,
  getCalendarDate,
  isOffSite,
  MAX_ACCURACY_M,
  type Attachment,
  type DuplicatePhoto,
  type EvidenceFlag,
  type ProgressUpdate,
  type Site,
} from '@kosmark/domain';
import { uniq } from 'es-toolkit/array';
import { listPhotos } from './photos';

interface UpdateEvidence extends Pick<
  ProgressUpdate,
  'distanceM' | 'capturedAt' | 'duplicatePhotos'
> {
  attachments: Pick<Attachment, 'id' | 'kind' | 'distanceM'>[];
}

/** `1`, `1 and 2` or `1, 2 and 3` */
function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

function explainOffSite(update: UpdateEvidence, site: Site): string {
  const measurements = [
    { subject: 'Saved', distanceM: update.distanceM },
    ...listPhotos(update).map(({ distanceM }, index) => ({
      subject: `Photo ${index + 1} was taken`,
      distanceM,
    })),
  ];
  const measurement = measurements.find(({ distanceM }) => isOffSite(distanceM, site));
  if (!measurement?.distanceM) {
    return 'It was outside the site radius when received; the radius has been widened since.';
  }
  const reference = site.alignmentPoints.length > 0 ? 'alignment' : 'site';
  return `${measurement.subject} ${formatDistance(measurement.distanceM)} from the ${reference}; the limit is ${formatDistance(site.siteRadiusM)}.`;
}

function formatEarlierUse({ original }: DuplicatePhoto): string {
  return original
    ? `for ${original.projectCode} on ${formatDate(getCalendarDate(original.effectiveAt))}`
    : 'with an earlier update';
}

function explainDuplicatePhotos(update: UpdateEvidence): string {
  const photoIds = listPhotos(update).map(photo => photo.id);
  const photoNumbers = update.duplicatePhotos.map(({ attachmentId }) =>
    String(photoIds.indexOf(attachmentId) + 1),
  );
  const subject =
    photoNumbers.length > 1
      ? `Photos ${formatList(photoNumbers)} were`
      : `Photo ${formatList(photoNumbers)} was`;
  return `${subject} already sent ${formatList(uniq(update.duplicatePhotos.map(formatEarlierUse)))}.`;
}

/** Returns one sentence that tells a reviewer why `update` has `flag`. */
export function explainEvidenceFlag(
  flag: EvidenceFlag,
  update: UpdateEvidence,
  site: Site,
): string {
  switch (flag) {
    case 'off_site':
      return explainOffSite(update, site);
    case 'duplicate_photo':
      return explainDuplicatePhotos(update);
    case 'location_unavailable':
      return `Location was off, or the phone could not find its position within ${MAX_ACCURACY_M} m.`;
    case 'site_location_missing':
      return 'The project had no location, so the distance to the site was not checked.';
    case 'mock_location':
      return 'The phone reported that its position came from an app, not from GPS.';
    case 'clock_skew':
      return `The phone's clock read ${formatDateTime(update.capturedAt)}, so the update is dated by when it was received.`;
  }
}
