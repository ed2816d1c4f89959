import type { ReactElement } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { useMapProps } from './MapPropsContext';

/**
 * The library drops `accessibilityLabel`, and the Maps SDK announces `title`. A press on a marker
 * with a title also opens an info window, so `title` is set only while a screen reader runs.
 */
export function AccessibleMarker(props: MapMarkerProps): ReactElement {
  const { isScreenReaderEnabled } = useMapProps();
  return <Marker {...props} title={isScreenReaderEnabled ? props.accessibilityLabel : undefined} />;
}
