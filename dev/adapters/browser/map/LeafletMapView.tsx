import { latLngBounds, Map as LeafletMap, type Layer } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { MapViewProps } from '../../../../src/shared/application/ports';
import { BackdropLayer } from './BackdropLayer';
import { createPinLayer, createShapeLayer } from './mapLayers';
import './mapView.css';

const MAX_ZOOM = 19;
const BOUNDS_PADDING_PX = 32;

/** Returns the function that removes the layer. */
function showLayer(map: LeafletMap | undefined, layer: Layer): () => void {
  map?.addLayer(layer);
  return () => layer.remove();
}

export function LeafletMapView(props: MapViewProps): ReactElement {
  const { bounds, circle, colorScheme, linePoints, pins, position, selectedPinId, shouldCluster } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const canMove = !getLatestProps().isStatic;
    const newMap = new LeafletMap(container, {
      attributionControl: false,
      zoomControl: false,
      fadeAnimation: false,
      zoomAnimation: false,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      dragging: canMove,
      doubleClickZoom: canMove,
      keyboard: canMove,
      scrollWheelZoom: canMove,
      touchZoom: canMove,
    });
    newMap.on('click', ({ latlng: { lat, lng } }) => getLatestProps().onMapPress?.({ lat, lng }));
    // Bounds can be fitted only once the container has a size, which a hidden screen lacks.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight > 0) {
        setMap(newMap.invalidateSize());
      }
    });
    observer.observe(container);
    getLatestProps().onTilesLoaded?.();
    return () => {
      observer.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    const { top, bottom } = getLatestProps().insets ?? { top: 0, bottom: 0 };
    map?.fitBounds(latLngBounds(bounds.southWest, bounds.northEast), {
      paddingTopLeft: [BOUNDS_PADDING_PX, BOUNDS_PADDING_PX + top],
      paddingBottomRight: [BOUNDS_PADDING_PX, BOUNDS_PADDING_PX + bottom],
      animate: false,
    });
  }, [map, bounds]);

  useEffect(() => showLayer(map, new BackdropLayer(colorScheme)), [map, colorScheme]);

  useEffect(
    () => showLayer(map, createShapeLayer({ circle, linePoints, position })),
    [map, circle, linePoints, position],
  );

  useEffect(() => {
    const reportPress = (pinIds: string[]): void => getLatestProps().onPinsPress?.(pinIds);
    return showLayer(map, createPinLayer({ pins, selectedPinId, shouldCluster }, reportPress));
  }, [map, pins, selectedPinId, shouldCluster]);

  return (
    <div
      ref={containerRef}
      className="map-view"
      data-color-scheme={colorScheme}
      aria-label={props.accessibilityLabel}
    />
  );
}
