import type { ReactElement } from 'react';
import type { LatLng } from 'react-native-maps';
import { PIN_IMAGES, SELECTED_PIN_IMAGES } from '../../../../../assets/map/markerImages';
import type { MapPin } from '../../../application/ports';
import { ImageMarker } from './ImageMarker';
import { useMapProps } from './MapPropsContext';
import { MARKER_Z_INDEXES, PIN_ANCHOR } from './markerLayout';

interface PinMarkerProps {
  pin: MapPin;
  /** The clustering library recognises a marker by this prop. */
  coordinate: LatLng;
  isSelected?: boolean;
}

export function PinMarker({ pin, coordinate, isSelected = false }: PinMarkerProps): ReactElement {
  const { onPinsPress } = useMapProps();
  const images = isSelected ? SELECTED_PIN_IMAGES : PIN_IMAGES;
  return (
    <ImageMarker
      accessibilityLabel={pin.accessibilityLabel}
      coordinate={coordinate}
      source={images[pin.status][pin.workType]}
      anchor={PIN_ANCHOR}
      zIndex={isSelected ? MARKER_Z_INDEXES.selectedPin : MARKER_Z_INDEXES.pin}
      onPress={() => onPinsPress?.([pin.id])}
    />
  );
}
