import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import type { MapPin, MapViewProps } from '../../../application/ports';
import { GoogleMapView } from '../map/GoogleMapView';
import { fitToCoordinates } from './mapsMock';

jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));

const BOUNDS = { southWest: { lat: 17, lng: 73 }, northEast: { lat: 18, lng: 74 } };

function buildPin(id: string, lat: number, lng: number): MapPin {
  return { id, lat, lng, accessibilityLabel: `Pin ${id}`, status: 'stalled', workType: 'bridge' };
}

function renderMap(initialProps: Partial<MapViewProps> = {}) {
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

const getMap = () => screen.getByLabelText('Map');
const findAllByType = (type: string) => screen.root.findAll(node => node.type === type);
const getMarkerLabels = () => findAllByType('Marker').map(node => node.props.accessibilityLabel);
const getMarkerTitles = () => findAllByType('Marker').map(node => node.props.title);

function getImageNames() {
  const propName = Platform.OS === 'ios' ? 'icon' : 'image';
  return findAllByType('Marker').map(node => node.props[propName].testUri.split('/').pop());
}

function emitLayout(height = 600) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height } } });
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  const map = renderMap(props);
  emitLayout();
  fireEvent(getMap(), 'mapReady');
  return map;
}

beforeEach(() => {
  fitToCoordinates.mockClear();
  // A result would arrive after a synchronous test has ended.
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(new Promise(() => {}));
});

describe('GoogleMapView markers', () => {
  test('selects a pin image by status and work type', () => {
    renderMap({ pins: [buildPin('a', 17.1, 73.1)] });
    expect(getImageNames()).toEqual(['pin-stalled-bridge.png']);
  });

  test('draws the larger image over the selected pin', () => {
    renderMap({ pins: [buildPin('a', 17.1, 73.1)] }).updateProps({ selectedPinId: 'a' });
    expect(getImageNames()).toEqual(['pin-stalled-bridge.png', 'pin-stalled-bridge-selected.png']);
  });

  test('clusters nearby pins', () => {
    renderMap();
    expect(getMarkerLabels()).toEqual(['Pin a', '2 projects']);
  });

  test('shows every pin when shouldCluster is false', () => {
    renderMap({ shouldCluster: false });
    expect(getMarkerLabels()).toEqual(['Pin a', 'Pin b', 'Pin c']);
  });

  test('removes the markers of pins that are filtered out', () => {
    renderMap().updateProps({ pins: [buildPin('c', 17.76, 73.76)] });
    expect(getMarkerLabels()).toEqual(['Pin c']);
  });

  test('keeps the cluster index when the selection and position change', () => {
    const { updateProps } = renderMap();
    const { superClusterRef } = screen.UNSAFE_getByProps({ clusteringEnabled: true }).props;
    const clusterIndex = superClusterRef.current;
    updateProps({ selectedPinId: 'a', position: { lat: 17.5, lng: 73.5 } });
    expect(superClusterRef.current).toBe(clusterIndex);
  });

  test('stops taking snapshots of a cluster after its layout', () => {
    renderMap();
    fireEvent(screen.getByText('2'), 'layout');
    expect(screen.getByLabelText('2 projects').props.tracksViewChanges).toBe(false);
  });

  test('never clusters line points or the position', () => {
    const point = { lat: 17.5, lng: 73.5 };
    renderMap({ pins: [], linePoints: [point, point], position: point });
    expect(getImageNames()).toEqual(['line-point.png', 'line-point.png', 'position.png']);
  });

  test('draws the site circle', () => {
    renderMap({ circle: { center: { lat: 17.5, lng: 73.5 }, radiusM: 300 } });
    expect(findAllByType('Circle')[0]?.props).toMatchObject({
      center: { latitude: 17.5, longitude: 73.5 },
      radius: 300,
    });
  });
});

describe('GoogleMapView marker titles', () => {
  test('are absent without a screen reader', () => {
    renderMap();
    expect(getMarkerTitles()).toEqual([undefined, undefined]);
  });

  test('hold the labels while a screen reader runs', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    renderMap();
    await waitFor(() => expect(getMarkerTitles()).toEqual(['Pin a', '2 projects']));
  });

  test('appear when a screen reader starts', () => {
    const addEventListener: jest.Mock = jest.mocked(AccessibilityInfo.addEventListener);
    renderMap();
    const [, onScreenReaderChanged] = addEventListener.mock.lastCall;
    act(() => onScreenReaderChanged(true));
    expect(getMarkerTitles()).toEqual(['Pin a', '2 projects']);
  });
});

