import {
  EVIDENCE_FLAG_LABELS,
  formatCoordinates,
  formatDateTime,
  formatDistance,
  getCoordinates,
  type MeasuredPosition,
} from '@kosmark/domain';
import { chunk } from 'es-toolkit';
import type { Column, Content } from 'pdfmake/interfaces';
import type { ReportPhoto } from '../../application/ReportTask';
import { buildText } from '../pdfText';
import { COLORS } from '../reportStyle';
import { buildEmptySection, buildHeading } from './sections';

const HEADING = 'Latest approved photos';
const PHOTOS_PER_ROW = 2;
const PHOTO_WIDTH = 250;
const PHOTO_GAP = 15;

function formatPosition(position: Omit<MeasuredPosition, 'accuracyM'>): string {
  const coordinates = getCoordinates(position);
  if (!coordinates) {
    return 'location unavailable';
  }
  return position.distanceM === null
    ? formatCoordinates(coordinates)
    : `${formatCoordinates(coordinates)} · ${formatDistance(position.distanceM)} from site`;
}

/** Only a camera photo has its own time and position; any other shows those of its update. */
function formatProvenance({ attachment, update }: ReportPhoto): string {
  if (attachment.capturedAt) {
    return `Taken ${formatDateTime(attachment.capturedAt)} · ${formatPosition(attachment)}`;
  }
  const source = attachment.source === 'gallery' ? 'From the gallery' : 'Source not recorded';
  return `${source} · update made at ${formatPosition(update)}`;
}

function buildPhoto(photo: ReportPhoto): Column {
  const { physicalPct, effectiveAt, authorName, evidenceFlags } = photo.update;
  const flagLabels = evidenceFlags.map(flag => EVIDENCE_FLAG_LABELS[flag]).join(', ');
  return {
    width: PHOTO_WIDTH,
    fontSize: 7,
    stack: [
      { image: photo.dataUrl, width: PHOTO_WIDTH, marginBottom: 4 },
      buildText(`${physicalPct}% on ${formatDateTime(effectiveAt)} · ${authorName}`, {
        bold: true,
      }),
      { text: formatProvenance(photo), color: COLORS.secondaryText },
      flagLabels ? { text: `Update flagged: ${flagLabels}`, color: COLORS.danger } : [],
    ],
  };
}

export function buildPhotoSection(photos: ReportPhoto[]): Content {
  if (photos.length === 0) {
    return buildEmptySection(HEADING, 'No approved update has photos yet.');
  }
  return chunk(photos, PHOTOS_PER_ROW).map((rowPhotos, rowIndex) => ({
    stack: [
      rowIndex === 0 ? buildHeading(HEADING) : [],
      { columns: rowPhotos.map(buildPhoto), columnGap: PHOTO_GAP, marginBottom: 10 },
    ],
    unbreakable: true,
  }));
}
