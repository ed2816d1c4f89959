import {
  calculateSpentAmount,
  formatFinancialYear,
  formatRupees,
  type FinancialEntry,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Overline, Text } from '../../../shared/ui';

export function FinancialYearHeader({
  startYear,
  entries,
}: {
  startYear: number;
  entries: FinancialEntry[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 pb-3 pt-2">
      <Overline text={`Payments · ${formatFinancialYear(startYear)}`} />
      <Text size="caption" weight="semibold" color="secondary" className="shrink">
        Net {formatRupees(calculateSpentAmount(entries))}
      </Text>
    </View>
  );
}
