import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime, useIsOnline } from '../../../shared/hooks';
import { Icon, ProgressBar, Text } from '../../../shared/ui';
import { describeOutboxStatus } from '../application/describeOutboxStatus';
import type { OutboxItem } from '../application/outboxItem';

/** One sentence on what happens to `item` next, with its upload progress or a live countdown. */
export function OutboxStatus({ item }: { item: OutboxItem }): ReactElement {
  const { state, progress, backoff } = item;
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime(backoff?.status === 'waiting');
  return (
    <View className="gap-2">
      {state === 'uploading' && progress && (
        <ProgressBar kind="physical" pct={(100 * progress.sentBytes) / progress.totalBytes} />
      )}
      <View className="flex-row items-center gap-1.5">
        {state === 'queued' && <Icon icon={isOnline ? Clock : CloudOff} size={15} />}
        <Text
          size="label"
          color={state === 'failed' ? 'foreground' : 'secondary'}
          className="flex-1"
        >
          {describeOutboxStatus(item, isOnline, currentTime)}
        </Text>
      </View>
    </View>
  );
}
