import type { MapStyleElement } from 'react-native-maps';
import { THEME_COLORS, type ColorScheme } from '../../../ui/theme/colors';

const FEATURE_COLORS: Record<ColorScheme, Record<string, string>> = {
  light: {
    landscape: '#EDF0E8',
    poi: '#E4E9DF',
    'poi.park': '#D5E8CE',
    transit: '#D9DED6',
    road: '#FFFFFF',
    'road.highway': '#FBDB8E',
    water: '#B3D5F2',
  },
  dark: {
    landscape: '#172033',
    poi: '#1E293B',
    'poi.park': '#16332B',
    transit: '#2B394F',
    road: '#3A4A63',
    'road.highway': '#7A6230',
    water: '#0F3057',
  },
};

function createMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { secondary, background } = THEME_COLORS[colorScheme];
  return [
    ...Object.entries(FEATURE_COLORS[colorScheme]).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    { elementType: 'labels.text.fill', stylers: [{ color: secondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: background }] },
    // Google's point-of-interest icons resemble project pins.
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}

export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createMapStyle('light'),
  dark: createMapStyle('dark'),
};
