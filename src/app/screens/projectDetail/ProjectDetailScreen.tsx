import type { FlaggedProject } from '@kosmark/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectGuard } from '../../../features/projects';
import { ShareProjectReportButton } from '../../../features/reports';
import { useSync } from '../../../shared/hooks';
import type { ProjectTab, ScreenProps } from '../../../shared/navigation';
import { StackScreen, SyncBanner, useRefreshControl } from '../../../shared/ui';
import { ProjectHeading } from './ProjectHeading';
import { ProjectTabBar } from './ProjectTabBar';
import { useProjectTabs } from './useProjectTabs';

const TAB_BAR_INDEX = 1;
const STICKY_INDICES = [TAB_BAR_INDEX];

// The list draws a sticky row a second time, and screen readers must announce it only once.
function renderRow({ item, index, target }: ListRenderItemInfo<ReactElement>): ReactElement {
  return (
    <View
      aria-hidden={target === 'StickyHeader'}
      className={index > TAB_BAR_INDEX ? 'px-4' : 'px-0'}
    >
      {item}
    </View>
  );
}

interface ProjectDetailProps {
  project: FlaggedProject;
  selectedTab: ProjectTab;
  onSelectTab: (tab: ProjectTab) => void;
}

function ProjectDetail({ project, selectedTab, onSelectTab }: ProjectDetailProps): ReactElement {
  const content = useProjectTabs(project)[selectedTab];
  const refreshControl = useRefreshControl(useSync().runFullSync);
  const rows = [
    <ProjectHeading key="heading" project={project} />,
    <ProjectTabBar key="tab-bar" selectedTab={selectedTab} onSelect={onSelectTab} />,
    ...content.rows,
  ];
  return (
    <StackScreen
      title={project.code}
      headerRight={<ShareProjectReportButton project={project} />}
      footer={content.footer}
    >
      <SyncBanner />
      <FlashList
        data={rows}
        keyExtractor={row => String(row.key)}
        renderItem={renderRow}
        stickyHeaderIndices={STICKY_INDICES}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={content.loadNextPage}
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
