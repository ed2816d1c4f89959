import { canAdminister, canReadAllProjects } from '@kosmark/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { EmptyState } from '../../../shared/ui';

/** The empty state, by role, of a user who may read no project. */
export function NoProjectsState(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (canAdminister(user)) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="No projects yet"
        message="Works appear here as soon as you create or import them."
        action={{
          label: 'New project',
          icon: Plus,
          onPress: () => navigation.navigate('ProjectEditor', {}),
        }}
      />
    );
  }
  return canReadAllProjects(user) ? (
    <EmptyState
      icon={FolderOpen}
      title="No projects yet"
      message="The division’s works appear here as soon as your administrator adds them."
    />
  ) : (
    <EmptyState
      icon={FolderOpen}
      title="No projects assigned to you"
      message="Works appear here as soon as your administrator assigns them."
    />
  );
}
