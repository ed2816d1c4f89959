import type { ReactElement } from 'react';
import { Platform, type ImageRequireSource } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';
import { AccessibleMarker } from './AccessibleMarker';

interface ImageMarkerProps extends MapMarkerProps {
  source: ImageRequireSource;
}

export function ImageMarker({ source, ...markerProps }: ImageMarkerProps): ReactElement {
  // Android implements only `image`. On iOS only `icon` loads, and it needs the fix in patches/.
  const sourceProps = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return <AccessibleMarker {...markerProps} {...sourceProps} tracksViewChanges={false} />;
}
