import type { ComponentType, ReactElement } from 'react';
import type { Connectivity, MapViewProps } from '../../../src/shared/application/ports';

export type MapCondition = 'available' | 'tiles_failing' | 'key_missing';

/** Returns the `MapView` adapter for `condition`. Tiles also fail while the device is offline. */
export function applyMapCondition(
  MapView: ComponentType<MapViewProps>,
  condition: MapCondition,
  connectivity: Connectivity,
): ComponentType<MapViewProps> | null {
  if (condition === 'key_missing') {
    return null;
  }
  return function ConditionalMapView(props: MapViewProps): ReactElement {
    const canLoadTiles = condition === 'available' && connectivity.isOnline();
    return <MapView {...props} onTilesLoaded={canLoadTiles ? props.onTilesLoaded : undefined} />;
  };
}
