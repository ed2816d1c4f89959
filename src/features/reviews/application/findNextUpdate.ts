import { canReviewUpdate, type Actor, type ProgressUpdate } from '@kosmark/domain';

type QueueEntry = Pick<ProgressUpdate, 'id' | 'authorId' | 'effectiveAt'>;

/** Orders entries as the server does. */
function getSortKey({ effectiveAt, id }: QueueEntry): string {
  return `${effectiveAt} ${id}`;
}

/**
 * Returns the entry after `currentEntry` that `reviewer` may decide or, at the end of `queue`, the
 * oldest one. `currentEntry` may already have left `queue`.
 */
export function findNextUpdate<Entry extends QueueEntry>(
  queue: Entry[],
  currentEntry: QueueEntry,
  reviewer: Actor,
): Entry | undefined {
  const candidates = queue.filter(
    entry => entry.id !== currentEntry.id && canReviewUpdate(reviewer, entry),
  );
  return candidates.find(entry => getSortKey(entry) > getSortKey(currentEntry)) ?? candidates[0];
}
