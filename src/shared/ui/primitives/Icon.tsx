import { clsx } from 'clsx';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextOversized } from '../layout/useIsTextOversized';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';

/** A lucide icon, imported on its own as `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon: Glyph, size = 20, color = 'secondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** Decorative, so it leaves its width to oversized text. */
export function IconTile({ icon, tone }: { icon: IconComponent; tone: Tone }): ReactElement | null {
  if (useIsTextOversized()) {
    return null;
  }
  return (
    <View
      className={clsx('h-10 w-10 items-center justify-center rounded-xl', TONES[tone].fillClass)}
    >
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
