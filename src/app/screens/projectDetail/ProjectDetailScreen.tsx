import { canAdminister, type FlaggedProject } from '@kosmark/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectAdminActions } from '../../../features/projectEditor';
import { ProjectGuard } from '../../../features/projects';
import { ShareProjectReportButton } from '../../../features/reports';
import { useCurrentUser, useSync } from '../../../shared/hooks';
import type { ProjectTab, ScreenProps } from '../../../shared/navigation';
import {
  getEndReachedHandler,
  StackScreen,
  SyncBanner,
  useRefreshControl,
} from '../../../shared/ui';
import { ProjectHeading } from './ProjectHeading';
import { ProjectTabBar } from './ProjectTabBar';
import { useProjectTabs } from './useProjectTabs';

interface ProjectDetailProps {
  project: FlaggedProject;
  selectedTab: ProjectTab;
  onSelectTab: (tab: ProjectTab) => void;
}

function ProjectDetail({ project, selectedTab, onSelectTab }: ProjectDetailProps): ReactElement {
  const user = useCurrentUser();
  const content = useProjectTabs(project)[selectedTab];
  const refreshControl = useRefreshControl(useSync().runFullSync);
  return (
    <StackScreen
      title={project.code}
      headerRight={
        <>
          <ShareProjectReportButton project={project} />
          {canAdminister(user) && <ProjectAdminActions project={project} />}
        </>
      }
      footer={content.footer}
    >
      <SyncBanner />
      <FlashList
        data={content.rows}
        keyExtractor={row => String(row.key)}
        renderItem={({ item }) => <View className="px-4">{item}</View>}
        ListHeaderComponent={
          <>
            <ProjectHeading project={project} />
            <ProjectTabBar selectedTab={selectedTab} onSelect={onSelectTab} />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={getEndReachedHandler(content.nextPage)}
      />
    </StackScreen>
  );
}

export function ProjectDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId, tab: selectedTab = 'overview' } = route.params;
  return (
    <ProjectGuard projectId={projectId}>
      {project => (
        <ProjectDetail
          project={project}
          selectedTab={selectedTab}
          onSelectTab={tab => navigation.setParams({ tab })}
        />
      )}
    </ProjectGuard>
  );
}
