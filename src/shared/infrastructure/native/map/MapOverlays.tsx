import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-maps';
import { LINE_POINT_IMAGE, POSITION_IMAGE } from '../../../../../assets/map/markerImages';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { ImageMarker } from './ImageMarker';
import { convertToLatLng } from './mapGeometry';
import { useMapProps } from './MapPropsContext';
import { CENTER_ANCHOR, MARKER_Z_INDEXES } from './markerLayout';
import { PinMarker } from './PinMarker';

const CIRCLE_FILL_ALPHA_HEX = '1F';

/** Everything that is never clustered. The selected pin is drawn over its smaller original. */
export function MapOverlays(): ReactElement {
  const { colorScheme, circle, linePoints = [], position, pins, selectedPinId } = useMapProps();
  const color = THEME_COLORS[colorScheme].physical;
  const lineCoordinates = linePoints.map(convertToLatLng);
  const selectedPin = pins.find(pin => pin.id === selectedPinId);
  return (
    <>
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusM}
          strokeColor={color}
          strokeWidth={1.5}
          fillColor={color + CIRCLE_FILL_ALPHA_HEX}
        />
      )}
      {lineCoordinates.length > 1 && (
        <Polyline coordinates={lineCoordinates} strokeColor={color} strokeWidth={4} />
      )}
      {lineCoordinates.map((coordinate, index) => (
        <ImageMarker
          key={index}
          coordinate={coordinate}
          source={LINE_POINT_IMAGE}
          anchor={CENTER_ANCHOR}
          zIndex={MARKER_Z_INDEXES.linePoint}
        />
      ))}
      {position && (
        <ImageMarker
          coordinate={convertToLatLng(position)}
          source={POSITION_IMAGE}
          anchor={CENTER_ANCHOR}
          zIndex={MARKER_Z_INDEXES.position}
        />
      )}
      {selectedPin && (
        <PinMarker
          key={selectedPin.id}
          pin={selectedPin}
          coordinate={convertToLatLng(selectedPin)}
          isSelected
        />
      )}
    </>
  );
}
