import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../shared/application/ports';
import { Icon, useTheme } from '../../../shared/ui';
import type { MapTiles } from '../hooks/useMapTiles';

interface MapCanvasProps extends Omit<MapViewProps, 'colorScheme' | 'onTilesLoaded'> {
  tiles: MapTiles;
}

/** Fills its parent with the map, or with a plain backdrop when the build has no map key. */
export function MapCanvas({ tiles, ...mapProps }: MapCanvasProps): ReactElement {
  const { colorScheme } = useTheme();
  const { MapView, retryCount, onTilesLoaded } = tiles;
  return (
    <View className="absolute inset-0 bg-muted">
      {MapView ? (
        <MapView
          key={retryCount}
          colorScheme={colorScheme}
          onTilesLoaded={onTilesLoaded}
          {...mapProps}
        />
      ) : (
        <View className="flex-1 items-center justify-center opacity-30">
          <Icon icon={MapIcon} size={56} />
        </View>
      )}
    </View>
  );
}
