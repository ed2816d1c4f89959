import { fireEvent, screen } from '@testing-library/react-native';
import { buildPin, getMap, renderMap } from './renderMap';

jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));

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

test('GoogleMapView applies the dark map style when colorScheme changes', () => {
  renderMap().updateProps({ colorScheme: 'dark' });
  expect(getMap().props.customMapStyle).toContainEqual({
    featureType: 'landscape',
    elementType: 'geometry',
    stylers: [{ color: '#172033' }],
  });
});
