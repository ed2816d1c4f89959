import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { Outbox } from '../application/Outbox';
import { createOutboxItem, type OutboxItem } from '../application/outboxItem';
import { OutboxSender } from '../application/OutboxSender';

/** The user's unsent updates, oldest visit first, followed by the drafts. */
export function useOutboxItems(): OutboxItem[] {
  const sender = useService(OutboxSender);
  const records = useStore(useService(Outbox).store, content => content.records);
  const progressById = useStore(sender.progressStore);
  const backoffsById = useStore(sender.retrySchedule.store);
  return useMemo(
    () =>
      sortBy(records, [({ state }) => Number(state === 'draft'), 'capturedAt', 'id']).map(record =>
        createOutboxItem(record, progressById[record.id], backoffsById[record.id]),
      ),
    [records, progressById, backoffsById],
  );
}

/** Counts the saved updates that have not reached the server. Drafts do not count. */
export function useUnsentCount(): number {
  return useStore(
    useService(Outbox).store,
    ({ records }) => records.filter(({ state }) => state !== 'draft').length,
  );
}
