import { formatRelativeDateTime } from '@kosmark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import { Button, Card, formatCount, Text, useIsTextOversized } from '../../../shared/ui';
import type { OutboxItem } from '../application/outboxItem';
import type { OutboxActions } from '../hooks/useOutboxScreen';
import { OutboxPhoto } from './OutboxPhoto';
import { OutboxStateChip } from './OutboxStateChip';
import { OutboxStatus } from './OutboxStatus';

interface OutboxCardProps {
  item: OutboxItem;
  actions: OutboxActions;
}

function listButtons({ item, actions }: OutboxCardProps): ComponentProps<typeof Button>[] {
  if (item.state === 'draft') {
    return [
      { label: 'Continue', icon: Pencil, onPress: () => actions.continueDraft(item) },
      {
        label: 'Delete',
        icon: Trash,
        variant: 'outline-danger',
        onPress: () => actions.deleteDraft(item),
      },
    ];
  }
  const retryButton = { label: 'Retry', icon: RotateCw, onPress: () => actions.retryItem(item) };
  // Without a rejection the server may hold the update, and a copy with new ids would duplicate it.
  if (item.rejection) {
    return [retryButton, { label: 'Move to drafts', onPress: () => actions.moveToDrafts(item) }];
  }
  return item.state === 'failed' ? [retryButton] : [];
}

export function OutboxCard({ item, actions }: OutboxCardProps): ReactElement {
  const today = useToday();
  const isTextOversized = useIsTextOversized();
  const buttons = listButtons({ item, actions });
  const isDraft = item.state === 'draft';
  const details = isDraft
    ? `Edited ${formatRelativeDateTime(item.editedAt, today)}`
    : `${item.physicalPct}% · ${formatCount(item.attachments.length, 'file')}`;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isTextOversized && (
          <OutboxPhoto
            projectId={item.projectId}
            photo={item.attachments.find(({ kind }) => kind === 'photo')}
            className="h-14 w-14 self-start"
          />
        )}
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <Text size="caption" weight="semibold" color="secondary" className="shrink">
              {item.projectCode}
            </Text>
            <OutboxStateChip state={item.state} />
          </View>
          <Text size="detail" weight="semibold" numberOfLines={3}>
            {item.projectName}
          </Text>
          <Text size="caption" color="secondary">
            {details}
          </Text>
        </View>
      </View>
      {!isDraft && <OutboxStatus item={item} />}
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map(button => (
            <Button
              key={button.label}
              variant="outline"
              accessibilityLabel={`${button.label}, ${item.projectCode}`}
              className="min-w-28 grow"
              {...button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
