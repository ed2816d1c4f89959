import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, NoMatchesState, Notice, RowGroup, SkeletonList } from '../../../shared/ui';
import { NoProjectsState } from '../../projects';
import type { ProjectMapViewModel } from '../hooks/useProjectMap';
import { MapLegend } from './MapLegend';
import { SelectedProjectCard } from './SelectedProjectCard';

/** The bottom of the Map tab: the selected project, the legend, or why there are no pins. */
export function MapPanel({ viewModel }: { viewModel: ProjectMapViewModel }): ReactElement {
  const { projects, pins, unlocatedCount, mapFilter, location, selection } = viewModel;
  if (projects.status === 'loading') {
    return <SkeletonList count={1} />;
  }
  if (projects.status === 'error') {
    return (
      <RowGroup>
        <ErrorState subject="your projects" onRetry={projects.refetchData} />
      </RowGroup>
    );
  }
  if (pins.length + unlocatedCount === 0) {
    return (
      <RowGroup>
        {projects.items.length > 0 ? (
          <NoMatchesState subject="projects" onClearFilters={mapFilter.clearFilter} />
        ) : (
          <NoProjectsState />
        )}
      </RowGroup>
    );
  }
  if (selection.selectedProject) {
    return (
      <SelectedProjectCard
        project={selection.selectedProject}
        selection={selection}
        position={location.position}
      />
    );
  }
  return (
    <View className="gap-2">
      {location.permission === 'denied' && (
        <Notice
          tone="info"
          icon={LocateOff}
          message="Location access is off, so the map cannot show works around you."
          action={{ label: 'Open settings', onPress: location.openSettings }}
        />
      )}
      <MapLegend filter={mapFilter.appliedFilter} unlocatedCount={unlocatedCount} />
    </View>
  );
}
