import type { FlaggedProject } from '@kosmark/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useSync } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { EmptyState, ErrorState, ScrollBody, SkeletonList, StackScreen } from '../../../shared/ui';
import { useProject } from '../hooks/useProjects';
import { ProjectCardSkeleton } from './ProjectCard';

function MissingProjectState(): ReactElement {
  const navigation = useAppNavigation();
  const { isSyncing, hasFailed, runFullSync } = useSync();
  if (isSyncing) {
    return <SkeletonList item={<ProjectCardSkeleton />} count={2} />;
  }
  if (hasFailed) {
    return <ErrorState subject="this project" onRetry={runFullSync} />;
  }
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title="This project is no longer available"
      message="It is not assigned to you any more. Your administrator can assign it again."
      action={{
        label: 'Back to projects',
        onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
      }}
    />
  );
}

interface ProjectGuardProps {
  projectId: string;
  children: (project: FlaggedProject) => ReactElement;
}

/** Wraps each screen of one project, and replaces it if the user loses access while it is open. */
export function ProjectGuard({ projectId, children }: ProjectGuardProps): ReactElement {
  const project = useProject(projectId);
  if (project) {
    return children(project);
  }
  return (
    <StackScreen title="Project">
      <ScrollBody>
        <MissingProjectState />
      </ScrollBody>
    </StackScreen>
  );
}
