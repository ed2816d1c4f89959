import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** `className` positions the badge over its icon. The owner's label must state the count. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className: string;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={clsx(
        'absolute min-w-[18px] items-center rounded-full bg-destructive px-1',
        className,
      )}
    >
      <Text size="caption" weight="bold" color="on-primary" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
