import { fireEvent, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../../../application/ports';
import { fitToCoordinates } from './mapsMock';
import { BOUNDS, getMap, renderMap } from './renderMap';

jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));

function emitLayout(height = 600) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height } } });
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  const map = renderMap(props);
  emitLayout();
  fireEvent(getMap(), 'mapReady');
  return map;
}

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

  test('fits the initial bounds without animation', () => {
    renderReadyMap();
    expect(fitToCoordinates.mock.calls).toMatchObject([[expect.any(Array), { animated: false }]]);
  });

  test('animates to new bounds', () => {
    const { updateProps } = renderReadyMap();
    fitToCoordinates.mockClear();
    updateProps({ bounds: { ...BOUNDS } });
    expect(fitToCoordinates.mock.calls).toMatchObject([[expect.any(Array), { animated: true }]]);
  });

  test('does not move when only the selection changes', () => {
    renderReadyMap().updateProps({ selectedPinId: 'a' });
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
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

  test('fits a pressed cluster that zooming separates', () => {
    renderMap();
    fireEvent.press(screen.getByLabelText('2 projects'));
    expect(fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: expect.closeTo(17.75, 6), longitude: expect.closeTo(73.75, 6) },
      { latitude: expect.closeTo(17.76, 6), longitude: expect.closeTo(73.76, 6) },
    ]);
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
