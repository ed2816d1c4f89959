import { createContext, use } from 'react';
import type { MapViewProps } from '../../../application/ports';

interface MapChildProps extends Omit<MapViewProps, 'accessibilityLabel' | 'bounds'> {
  isScreenReaderEnabled: boolean;
}

/**
 * The clustering library rebuilds its index whenever its `children` change identity. The children
 * read changing props from this context instead, so that only a new `pins` array rebuilds it.
 */
export const MapPropsContext = createContext<MapChildProps>({
  colorScheme: 'light',
  pins: [],
  isScreenReaderEnabled: false,
});

export function useMapProps(): MapChildProps {
  return use(MapPropsContext);
}
