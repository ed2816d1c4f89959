import type { UploadProgress } from './deliverRecord';
import type { OutboxRecord } from './outboxRecord';
import type { Backoff } from './RetrySchedule';

export type OutboxState = OutboxRecord['state'] | 'uploading';

/** A stored record with the state of its delivery, which exists only in memory. */
export interface OutboxItem extends Omit<OutboxRecord, 'state'> {
  /** `failed` without a `rejection` means that the attempts are exhausted. */
  state: OutboxState;
  progress: UploadProgress | undefined;
  backoff: Backoff | undefined;
}

export function createOutboxItem(
  record: OutboxRecord,
  progress: UploadProgress | undefined,
  backoff: Backoff | undefined,
): OutboxItem {
  const item = { ...record, progress, backoff };
  if (record.state !== 'queued' || backoff?.status === 'waiting') {
    return item;
  }
  if (backoff?.status === 'exhausted') {
    return { ...item, state: 'failed' };
  }
  return progress ? { ...item, state: 'uploading' } : item;
}
