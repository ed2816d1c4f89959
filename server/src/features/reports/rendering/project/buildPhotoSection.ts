import {
  EVIDENCE_FLAG_LABELS,
  formatCoordinates,
  formatDateTime,
  formatDistance,
  getCoordinates,
  type MeasuredPosition,
} from '@kosmark/domain';
import { chunk } from 'es-toolkit';
import type { ReportPhoto } from '../../application/ReportTask';
import { buildSpacer, insertGaps } from '../pdf/commonElements';
import type { Cell, Drawing, PdfElement, Section } from '../pdf/elements';
import { COLORS } from '../reportStyle';
import { buildEmptySection, buildHeading } from './sections';

const HEADING = 'Latest approved photos';
const PHOTOS_PER_ROW = 2;
const PHOTO_WIDTH = 250;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const PHOTO_GAP = 15;

function formatPosition(position: Omit<MeasuredPosition, 'accuracyM'>): string {
  const coordinates = getCoordinates(position);
  if (!coordinates) {
    return 'not available';
  }
  return position.distanceM === null
    ? formatCoordinates(coordinates)
    : `${formatCoordinates(coordinates)} · ${formatDistance(position.distanceM)} from site`;
}

/** Only a camera photo has its own time and position; any other shows those of its update. */
function formatProvenance({ attachment, update }: ReportPhoto): string {
  if (attachment.capturedAt) {
    return `Taken ${formatDateTime(attachment.capturedAt)}\nPosition: ${formatPosition(attachment)}`;
  }
  const source = attachment.source === 'gallery' ? 'From the gallery' : 'Source not recorded';
  return `${source}\nPosition of the update: ${formatPosition(update)}`;
}

function buildCaption(photo: ReportPhoto): Cell {
  const { physicalPct, effectiveAt, authorName, evidenceFlags } = photo.update;
  const flagLabels = evidenceFlags.map(flag => EVIDENCE_FLAG_LABELS[flag]).join(', ');
  return {
    width: PHOTO_WIDTH,
    paragraphs: [
      { text: `${physicalPct}% on ${formatDateTime(effectiveAt)} · ${authorName}`, isBold: true },
      { text: formatProvenance(photo), color: COLORS.secondaryText },
      { text: flagLabels && `Update flagged: ${flagLabels}`, color: COLORS.danger },
    ],
  };
}

function buildPhotoRow(photos: ReportPhoto[]): PdfElement[] {
  const images: Drawing = {
    height: PHOTO_HEIGHT,
    drawContent: document =>
      photos.forEach(({ jpeg }, index) => {
        document.image(Buffer.from(jpeg), index * (PHOTO_WIDTH + PHOTO_GAP), 0, {
          width: PHOTO_WIDTH,
        });
      }),
  };
  const captions = insertGaps(photos.map(buildCaption), PHOTO_GAP);
  return [images, { fontSize: 7, paddingY: 4, cells: captions }, buildSpacer(4)];
}

export function buildPhotoSection(photos: ReportPhoto[]): Section {
  if (photos.length === 0) {
    return buildEmptySection(HEADING, 'No approved update has photos yet.');
  }
  return {
    header: buildHeading(HEADING),
    groups: chunk(photos, PHOTOS_PER_ROW).map(buildPhotoRow),
  };
}
