import type { Project } from '@kosmark/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import {
  DataList,
  EmptyState,
  formatCount,
  NoMatchesState,
  SectionHeader,
  StackScreen,
  SubmitFooter,
} from '../../../shared/ui';
import { ProjectFilters } from '../../projects';
import { ProjectCheckbox } from '../components/ProjectCheckbox';
import { useProjectAssignment } from '../hooks/useProjectAssignment';

function formatOfficers({ assignedOfficers }: Project): string {
  return assignedOfficers.map(officer => officer.name).join(', ') || 'No officer';
}

export function AssignProjectsScreen({ route }: ScreenProps<'AssignProjects'>): ReactElement {
  const viewModel = useProjectAssignment(route.params.userId);
  const { officerName, candidates, matchingProjects, filter, selectedIds, setFilter } = viewModel;
  const hasCandidates = candidates.length > 0;
  const header = (
    <SectionHeader
      title={`To ${officerName}`}
      action={{
        label: viewModel.isEveryMatchSelected ? 'Select none' : 'Select all',
        onPress: viewModel.toggleMatchingProjects,
      }}
    />
  );

  return (
    <StackScreen
      isForm
      title="Assign projects"
      footer={
        selectedIds.length > 0 && (
          <SubmitFooter
            label={`Assign ${formatCount(selectedIds.length, 'project')}`}
            mutation={viewModel.mutation}
            onPress={viewModel.submitForm}
          />
        )
      }
    >
      {hasCandidates && (
        <ProjectFilters projects={candidates} filter={filter} onChange={setFilter} />
      )}
      <DataList
        list={matchingProjects}
        subject="the projects"
        scrollResetKey={JSON.stringify(filter)}
        header={matchingProjects.items.length > 0 ? header : null}
        renderItem={project => (
          <ProjectCheckbox
            project={project}
            detail={formatOfficers(project)}
            isSelected={selectedIds.includes(project.id)}
            onPress={() => viewModel.toggleProject(project.id)}
          />
        )}
        emptyState={
          hasCandidates ? (
            <NoMatchesState subject="projects" onClearFilters={() => setFilter({})} />
          ) : (
            <EmptyState
              icon={FolderOpen}
              title="Nothing to assign"
              message={`No other open project can be assigned to ${officerName}.`}
            />
          )
        }
      />
    </StackScreen>
  );
}
