import { formatDate, formatTime, getCalendarDate, type ProgressUpdate } from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card, formatCount, Icon, Text } from '../../../shared/ui';
import { CorrectAndResendButton } from '../../capture';
import { formatSiteDistance } from '../application/positionFormats';
import { PhotoGrid } from './PhotoGrid';
import { EvidenceChips, UpdateStateChip } from './UpdateChips';

function formatCaption(update: ProgressUpdate): string {
  if (update.isImported) {
    return `Opening progress · imported by ${update.authorName}`;
  }
  return compact([
    update.authorName,
    formatTime(update.effectiveAt),
    update.distanceM !== null && formatSiteDistance(update),
  ]).join(' · ');
}

function ProgressDelta({ update }: { update: ProgressUpdate }): ReactElement | null {
  const delta = update.physicalPct - (update.previousPhysicalPct ?? update.physicalPct);
  if (delta === 0 || update.isImported) {
    return null;
  }
  return (
    <Text size="label" weight="semibold" color={delta > 0 ? 'success' : 'danger'}>
      {delta > 0 ? `+${delta}` : `−${-delta}`}
    </Text>
  );
}

function ReturnReason({ update }: { update: ProgressUpdate }): ReactElement {
  return (
    <View className="rounded-xl bg-muted px-3 py-2.5">
      <Text size="label" numberOfLines={6}>
        <Text size="label" weight="semibold">
          {update.reviewerName}:
        </Text>
        {` ${update.returnReason}`}
      </Text>
    </View>
  );
}

export function UpdateCard({
  update,
  onPress,
}: {
  update: ProgressUpdate;
  onPress: () => void;
}): ReactElement {
  const date = formatDate(getCalendarDate(update.effectiveAt));
  return (
    <Card className="gap-2.5">
      {/* Behind the content rather than around it, so that screen readers reach the inner buttons. */}
      <Pressable
        role="button"
        aria-label={`Open the ${update.physicalPct}% update of ${date}`}
        onPress={onPress}
        className="absolute inset-0 rounded-2xl active:bg-muted"
      />
      <View className="pointer-events-none gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View accessible className="flex-row items-center gap-1.5">
            <Text size="title" weight="bold">
              {update.physicalPct}%
            </Text>
            <ProgressDelta update={update} />
          </View>
          <UpdateStateChip update={update} />
        </View>
        <Text size="detail" numberOfLines={4}>
          {update.remarks}
        </Text>
      </View>
      <PhotoGrid update={update} columnCount={3} isSingleRow />
      <View className="pointer-events-none gap-2">
        <EvidenceChips flags={update.evidenceFlags} />
        <Text size="caption" color="secondary">
          {formatCaption(update)}
        </Text>
        {update.state === 'returned' && <ReturnReason update={update} />}
        {update.commentCount > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MessageSquare} size={14} color="info" />
            <Text size="caption" weight="semibold" color="info">
              {formatCount(update.commentCount, 'comment')}
            </Text>
          </View>
        )}
      </View>
      <CorrectAndResendButton update={update} />
    </Card>
  );
}
