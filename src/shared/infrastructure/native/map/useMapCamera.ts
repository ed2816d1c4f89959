import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapBounds } from '../../../application/ports';
import { convertBoundsToRegion, getRegionCorners } from './mapGeometry';

// A pin extends upwards from its coordinate.
const EDGE_PADDING = { top: 48, right: 32, bottom: 24, left: 32 };

interface MapCamera {
  mapRef: RefObject<MapView | null>;
  fitBounds: (bounds: MapBounds) => void;
  onMapReady: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits `bounds` once the map is ready and has a size; Android throws for a map of size 0. */
export function useMapCamera(bounds: MapBounds): MapCamera {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const isMotionReduced = useReducedMotion();

  const fitBounds = useCallback(
    (targetBounds: MapBounds): void => {
      mapRef.current?.fitToCoordinates(getRegionCorners(convertBoundsToRegion(targetBounds)), {
        edgePadding: EDGE_PADDING,
        animated: hasFittedRef.current && !isMotionReduced,
      });
      hasFittedRef.current = true;
    },
    [isMotionReduced],
  );

  useEffect(() => {
    if (isMapReady && hasSize) {
      fitBounds(bounds);
    }
  }, [bounds, fitBounds, hasSize, isMapReady]);

  return {
    mapRef,
    fitBounds,
    onMapReady: () => setIsMapReady(true),
    onLayout: ({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0),
  };
}
