import { calculateLineLength, getCoordinates, type Coordinates, type Site } from '@kosmark/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import type { MapBounds } from '../../../shared/application/ports';
import { calculateSiteBounds } from '../application/mapBounds';

/** A form may round the coordinates of a press before it passes them back as the pin. */
const ROUNDING_TOLERANCE_M = 10;

interface SiteCameraOptions {
  site: Site;
  position?: Coordinates;
  isEditable: boolean;
  /** Called when there is nothing to draw. */
  getDefaultBounds: () => MapBounds;
}

interface SiteCamera {
  bounds: MapBounds;
  recordPress: (point: Coordinates) => void;
}

/**
 * A static map follows everything that it draws. An editable map keeps the user's zoom, and
 * follows only a pin that was set by other means than a press on the map.
 */
export function useSiteCamera({
  site,
  position,
  isEditable,
  getDefaultBounds,
}: SiteCameraOptions): SiteCamera {
  const pin = getCoordinates(site);
  const siteBounds = calculateSiteBounds(site, position);
  const target = isEditable ? pin : siteBounds;
  const [previousTarget, setPreviousTarget] = useState(target);
  const [pressedPoint, setPressedPoint] = useState<Coordinates | null>(null);
  const [bounds, setBounds] = useState(() => siteBounds ?? getDefaultBounds());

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
