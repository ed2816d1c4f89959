import type { ProgressUpdate, Project } from '@kosmark/domain';
import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { usePagedApiQuery, type ListState } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount, type Option } from '../../../shared/ui';
import { createOfficerOptions, useProjects } from '../../projects';
import { createQueueQuery, type QueueFilter } from '../infrastructure/reviewsApi';
import { usePendingUpdateCount } from './usePendingUpdateCount';

/** Assigned officers cover the pages not yet loaded; authors cover officers unassigned since. */
function listOfficerOptions(projects: Project[], updates: ProgressUpdate[]): Option<string>[] {
  return createOfficerOptions([
    ...projects.flatMap(project => project.assignedOfficers),
    ...updates.map(({ authorId, authorName }) => ({ id: authorId, name: authorName })),
  ]);
}

function listProjectOptions(projects: Project[]): Option<string>[] {
  return sortBy(projects, ['code']).map(({ id, code, name, pendingUpdateCount }) => ({
    value: id,
    label: name,
    searchText: `${code} ${name}`,
    description: `${code} · ${formatCount(pendingUpdateCount, 'update')} waiting`,
  }));
}

function formatSubtitle(pendingCount: number): string {
  return pendingCount > 0 ? `${pendingCount} waiting · oldest first` : 'No updates waiting';
}

interface ReviewQueueViewModel {
  subtitle: string;
  queue: ListState<ProgressUpdate>;
  filter: QueueFilter;
  isFiltered: boolean;
  officerOptions: Option<string>[];
  projectOptions: Option<string>[];
  setFilter: (filter: QueueFilter) => void;
  openUpdate: (update: ProgressUpdate) => void;
}

export function useReviewQueue(): ReviewQueueViewModel {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<QueueFilter>({});
  const queue = usePagedApiQuery(createQueueQuery(filter));
  const pendingCount = usePendingUpdateCount();
  const projects = useProjects();
  const pendingProjects = projects.items.filter(project => project.pendingUpdateCount > 0);

  return {
    subtitle: projects.status === 'ready' ? formatSubtitle(pendingCount) : 'Not synced yet',
    queue,
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    officerOptions: listOfficerOptions(pendingProjects, queue.items),
    projectOptions: listProjectOptions(pendingProjects),
    setFilter,
    openUpdate: ({ projectId, id }) =>
      navigation.navigate('ReviewUpdate', { projectId, updateId: id, queueFilter: filter }),
  };
}
