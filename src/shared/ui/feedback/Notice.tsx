import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Action } from '../primitives/Button';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/tones';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { color, fillClass } = TONES[tone];
  useAnnouncement(tone === 'danger' ? compact([title, message]).join('. ') : undefined);
  return (
    <View
      className={clsx('flex-row gap-2.5 rounded-xl px-3 pt-2.5', !action && 'pb-2.5', fillClass)}
    >
      <Icon icon={icon} size={18} color={color} />
      <View className="flex-1">
        <View accessible role={tone === 'danger' ? 'alert' : undefined}>
          {title ? (
            <Text size="detail" weight="semibold" color={color}>
              {title}
            </Text>
          ) : null}
          <Text size="label" weight={title ? 'regular' : 'medium'} color={color}>
            {message}
          </Text>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mt-1.5 min-h-12 min-w-12 justify-center self-start active:opacity-70"
          >
            <Text size="detail" weight="semibold" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
