import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../../../shared/navigation';
import { SyncBanner } from '../../../shared/ui';
import { ProjectFilters } from '../../projects';
import { MapCanvas } from '../components/MapCanvas';
import { MapPanel } from '../components/MapPanel';
import { MapFailureNotice } from '../components/MapFailureNotice';
import { NearMeButton } from '../components/NearMeButton';
import { useMapTiles } from '../hooks/useMapTiles';
import { useProjectMap } from '../hooks/useProjectMap';

export function MapScreen({ route }: BottomTabScreenProps<TabParams, 'Map'>): ReactElement {
  const viewModel = useProjectMap(route.params);
  const { locatedProjects, pins, bounds, mapFilter, location, selection } = viewModel;
  const tiles = useMapTiles();
  const safeArea = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  function handlePinsPress(pinIds: string[]): void {
    Keyboard.dismiss();
    viewModel.selectPins(pinIds);
  }

  return (
    <View className="flex-1 justify-between">
      <MapCanvas
        tiles={tiles}
        accessibilityLabel="Map of projects"
        bounds={bounds}
        insets={{ top: headerHeight, bottom: panelHeight }}
        pins={pins}
        selectedPinId={selection.selectedProject?.id}
        shouldCluster
        position={location.position ?? undefined}
        onPinsPress={handlePinsPress}
        onMapPress={() => handlePinsPress([])}
      />
      <View
        pointerEvents="box-none"
        style={{ paddingTop: safeArea.top }}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View className="pt-2">
          <ProjectFilters
            projects={locatedProjects}
            filter={mapFilter.filter}
            onChange={mapFilter.setFilter}
          />
        </View>
        {!tiles.failure && <SyncBanner />}
        <View className="px-4">
          <MapFailureNotice tiles={tiles} />
        </View>
      </View>
      <View pointerEvents="box-none" className="shrink gap-3 px-4 pt-2">
        {location.permission === 'granted' && tiles.MapView && <NearMeButton location={location} />}
        <ScrollView
          className="grow-0"
          contentContainerClassName="pb-3"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <MapPanel viewModel={viewModel} />
        </ScrollView>
      </View>
    </View>
  );
}
