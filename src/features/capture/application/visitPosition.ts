import { isAccuracyUsable, MINUTE_MS, type LocationFix } from '@kosmark/domain';
import type { OutboxAttachment, OutboxRecord } from '../../outbox';

/** A later fix may be measured after the officer has left the site. */
const FIX_TIMEOUT_MS = 2 * MINUTE_MS;

/** True for a visit or a camera photo that has no position and can still receive one. */
export function isAwaitingFix(
  { capturedAt, position }: OutboxRecord | OutboxAttachment,
  currentTime: number,
): boolean {
  return (
    position === null &&
    capturedAt !== null &&
    Math.abs(currentTime - Date.parse(capturedAt)) <= FIX_TIMEOUT_MS
  );
}

/** The camera photo that dates and locates the visit: the last with a position, else the last. */
export function findVisitPhoto(attachments: OutboxAttachment[]): OutboxAttachment | undefined {
  const cameraPhotos = attachments.filter(({ source }) => source === 'camera');
  return cameraPhotos.filter(({ position }) => position !== null).at(-1) ?? cameraPhotos.at(-1);
}

/**
 * Gives `fix` to whatever awaits one. A camera photo that receives it also moves the visit to that
 * position and time. Returns `draft` itself when nothing changes.
 */
export function addFixToDraft(
  draft: OutboxRecord,
  fix: LocationFix | null,
  currentTime: number,
): OutboxRecord {
  const awaitingPhotos = draft.attachments.filter(
    photo => !photo.uploaded && isAwaitingFix(photo, currentTime),
  );
  const isFixNeeded = awaitingPhotos.length > 0 || isAwaitingFix(draft, currentTime);
  if (!isFixNeeded || !fix || !isAccuracyUsable(fix.accuracyM)) {
    return draft;
  }
  return {
    ...draft,
    position: fix,
    capturedAt: awaitingPhotos.at(-1)?.capturedAt ?? draft.capturedAt,
    attachments: draft.attachments.map(attachment =>
      awaitingPhotos.includes(attachment) ? { ...attachment, position: fix } : attachment,
    ),
  };
}
