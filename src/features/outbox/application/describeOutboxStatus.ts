import { formatFileSize } from '@kosmark/domain';
import { clamp } from 'es-toolkit/math';
import type { OutboxItem } from './outboxItem';
import type { Rejection } from './outboxRecord';

const REJECTION_MESSAGES: Record<Rejection, string> = {
  project_closed: 'This project has been closed. Ask your administrator to reopen it, then retry.',
  not_found: 'This project is no longer assigned to you. Ask your administrator, then retry.',
  forbidden: 'You may no longer add updates to this project. Ask your administrator, then retry.',
  validation_failed: 'Some details were not accepted. Move it to drafts to check them.',
  id_conflict: 'The office has a different copy of this update. Move it to drafts to send it anew.',
  file_too_large: 'One of its files is too large. Move it to drafts to replace that file.',
  unsupported_file_type:
    'One of its files is not a valid photo or PDF. Move it to drafts to replace that file.',
  already_replaced:
    'The returned update has already been corrected. Move this to drafts to send it as a new update.',
  local_file_missing:
    'One of its files is no longer on this phone. Move it to drafts to send the rest.',
};

/** `40 s`, `1 min 40 s` or `2 min` */
function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function describeOutboxStatus(
  item: OutboxItem,
  isOnline: boolean,
  currentTime: number,
): string {
  const { state, rejection, progress, backoff, attachments } = item;
  if (state === 'draft') {
    return 'Not sent yet. Finish and save it.';
  }
  if (state === 'failed') {
    return rejection
      ? REJECTION_MESSAGES[rejection]
      : 'The server could not be reached. Your update is safe.';
  }
  if (state === 'uploading' && progress) {
    const sizes = `${formatFileSize(progress.sentBytes)} of ${formatFileSize(progress.totalBytes)}`;
    return `File ${progress.fileNumber} of ${attachments.length} · ${sizes}`;
  }
  if (!isOnline) {
    return 'Will be sent when you are back online';
  }
  if (backoff?.status === 'waiting') {
    const { startTime, delayMs } = backoff;
    // The phone's clock can have changed since `startTime`.
    const remainingMs = clamp(startTime + delayMs - currentTime, 1, delayMs);
    return `Next try in ${formatCountdown(remainingMs)}`;
  }
  return 'Waiting for other uploads';
}
