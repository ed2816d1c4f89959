import { canAddUpdate, canReviewUpdate, type ProgressUpdate, type Project } from '@kosmark/domain';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser, usePagedApiQuery } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  EmptyState,
  ListPlaceholder,
  NextPagePlaceholder,
  type TabContent,
} from '../../../shared/ui';
import { useOutboxItems, type OutboxItem } from '../../outbox';
import { buildTimeline } from '../application/buildTimeline';
import { TimelineRow, TimelineRowSkeleton } from '../components/TimelineRow';
import { UnsentUpdateCard } from '../components/UnsentUpdateCard';
import { UpdateCard } from '../components/UpdateCard';
import { createTimelineQuery } from '../infrastructure/updatesApi';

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
  const outboxItems = useOutboxItems().filter(item => item.projectId === projectId);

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

  const rows = buildTimeline(outboxItems, timeline.items).map(entry => (
    <TimelineRow key={entry.id} date={entry.isFirstOfDay ? entry.date : null}>
      {'update' in entry ? (
        <UpdateCard update={entry.update} onPress={() => openUpdate(entry.update)} />
      ) : (
        <UnsentUpdateCard
          item={entry.unsentItem}
          onPress={() => openUnsentItem(entry.unsentItem)}
        />
      )}
    </TimelineRow>
  ));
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
  if (timeline.nextPage) {
    rows.push(
      <View key="timeline-next-page" className="pb-3">
        <NextPagePlaceholder
          nextPage={timeline.nextPage}
          subject="the updates"
          skeleton={<TimelineRowSkeleton />}
        />
      </View>,
    );
  }
  return { rows, nextPage: timeline.nextPage };
}
