import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsTextOversized } from '../layout/useIsTextOversized';

test.each([
  { width: 320, fontScale: 1, isOversized: false },
  { width: 360, fontScale: 1.5, isOversized: false },
  { width: 320, fontScale: 1.5, isOversized: true },
  { width: 412, fontScale: 2, isOversized: true },
  { width: 800, fontScale: 2, isOversized: false },
])(
  'returns $isOversized at $width dp and a font scale of $fontScale',
  ({ width, fontScale, isOversized }) => {
    Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

    expect(renderHook(useIsTextOversized).result.current).toBe(isOversized);
  },
);
