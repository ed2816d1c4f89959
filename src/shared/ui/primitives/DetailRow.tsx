import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** A second line under the value. */
  note?: string;
}

export function DetailRow({ label, value, note }: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-4">
      <Text size="detail" color="secondary" className="max-w-[50%]">
        {label}
      </Text>
      <View className="flex-1">
        <Text size="detail" weight="medium" className="text-right">
          {value}
        </Text>
        {note ? (
          <Text size="caption" color="secondary" className="text-right">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
