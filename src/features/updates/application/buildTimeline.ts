import { getCalendarDate, type CalendarDate, type ProgressUpdate } from '@kosmark/domain';
import { orderBy } from 'es-toolkit/array';
import type { OutboxItem } from '../../outbox';

type TimelineEntry<Item, Update> = ({ unsentItem: Item } | { update: Update }) & {
  id: string;
  date: CalendarDate;
  isFirstOfDay: boolean;
};

/** Puts `outboxItems`, dated by when they were saved, above `updates`. Both are newest first. */
export function buildTimeline<
  Item extends Pick<OutboxItem, 'updateId' | 'editedAt'>,
  Update extends Pick<ProgressUpdate, 'id' | 'effectiveAt' | 'receivedAt'>,
>(outboxItems: Item[], updates: Update[]): TimelineEntry<Item, Update>[] {
  // After a lost response, an update is both in the outbox and on the server.
  const unsentItems = outboxItems.filter(item => !updates.some(({ id }) => id === item.updateId));
  const entries = [
    ...orderBy(unsentItems, ['editedAt'], ['desc']).map(unsentItem => ({
      unsentItem,
      id: unsentItem.updateId,
      date: getCalendarDate(unsentItem.editedAt),
    })),
    // A correction keeps the visit time of the update that it replaces.
    ...orderBy(updates, ['effectiveAt', 'receivedAt'], ['desc', 'desc']).map(update => ({
      update,
      id: update.id,
      date: getCalendarDate(update.effectiveAt),
    })),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDay: entry.date !== entries[index - 1]?.date,
  }));
}
