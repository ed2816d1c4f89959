import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const { color, fillClass } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        fillClass,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text size="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
