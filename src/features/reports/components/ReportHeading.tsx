import {
  canReadAllProjects,
  formatDate,
  formatMonth,
  getAsOfDate,
  getReportPeriod,
  type CalendarMonth,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser, useToday } from '../../../shared/hooks';
import { Text } from '../../../shared/ui';

export function ReportHeading({ month }: { month: CalendarMonth }): ReactElement {
  const asOfDate = getAsOfDate(getReportPeriod(month), useToday());
  const scope = canReadAllProjects(useCurrentUser()) ? 'all projects' : 'your projects';
  return (
    <View className="gap-1">
      <Text role="heading" size="display" weight="bold">
        {formatMonth(month)}
      </Text>
      <Text size="detail" color="secondary">
        {`Progress and spending of ${scope} by scheme, as on ${formatDate(asOfDate)}.`}
      </Text>
    </View>
  );
}
