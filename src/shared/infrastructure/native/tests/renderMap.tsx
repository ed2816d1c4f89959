import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { MapPin, MapViewProps } from '../../../application/ports';
import { GoogleMapView } from '../map/GoogleMapView';
import { fitToCoordinates } from './mapsMock';

export const BOUNDS = { southWest: { lat: 17, lng: 73 }, northEast: { lat: 18, lng: 74 } };

export function buildPin(id: string, lat: number, lng: number): MapPin {
  return { id, lat, lng, accessibilityLabel: `Pin ${id}`, status: 'stalled', workType: 'bridge' };
}

/** The test file must replace react-native-maps with `mapsMock`. */
export function renderMap(initialProps: Partial<MapViewProps> = {}) {
  const handlers = { onPinsPress: jest.fn(), onMapPress: jest.fn(), onTilesLoaded: jest.fn() };
  const props: MapViewProps = {
    accessibilityLabel: 'Map',
    colorScheme: 'light',
    bounds: BOUNDS,
    pins: [buildPin('a', 17.1, 73.1), buildPin('b', 17.75, 73.75), buildPin('c', 17.76, 73.76)],
    shouldCluster: true,
    ...handlers,
    ...initialProps,
  };
  render(<GoogleMapView {...props} />);
  const updateProps = (changes: Partial<MapViewProps>) =>
    screen.rerender(<GoogleMapView {...props} {...changes} />);
  return { ...handlers, updateProps };
}

export function getMap() {
  return screen.getByLabelText('Map');
}

beforeEach(() => {
  fitToCoordinates.mockClear();
  // A result would arrive after a synchronous test has ended.
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(new Promise(() => {}));
});
