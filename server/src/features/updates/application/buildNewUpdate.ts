import {
  getEffectiveTimestamp,
  getEvidenceFlags,
  measurePosition,
  type Attachment,
  type DuplicatePhoto,
} from '@kosmark/domain';
import type { Submission } from './Submission';
import type { NewUpdate } from './UpdateStore';

/** Measures the distance to the site, and derives `effectiveAt` and `evidenceFlags`. */
export function buildNewUpdate(
  { author, input, project, receivedAt }: Submission,
  attachments: Attachment[],
  duplicatePhotos: DuplicatePhoto[],
): NewUpdate {
  const { isMockLocation, ...fields } = input;
  const position = measurePosition(input, project);
  const evidence = {
    capturedAt: input.capturedAt,
    receivedAt,
    position: { ...position, isMockLocation },
    cameraPhotoPositions: attachments.filter(attachment => attachment.source === 'camera'),
    hasDuplicatePhoto: duplicatePhotos.length > 0,
  };
  return {
    ...fields,
    ...position,
    authorId: author.id,
    receivedAt,
    effectiveAt: getEffectiveTimestamp(evidence),
    evidenceFlags: getEvidenceFlags(evidence, project),
    duplicatePhotos,
    state: 'submitted',
    previousPhysicalPct: null,
    returnReason: null,
    reviewerId: null,
    reviewedAt: null,
    replacedByUpdateId: null,
    commentCount: 0,
    isImported: false,
  };
}
