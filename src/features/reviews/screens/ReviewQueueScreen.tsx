import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import {
  DataList,
  EmptyState,
  FilterBar,
  FilterChip,
  NoMatchesState,
  SingleOptionFilter,
  TabScreen,
} from '../../../shared/ui';
import { QueueCard, QueueCardSkeleton } from '../components/QueueCard';
import { useReviewQueue } from '../hooks/useReviewQueue';

export function ReviewQueueScreen(): ReactElement {
  const {
    subtitle,
    queue,
    filter,
    isFiltered,
    officerOptions,
    projectOptions,
    setFilter,
    openUpdate,
  } = useReviewQueue();
  return (
    <TabScreen title="Review queue" subtitle={subtitle}>
      <FilterBar>
        <FilterChip
          label="Flagged"
          icon={Flag}
          isActive={filter.isFlagged === true}
          onPress={() => setFilter({ ...filter, isFlagged: filter.isFlagged ? undefined : true })}
        />
        <SingleOptionFilter
          label="Officer"
          unfilteredLabel="All officers"
          options={officerOptions}
          selectedValue={filter.authorId}
          onChange={authorId => setFilter({ ...filter, authorId })}
        />
        <SingleOptionFilter
          label="Project"
          unfilteredLabel="All projects"
          options={projectOptions}
          selectedValue={filter.projectId}
          onChange={projectId => setFilter({ ...filter, projectId })}
        />
      </FilterBar>
      <DataList
        list={queue}
        subject="the review queue"
        skeleton={<QueueCardSkeleton />}
        renderItem={update => <QueueCard update={update} onPress={() => openUpdate(update)} />}
        emptyState={
          isFiltered ? (
            <NoMatchesState subject="updates" onClearFilters={() => setFilter({})} />
          ) : (
            <EmptyState
              icon={ClipboardCheck}
              tone="success"
              title="Nothing to review"
              message="Updates appear here as soon as officers send them from the site."
            />
          )
        }
      />
    </TabScreen>
  );
}
