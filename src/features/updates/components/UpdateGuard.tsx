import type { ProgressUpdate, Project } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, ScrollBody, Skeleton, SkeletonList, StackScreen } from '../../../shared/ui';
import { ProjectGuard } from '../../projects';
import { useUpdate } from '../hooks/useUpdate';

export interface UpdateProps {
  project: Project;
  update: ProgressUpdate;
}

function UpdateSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Skeleton className="h-3 w-24" />
      <Skeleton className="h-5 w-full" />
      <Skeleton className="h-5 w-2/3" />
      <View className="flex-row gap-2">
        <Skeleton className="h-40 flex-1" />
        <Skeleton className="h-40 flex-1" />
      </View>
      <Skeleton className="h-44 w-full" />
    </View>
  );
}

interface UpdateGuardProps {
  projectId: string;
  updateId: string;
  /** The screen's title until the update has loaded. */
  title: string;
  children: (props: UpdateProps) => ReactElement;
}

/** Wraps each screen of one update with its loading, error and access-lost states. */
export function UpdateGuard({
  projectId,
  updateId,
  title,
  children,
}: UpdateGuardProps): ReactElement {
  const { update, hasFailed, refetchUpdate } = useUpdate(projectId, updateId);
  return (
    <ProjectGuard projectId={projectId}>
      {project =>
        update ? (
          children({ project, update })
        ) : (
          <StackScreen title={title}>
            <ScrollBody>
              {hasFailed ? (
                <ErrorState subject="this update" onRetry={refetchUpdate} />
              ) : (
                <SkeletonList item={<UpdateSkeleton />} count={1} />
              )}
            </ScrollBody>
          </StackScreen>
        )
      }
    </ProjectGuard>
  );
}
