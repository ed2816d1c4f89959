import {
  formatRelativeDateTime,
  formatTime,
  getCalendarDate,
  type CalendarDate,
  type ProgressUpdate,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useToday } from '../../../shared/hooks';
import { Avatar, Card, Divider, ProgressBar, Text } from '../../../shared/ui';
import { ProgressChange } from './ProgressChange';
import type { UpdateProps } from './UpdateGuard';

function formatUpdateTimes(update: ProgressUpdate, today: CalendarDate): string {
  const { capturedAt, receivedAt } = update;
  if (update.isImported) {
    return `Imported ${formatRelativeDateTime(receivedAt, today)}`;
  }
  const isSameDay = getCalendarDate(capturedAt) === getCalendarDate(receivedAt);
  const receivedText = isSameDay
    ? formatTime(receivedAt)
    : formatRelativeDateTime(receivedAt, today);
  return `Captured ${formatRelativeDateTime(capturedAt, today)} · received ${receivedText}`;
}

function ProgressMarker({ pct }: { pct: number }): ReactElement {
  const markerStyle: ViewStyle = { left: `${pct}%` };
  return <View className="absolute -inset-y-0.5 -ml-px w-0.5 bg-foreground" style={markerStyle} />;
}

export function UpdateProgressCard({ project, update }: UpdateProps): ReactElement {
  const today = useToday();
  const previousPct =
    update.state === 'submitted' ? project.physicalPct : update.previousPhysicalPct;
  return (
    <Card className="gap-3">
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text size="detail" color="secondary">
            {update.isImported ? 'Opening progress' : 'Physical progress'}
          </Text>
          <ProgressChange previousPct={previousPct} pct={update.physicalPct} />
        </View>
        <View>
          <ProgressBar pct={update.physicalPct} kind="physical" isThick />
          {previousPct ? <ProgressMarker pct={previousPct} /> : null}
        </View>
      </View>
      <Divider />
      <Text selectable>{update.remarks}</Text>
      <View accessible className="flex-row items-center gap-3">
        <Avatar name={update.authorName} />
        <View className="flex-1">
          <Text size="detail" weight="semibold">
            {update.authorName}
          </Text>
          <Text size="caption" color="secondary">
            {formatUpdateTimes(update, today)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
