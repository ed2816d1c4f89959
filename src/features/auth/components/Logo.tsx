import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo(): ReactElement {
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill="#2563EB" />
      <Path d="M19 26a13 13 0 0 1 26 0v24H19z" fill="#FFFFFF" />
      <Path d="M19 27v-2a13 13 0 0 1 26 0v2z" fill="#FBBF24" />
      <Rect x={13} y={49} width={38} height={4} rx={2} fill="#FFFFFF" />
      <Path
        d="m26 38 4.5 4.5 8-9"
        fill="none"
        stroke="#2563EB"
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
