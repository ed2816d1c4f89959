import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import {
  EmptyState,
  formatCount,
  HeaderCaption,
  StackScreen,
  SyncBanner,
} from '../../../shared/ui';
import { ProjectList } from '../components/ProjectList';
import { useProjectList } from '../hooks/useProjectList';

/** Lists the projects that match the route's `filter`, such as those of one Summary count. */
export function FilteredProjectsScreen({
  route,
  navigation,
}: ScreenProps<'FilteredProjects'>): ReactElement {
  const { title, filter } = route.params;
  const viewModel = useProjectList(filter);
  return (
    <StackScreen
      title={title}
      headerRight={
        <HeaderCaption text={formatCount(viewModel.matchingProjects.items.length, 'project')} />
      }
    >
      <SyncBanner />
      <ProjectList
        viewModel={viewModel}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            tone="neutral"
            title="No projects here"
            message={`No project comes under “${title}” at present.`}
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </StackScreen>
  );
}
