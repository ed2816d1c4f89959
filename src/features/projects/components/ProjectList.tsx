import { formatCompactRupees, formatDate, type Project } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { DataList, NoMatchesState } from '../../../shared/ui';
import type { ProjectListViewModel } from '../hooks/useProjectList';
import type { ProjectSort } from '../hooks/useProjectSort';
import { DistanceSortNotice } from './DistanceSortNotice';
import { formatDistanceFromUser } from './formatDistanceFromUser';
import { ProjectCard, ProjectCardSkeleton } from './ProjectCard';
import { ProjectFilters } from './ProjectFilters';
import { SortButton } from './SortButton';

function formatSortValue(project: Project, { sortOrder, position }: ProjectSort): string | null {
  switch (sortOrder) {
    case 'last_update':
      return null;
    case 'target_date':
      return `Target ${formatDate(project.targetDate)}`;
    case 'cost':
      return `${formatCompactRupees(project.sanctionedCost)} sanctioned`;
    case 'distance':
      return formatDistanceFromUser(position, project);
  }
}

interface ProjectListProps {
  viewModel: ProjectListViewModel;
  /** Shown when there is nothing to search. */
  emptyState: ReactElement;
  header?: ReactElement | null;
  hasFloatingButton?: boolean;
}

/** Project cards under their search, sort and filter controls. */
export function ProjectList({
  viewModel,
  emptyState,
  header,
  hasFloatingButton,
}: ProjectListProps): ReactElement {
  const { scopedProjects, matchingProjects, filter, sort, setFilter, openProject } = viewModel;
  const hasProjects = scopedProjects.length > 0;
  const isPositionMissing = sort.sortOrder === 'distance' && !sort.position;
  return (
    <>
      {(hasProjects || matchingProjects.status === 'loading') && (
        <ProjectFilters
          projects={scopedProjects}
          filter={filter}
          onChange={setFilter}
          trailing={<SortButton sort={sort} />}
        />
      )}
      <DataList
        list={matchingProjects}
        subject="your projects"
        skeleton={<ProjectCardSkeleton />}
        header={isPositionMissing ? <DistanceSortNotice sort={sort} /> : header}
        hasFloatingButton={hasFloatingButton}
        scrollResetKey={JSON.stringify([filter, sort.sortOrder])}
        renderItem={project => (
          <ProjectCard
            project={project}
            sortValue={formatSortValue(project, sort)}
            onPress={() => openProject(project.id)}
          />
        )}
        emptyState={
          hasProjects ? (
            <NoMatchesState subject="projects" onClearFilters={() => setFilter({})} />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
}
