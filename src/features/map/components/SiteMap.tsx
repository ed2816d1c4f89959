import { getCoordinates, type Coordinates, type Project, type Site } from '@kosmark/domain';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapPin } from '../../../shared/application/ports';
import { useService } from '../../../shared/hooks';
import { ProjectCache } from '../../../shared/infrastructure';
import { calculateProjectBounds, getSiteCircle } from '../application/mapBounds';
import { useMapTiles } from '../hooks/useMapTiles';
import { useSiteCamera } from '../hooks/useSiteCamera';
import { MapCanvas } from './MapCanvas';
import { MapFailureNotice } from './MapFailureNotice';

interface SiteMapProps {
  site: Site & Pick<Project, 'status' | 'workType'>;
  /** Drawn as a dot, such as the position of an update. */
  position?: Coordinates;
  /** Enables gestures. Without it the map is static, so it can be inside a scroll view. */
  onMapPress?: (point: Coordinates) => void;
  /** Gives the size and the frame. Defaults to a small card. */
  className?: string;
}

/** One site's pin with its radius or alignment. Without a location it shows the division. */
export function SiteMap({
  site,
  position,
  onMapPress,
  className = 'rounded-2xl border border-border',
}: SiteMapProps): ReactElement {
  const tiles = useMapTiles();
  const projectStore = useService(ProjectCache).store;
  const isEditable = onMapPress !== undefined;
  const { bounds, recordPress } = useSiteCamera({
    site,
    position,
    isEditable,
    getDefaultBounds: () =>
      calculateProjectBounds([...projectStore.getState().projectsById.values()]),
  });
  const { lat, lng, status, workType } = site;
  const pins = useMemo((): MapPin[] => {
    const point = getCoordinates({ lat, lng });
    return point
      ? [{ ...point, id: 'site', accessibilityLabel: 'Site pin', status, workType }]
      : [];
  }, [lat, lng, status, workType]);

  function handleMapPress(point: Coordinates): void {
    recordPress(point);
    onMapPress?.(point);
  }

  return (
    <View className={clsx('overflow-hidden', className)}>
      <View className="min-h-48 grow">
        <MapCanvas
          tiles={tiles}
          accessibilityLabel="Site map"
          bounds={bounds}
          pins={pins}
          circle={getSiteCircle(site)}
          linePoints={site.alignmentPoints}
          position={position}
          isStatic={!isEditable}
          onMapPress={handleMapPress}
        />
      </View>
      {tiles.failure && (
        <View className="bg-card p-2">
          <MapFailureNotice tiles={tiles} />
        </View>
      )}
    </View>
  );
}
