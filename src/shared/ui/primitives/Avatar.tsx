import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  isLarge = false,
}: {
  name: string;
  isLarge?: boolean;
}): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-info-fill',
        isLarge ? 'h-16 w-16' : 'h-[38px] w-[38px]',
      )}
    >
      <Text
        size={isLarge ? 'display' : 'label'}
        weight="semibold"
        color="info"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
