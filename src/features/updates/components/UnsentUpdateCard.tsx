import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../../shared/ui';
import { OutboxStateChip, OutboxStatus, type OutboxItem } from '../../outbox';

export function UnsentUpdateCard({
  item,
  onPress,
}: {
  item: OutboxItem;
  onPress: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="title" weight="bold">
          {item.physicalPct === null ? 'New update' : `${item.physicalPct}%`}
        </Text>
        <OutboxStateChip state={item.state} />
      </View>
      <OutboxStatus item={item} />
    </Card>
  );
}
