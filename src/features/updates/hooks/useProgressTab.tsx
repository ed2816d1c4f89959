import {
  canAddUpdate,
  canReviewUpdate,
  getCalendarDate,
  type CalendarDate,
  type ProgressUpdate,
  type Project,
} from '@kosmark/domain';
import { orderBy } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useCurrentUser, usePagedApiQuery } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { EmptyState, ListPlaceholder, SkeletonList, type TabContent } from '../../../shared/ui';
import { useOutboxItems, type OutboxItem } from '../../outbox';
import { TimelineRow, TimelineRowSkeleton } from '../components/TimelineRow';
import { UnsentUpdateCard } from '../components/UnsentUpdateCard';
import { UpdateCard } from '../components/UpdateCard';
import { createTimelineQuery } from '../infrastructure/updateApi';

interface TimelineEntry {
  id: string;
  date: CalendarDate;
  card: ReactElement;
}

function renderRows(entries: TimelineEntry[]): ReactElement[] {
  return entries.map(({ id, date, card }, index) => (
    <TimelineRow key={id} date={date === entries[index - 1]?.date ? null : date}>
      {card}
    </TimelineRow>
  ));
}

function EmptyTimelineState({ project }: { project: Project }): ReactElement {
  const message = canAddUpdate(useCurrentUser(), project)
    ? 'Add the first one from the site, with photos and the physical progress.'
    : 'Updates appear here as the assigned officers send them from the site.';
  return <EmptyState icon={Camera} title="No updates yet" message={message} />;
}

/** The user's unsent updates, then the project's submitted ones, newest first and grouped by day. */
export function useProgressTab(project: Project): Omit<TabContent, 'footer'> {
  const projectId = project.id;
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const timeline = usePagedApiQuery(createTimelineQuery(projectId));
  // After a lost response, an update is both in the outbox and on the server.
  const unsentItems = useOutboxItems().filter(
    item => item.projectId === projectId && !timeline.items.some(({ id }) => id === item.updateId),
  );

  function openUnsentItem(item: OutboxItem): void {
    if (item.state === 'draft') {
      navigation.navigate('UpdateForm', { projectId, draftId: item.id });
    } else {
      navigation.popTo('Tabs', { screen: 'Outbox' });
    }
  }

  function openUpdate(update: ProgressUpdate): void {
    const params = { projectId, updateId: update.id };
    if (update.state === 'submitted' && canReviewUpdate(user, update)) {
      navigation.navigate('ReviewUpdate', { ...params, queueFilter: { projectId } });
    } else {
      navigation.navigate('UpdateDetail', params);
    }
  }

  const rows = renderRows([
    ...orderBy(unsentItems, ['capturedAt'], ['desc']).map(item => ({
      id: `outbox-${item.id}`,
      date: getCalendarDate(item.capturedAt),
      card: <UnsentUpdateCard item={item} onPress={() => openUnsentItem(item)} />,
    })),
    ...timeline.items.map(update => ({
      id: update.id,
      date: getCalendarDate(update.effectiveAt),
      card: <UpdateCard update={update} onPress={() => openUpdate(update)} />,
    })),
  ]);
  if (timeline.status !== 'ready' || rows.length === 0) {
    rows.push(
      <ListPlaceholder
        key="timeline-placeholder"
        list={timeline}
        subject="the updates"
        skeleton={<TimelineRowSkeleton />}
        emptyState={<EmptyTimelineState project={project} />}
      />,
    );
  }
  if (timeline.isLoadingNextPage) {
    rows.push(<SkeletonList key="timeline-next-page" item={<TimelineRowSkeleton />} count={1} />);
  }
  return { rows, loadNextPage: timeline.loadNextPage };
}
