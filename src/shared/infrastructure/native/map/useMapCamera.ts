import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { default as MapView, Details, EdgePadding, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapBounds, MapViewProps } from '../../../application/ports';
import { convertBoundsToRegion, getRegionCorners } from './mapGeometry';
import { calculateMapPaddings } from './mapPadding';

interface MapCamera {
  mapRef: RefObject<MapView | null>;
  mapPadding: EdgePadding;
  fitBounds: (bounds: MapBounds) => void;
  onMapReady: () => void;
  onRegionChangeStart: (region: Region, details: Details) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits `bounds` once the map is ready and has a size; Android throws for a map of size 0. */
export function useMapCamera({ bounds, insets }: MapViewProps): MapCamera {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  // Null once the user has moved the camera.
  const fittedBoundsRef = useRef<MapBounds>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isMotionReduced = useReducedMotion();
  const { mapPadding, fitPadding } = calculateMapPaddings(size.height, insets);
  const canFit = isMapReady && size.width > 0 && size.height > 0;

  function fitBounds(targetBounds: MapBounds, shouldAnimate = hasFittedRef.current): void {
    mapRef.current?.fitToCoordinates(getRegionCorners(convertBoundsToRegion(targetBounds)), {
      edgePadding: fitPadding,
      animated: shouldAnimate && !isMotionReduced,
    });
    hasFittedRef.current = true;
    fittedBoundsRef.current = targetBounds;
  }

  const applyBounds = useEffectEvent(fitBounds);
  useEffect(() => {
    if (canFit) {
      applyBounds(bounds);
    }
  }, [bounds, canFit]);

  // Android recreates the map each time its screen reattaches. The new map has the camera that was
  // saved at detachment, so any fit since then is lost.
  function handleMapReady(): void {
    setIsMapReady(true);
    if (canFit && fittedBoundsRef.current) {
      fitBounds(fittedBoundsRef.current, false);
    }
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) {
      fittedBoundsRef.current = null;
    }
  }

  return {
    mapRef,
    mapPadding,
    fitBounds,
    onMapReady: handleMapReady,
    onRegionChangeStart: handleRegionChangeStart,
    onLayout: event => setSize(event.nativeEvent.layout),
  };
}
