import { calculateBounds } from '@kosmark/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, { PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';
import type { MapPin, MapViewProps } from '../../../application/ports';
import { ClusterMarker } from './ClusterMarker';
import { convertBoundsToRegion, convertToLatLng, isSinglePoint } from './mapGeometry';
import { MapOverlays } from './MapOverlays';
import { MapPropsContext } from './MapPropsContext';
import { MAP_STYLES } from './mapStyles';
import { PinMarker } from './PinMarker';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useMapCamera } from './useMapCamera';

// Equals 56 to 112 dp, depending on the fractional zoom. With a larger radius, a cluster could
// stay whole after the camera fits it on a screen 320 dp wide.
const CLUSTER_RADIUS = 56;

interface ClusterFeature {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
}

/** The library's supercluster instance. A leaf's `properties` hold its marker's props. */
interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: { pin: MapPin } }[];
}

export function GoogleMapView(props: MapViewProps): ReactElement {
  const { bounds, colorScheme, pins, isStatic = false, shouldCluster = false } = props;
  const { mapRef, mapPadding, fitBounds, onMapReady, onRegionChangeStart, onLayout } =
    useMapCamera(props);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const [initialRegion] = useState(() => convertBoundsToRegion(bounds));

  // The overlays come first: for one render after `pins` changes, the library looks up markers by
  // their previous indexes.
  const mapChildren = useMemo(
    () => [
      <MapOverlays key="overlays" />,
      ...pins.map(pin => <PinMarker key={pin.id} pin={pin} coordinate={convertToLatLng(pin)} />),
    ],
    [pins],
  );

  function handleClusterPress(clusterId: number): void {
    const leaves = clusterIndexRef.current?.getLeaves(clusterId, Infinity) ?? [];
    const clusterPins = leaves.map(leaf => leaf.properties.pin);
    const clusterBounds = calculateBounds(clusterPins);
    if (isSinglePoint(clusterBounds)) {
      props.onPinsPress?.(clusterPins.map(pin => pin.id));
    } else {
      fitBounds(clusterBounds);
    }
  }

  function handleMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (action !== 'marker-press') {
      props.onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  function renderCluster({ id, geometry, properties }: ClusterFeature): ReactElement {
    const [longitude, latitude] = geometry.coordinates;
    return (
      <ClusterMarker
        key={`${id}-${properties.point_count}-${colorScheme}`}
        coordinate={{ latitude, longitude }}
        pinCount={properties.point_count}
        onPress={() => handleClusterPress(id)}
      />
    );
  }

  // The library passes the map instance, although its type declares a ref.
  function storeMapInstance(instance: unknown): void {
    mapRef.current = instance instanceof MapView ? instance : null;
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isStatic ? 'none' : 'auto'}
      onLayout={onLayout}
    >
      <MapPropsContext value={{ ...props, isScreenReaderEnabled }}>
        <ClusteredMapView
          accessibilityLabel={props.accessibilityLabel}
          style={StyleSheet.absoluteFill}
          provider={PROVIDER_GOOGLE}
          // Android reads this prop only on mount, so `customMapStyle` alone sets the scheme.
          userInterfaceStyle="light"
          customMapStyle={MAP_STYLES[colorScheme]}
          initialRegion={initialRegion}
          mapPadding={mapPadding}
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          clusteringEnabled={shouldCluster}
          radius={CLUSTER_RADIUS}
          spiralEnabled={false}
          // The library's animation is a LayoutAnimation of the whole screen.
          animationEnabled={false}
          mapRef={storeMapInstance}
          superClusterRef={clusterIndexRef}
          renderCluster={renderCluster}
          onMapReady={onMapReady}
          onRegionChangeStart={onRegionChangeStart}
          onMapLoaded={props.onTilesLoaded}
          onPress={handleMapPress}
        >
          {mapChildren}
        </ClusteredMapView>
      </MapPropsContext>
    </View>
  );
}
