import { Component, createElement } from 'react';

/** react-native-maps as host components, beneath the real clustering library. */

export const PROVIDER_GOOGLE = 'google';
export const Marker = 'Marker';
export const Circle = 'Circle';
export const Polyline = 'Polyline';
export const fitToCoordinates = jest.fn();

export default class MapView extends Component {
  fitToCoordinates = fitToCoordinates;

  render() {
    return createElement('MapView', this.props);
  }
}