describe('GoogleMapView events', () => {
  test('reports the id of a pressed pin', () => {
    const { onPinsPress } = renderMap();
    fireEvent.press(screen.getByLabelText('Pin a'));
    expect(onPinsPress.mock.calls).toEqual([[['a']]]);
  });

  test('reports every id of a cluster at one location', () => {
    const pins = [buildPin('a', 17.5, 73.5), buildPin('b', 17.5001, 73.5)];
    const { onPinsPress } = renderMap({ pins });
    fireEvent.press(screen.getByLabelText('2 projects'));
    expect(onPinsPress.mock.calls).toEqual([[['a', 'b']]]);
  });

  test('fits the camera to a cluster that zooming separates', () => {
    renderMap();
    fireEvent.press(screen.getByLabelText('2 projects'));
    expect(fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: expect.closeTo(17.75, 6), longitude: expect.closeTo(73.75, 6) },
      { latitude: expect.closeTo(17.76, 6), longitude: expect.closeTo(73.76, 6) },
    ]);
  });

  test.each([
    ['press', [[{ lat: 17.2, lng: 73.4 }]]],
    ['marker-press', []],
  ])('maps the action %s to the onMapPress calls %j', (action, expectedCalls) => {
    const { onMapPress } = renderMap();
    const coordinate = { latitude: 17.2, longitude: 73.4 };
    fireEvent.press(getMap(), { nativeEvent: { action, coordinate } });
    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  });

  test('reports loaded tiles', () => {
    const { onTilesLoaded } = renderMap();
    fireEvent(getMap(), 'mapLoaded');
    expect(onTilesLoaded).toHaveBeenCalledTimes(1);
  });
});

describe('GoogleMapView camera', () => {
  test('does not move before the map is ready', () => {
    renderMap();
    emitLayout();
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('does not move while the map has height 0', () => {
    renderMap();
    emitLayout(0);
    fireEvent(getMap(), 'mapReady');
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('animates to new bounds but not to the initial bounds', () => {
    const { updateProps } = renderMap();
    emitLayout();
    fireEvent(getMap(), 'mapReady');
    updateProps({ selectedPinId: 'a' });
    updateProps({ bounds: { ...BOUNDS } });
    expect(fitToCoordinates.mock.calls.map(([, { animated }]) => animated)).toEqual([false, true]);
  });

  test('repeats the last fit without animation when the map is recreated', () => {
    const { updateProps } = renderReadyMap();
    updateProps({ bounds: { southWest: { lat: 19, lng: 75 }, northEast: { lat: 20, lng: 76 } } });
    fitToCoordinates.mockClear();
    fireEvent(getMap(), 'mapReady');
    const expectedCorners = [
      { latitude: 19, longitude: 75 },
      { latitude: 20, longitude: 76 },
    ];
    expect(fitToCoordinates.mock.calls).toMatchObject([[expectedCorners, { animated: false }]]);
  });

  test('keeps a camera that the user moved when the map is recreated', () => {
    renderReadyMap();
    fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: true });
    fitToCoordinates.mockClear();
    fireEvent(getMap(), 'mapReady');
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('does not move when only the insets change', () => {
    renderReadyMap().updateProps({ insets: { top: 100, bottom: 200 } });
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('clamps the paddings when the insets exceed the height', () => {
    renderReadyMap({ insets: { top: 552, bottom: 552 } });
    expect(getMap().props.mapPadding).toMatchObject({ top: 276, bottom: 276 });
    expect(fitToCoordinates.mock.lastCall[1].edgePadding).toMatchObject({ top: 0, bottom: 0 });
  });

  test('shows the surroundings of bounds that are a single point', () => {
    renderMap({ bounds: { southWest: BOUNDS.southWest, northEast: BOUNDS.southWest } });
    expect(getMap().props.initialRegion).toEqual({
      latitude: 17,
      longitude: 73,
      latitudeDelta: 0.005,
      longitudeDelta: 0.005,
    });
  });
});

test('GoogleMapView applies the dark map style when colorScheme changes', () => {
  renderMap().updateProps({ colorScheme: 'dark' });
  expect(getMap().props.customMapStyle).toContainEqual({
    featureType: 'landscape',
    elementType: 'geometry',
    stylers: [{ color: '#172033' }],
  });
});
