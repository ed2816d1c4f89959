import type { EdgePadding } from 'react-native-maps';
import type { MapViewProps } from '../../../application/ports';

// A pin extends upwards from its coordinate.
const FIT_PADDING: EdgePadding = { top: 48, right: 32, bottom: 24, left: 32 };
const ZERO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
const MIN_VIEWPORT_HEIGHT_DP = 48;

interface MapPaddings {
  mapPadding: EdgePadding;
  /** The Maps SDK adds this to `mapPadding` when it fits bounds. */
  fitPadding: EdgePadding;
}

function clampPaddingHeight(padding: EdgePadding, maxHeight: number): EdgePadding {
  const height = padding.top + padding.bottom;
  const scale = height > maxHeight ? maxHeight / height : 1;
  return {
    ...padding,
    top: Math.floor(padding.top * scale),
    bottom: Math.floor(padding.bottom * scale),
  };
}

/**
 * Leaves a viewport of positive height, without which the Maps SDK cannot fit bounds. `fitPadding`
 * shrinks first, because `insets` keep Google's attribution visible.
 */
export function calculateMapPaddings(
  mapHeight: number,
  insets: MapViewProps['insets'],
): MapPaddings {
  const maxHeight = Math.max(mapHeight - MIN_VIEWPORT_HEIGHT_DP, 0);
  const mapPadding = clampPaddingHeight({ ...ZERO_PADDING, ...insets }, maxHeight);
  const remainingHeight = maxHeight - mapPadding.top - mapPadding.bottom;
  return { mapPadding, fitPadding: clampPaddingHeight(FIT_PADDING, remainingHeight) };
}
