import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { buildPin, renderMap } from './renderMap';

jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));

const findAllByType = (type: string) => screen.root.findAll(node => node.type === type);
const getMarkerLabels = () => findAllByType('Marker').map(node => node.props.accessibilityLabel);
const getMarkerTitles = () => findAllByType('Marker').map(node => node.props.title);

function getImageNames() {
  const propName = Platform.OS === 'ios' ? 'icon' : 'image';
  return findAllByType('Marker').map(node => node.props[propName].testUri.split('/').pop());
}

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
