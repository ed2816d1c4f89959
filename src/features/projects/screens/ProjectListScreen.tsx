import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { DataList, EmptyState, NoMatchesState, TabScreen } from '../../../shared/ui';
import { ProjectCard, ProjectCardSkeleton } from '../components/ProjectCard';
import { ProjectFilters } from '../components/ProjectFilters';
import { useProjectList } from '../hooks/useProjectList';

export function ProjectListScreen(): ReactElement {
  const { subtitle, allProjects, matchingProjects, filter, setFilter, openProject } =
    useProjectList();
  return (
    <TabScreen title="Projects" subtitle={subtitle}>
      <ProjectFilters projects={allProjects} filter={filter} onChange={setFilter} />
      <DataList
        list={matchingProjects}
        subject="your projects"
        skeleton={<ProjectCardSkeleton />}
        renderItem={project => (
          <ProjectCard project={project} onPress={() => openProject(project.id)} />
        )}
        emptyState={
          allProjects.length > 0 ? (
            <NoMatchesState subject="projects" onClearFilters={() => setFilter({})} />
          ) : (
            <EmptyState
              icon={FolderOpen}
              title="No projects assigned to you"
              message="Works appear here as soon as your administrator assigns them."
            />
          )
        }
      />
    </TabScreen>
  );
}
