import { formatDate, formatDateParts, type CalendarDate } from '@kosmark/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import { Card, Skeleton, Text } from '../../../shared/ui';

/** Keeps the date inside its fixed column at large text sizes. */
const MAX_FONT_SCALE = 1.15;

function DayLabel({ date }: { date: CalendarDate }): ReactElement {
  const { day, month, year } = formatDateParts(date);
  const isCurrentYear = year === formatDateParts(useToday()).year;
  return (
    <View accessible role="heading" aria-label={formatDate(date)} className="items-center py-1.5">
      <Text size="title" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day}
      </Text>
      <Text
        size="caption"
        weight="semibold"
        color="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="uppercase"
      >
        {month}
      </Text>
      {!isCurrentYear && (
        <Text size="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {year}
        </Text>
      )}
    </View>
  );
}

/** `date` is null for a row that continues the day above it. */
export function TimelineRow({
  date,
  children,
}: PropsWithChildren<{ date: CalendarDate | null }>): ReactElement {
  return (
    <View className="-ml-1 flex-row gap-2">
      <View className="w-10 items-center">
        {date ? <DayLabel date={date} /> : null}
        <View className="w-0.5 flex-1 bg-border" />
      </View>
      <View className="flex-1 pb-3">{children}</View>
    </View>
  );
}

export function TimelineRowSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="h-10 w-8" />
      <Card className="flex-1 gap-3">
        <View className="flex-row justify-between">
          <Skeleton className="h-5 w-14" />
          <Skeleton className="h-5 w-20" />
        </View>
        <Skeleton className="h-4 w-full" />
        <View className="flex-row gap-1.5">
          <Skeleton className="h-16 flex-1" />
          <Skeleton className="h-16 flex-1" />
          <Skeleton className="h-16 flex-1" />
        </View>
      </Card>
    </View>
  );
}
