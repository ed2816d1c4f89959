import { formatDate, REVISION_KIND_LABELS, type Revision } from '@kosmark/domain';
import { sortBy } from 'es-toolkit/array';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, RowGroup, SectionHeader, Text } from '../../../shared/ui';
import { formatTerm } from './formatTerm';

function OrderRow({ revision }: { revision: Revision }): ReactElement {
  const { kind, orderNo, orderDate, previousValue, newValue, reason } = revision;
  return (
    <View accessible className="flex-row gap-3 p-4">
      <IconTile icon={kind === 'time_extension' ? CalendarClock : IndianRupee} tone="accent" />
      <View className="flex-1">
        <Text weight="semibold">{REVISION_KIND_LABELS[kind]}</Text>
        <Text size="label" color="secondary">
          {orderNo} · {formatDate(orderDate)}
        </Text>
        <Text size="detail" weight="medium" className="pb-0.5 pt-2">
          From {formatTerm(kind, previousValue)} to {formatTerm(kind, newValue)}
        </Text>
        <Text size="detail" color="secondary">
          {reason}
        </Text>
      </View>
    </View>
  );
}

export function OrderSection({ revisions }: { revisions: Revision[] }): ReactElement {
  const newestFirst = sortBy(revisions, ['orderDate']).reverse();
  return (
    <>
      <SectionHeader title="Orders" />
      <RowGroup>
        {newestFirst.map((revision, index) => (
          <OrderRow key={index} revision={revision} />
        ))}
      </RowGroup>
    </>
  );
}
