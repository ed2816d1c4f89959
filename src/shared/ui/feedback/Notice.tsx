import { clsx } from 'clsx';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextOversized } from '../layout/useIsTextOversized';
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
  /** A link under the message. */
  action?: Action;
  /** Adds a Retry link beside the message. */
  onRetry?: () => void;
}

function NoticeLink({
  label,
  onPress,
  tone,
  className,
}: Action & { tone: Tone; className: string }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx('min-h-12 min-w-12 justify-center active:opacity-70', className)}
    >
      <Text size="detail" weight="semibold" color={TONES[tone].color} className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

export function Notice({ tone, icon, title, message, action, onRetry }: NoticeProps): ReactElement {
  const { color, fillClass } = TONES[tone];
  const isTextOversized = useIsTextOversized();
  useAnnouncement(tone === 'danger' ? compact([title, message]).join('. ') : undefined);
  return (
    <View
      className={clsx(
        'gap-2.5 rounded-xl px-3 pt-2.5',
        isTextOversized ? 'items-start' : 'flex-row',
        !action && 'pb-2.5',
        fillClass,
      )}
    >
      {!isTextOversized && <Icon icon={icon} size={18} color={color} />}
      <View className={isTextOversized ? 'self-stretch' : 'flex-1'}>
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
        {action && <NoticeLink {...action} tone={tone} className="-mt-1.5 self-start" />}
      </View>
      {onRetry && (
        <NoticeLink label="Retry" onPress={onRetry} tone={tone} className="-my-2.5 items-center" />
      )}
    </View>
  );
}
