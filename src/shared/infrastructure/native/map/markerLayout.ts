import type { Point } from 'react-native-maps';

export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };

/** The tip of the pin; the rest of the image below it holds the shadow. */
export const PIN_ANCHOR: Point = { x: 0.5, y: 0.92 };

export const MARKER_Z_INDEXES = { linePoint: 1, position: 2, pin: 3, cluster: 4, selectedPin: 5 };
