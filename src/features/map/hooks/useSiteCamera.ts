import { calculateLineLength, getCoordinates, type Coordinates, type Site } from '@kosmark/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import type { MapBounds } from '../../../shared/application/ports';
import { useService } from '../../../shared/hooks';
import { ProjectCache } from '../../../shared/infrastructure';
import { calculateProjectBounds, calculateSiteBounds } from '../application/mapBounds';

/** A form may round the coordinates of a press before it passes them back as the pin. */
const ROUNDING_TOLERANCE_M = 10;

interface SiteCamera {
  bounds: MapBounds;
  recordPress: (point: Coordinates) => void;
}

/**
 * A static map follows everything that it draws. An editable map keeps the user's zoom, and
 * follows only a pin that was set by other means than a press on the map.
 */
export function useSiteCamera(
  site: Site,
  position: Coordinates | undefined,
  isEditable: boolean,
): SiteCamera {
  const projectStore = useService(ProjectCache).store;
  const pin = getCoordinates(site);
  const siteBounds = calculateSiteBounds(site, position);
  const target = isEditable ? pin : siteBounds;
  const [previousTarget, setPreviousTarget] = useState(target);
  const [pressedPoint, setPressedPoint] = useState<Coordinates | null>(null);
  const [bounds, setBounds] = useState(
    () => siteBounds ?? calculateProjectBounds([...projectStore.getState().projectsById.values()]),
  );

  if (!isEqual(target, previousTarget)) {
    setPreviousTarget(target);
    const isPinFromPress =
      pin && pressedPoint && calculateLineLength([pin, pressedPoint]) <= ROUNDING_TOLERANCE_M;
    if (siteBounds && !isPinFromPress) {
      setBounds(siteBounds);
    }
  }

  return { bounds, recordPress: setPressedPoint };
}
