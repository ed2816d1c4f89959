import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextOversized } from '../layout/useIsTextOversized';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** A second line under the value. */
  note?: string;
}

export function DetailRow({ label, value, note }: DetailRowProps): ReactElement {
  const isRow = !useIsTextOversized();
  return (
    <View accessible className={clsx(isRow && 'flex-row gap-4')}>
      <Text size="detail" color="secondary" className={clsx(isRow && 'max-w-[50%]')}>
        {label}
      </Text>
      <View className={clsx(isRow && 'flex-1')}>
        <Text size="detail" weight="medium" className={clsx(isRow && 'text-right')}>
          {value}
        </Text>
        {note ? (
          <Text size="caption" color="secondary" className={clsx(isRow && 'text-right')}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
