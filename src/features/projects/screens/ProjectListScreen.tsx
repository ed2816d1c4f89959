import { canAdminister, canReadAllProjects, type User } from '@kosmark/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { FloatingButton, formatCount, Notice, TabScreen } from '../../../shared/ui';
import { DivisionSetup } from '../components/DivisionSetup';
import { NoProjectsState } from '../components/NoProjectsState';
import { ProjectList } from '../components/ProjectList';
import { useProjectList, type ProjectListViewModel } from '../hooks/useProjectList';

function formatSubtitle(viewModel: ProjectListViewModel, user: User): string {
  const { items, status } = viewModel.matchingProjects;
  const totalCount = viewModel.scopedProjects.length;
  if (status !== 'ready') {
    return 'Not synced yet';
  }
  if (items.length < totalCount) {
    return `${formatCount(items.length, 'match', 'matches')} in ${formatCount(totalCount, 'project')}`;
  }
  return canReadAllProjects(user)
    ? `${formatCount(totalCount, 'project')} in the division`
    : `${totalCount} assigned to you`;
}

export function ProjectListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const viewModel = useProjectList();
  // Without projects, the empty state offers the same action.
  const hasFloatingButton = canAdminister(user) && viewModel.scopedProjects.length > 0;
  const passwordPrompt = (
    <Notice
      tone="info"
      icon={KeyRound}
      title="Choose your own password"
      message="You are using a password that your administrator issued."
      action={{ label: 'Change password', onPress: () => navigation.navigate('ChangePassword') }}
    />
  );
  return (
    <TabScreen title="Projects" subtitle={formatSubtitle(viewModel, user)}>
      <ProjectList
        viewModel={viewModel}
        emptyState={canAdminister(user) ? <DivisionSetup /> : <NoProjectsState />}
        header={user.hasTemporaryPassword ? passwordPrompt : null}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton
          icon={Plus}
          label="New project"
          onPress={() => navigation.navigate('ProjectEditor', {})}
        />
      )}
    </TabScreen>
  );
}
