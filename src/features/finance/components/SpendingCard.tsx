import {
  calculateFinancialPct,
  formatFinancialPct,
  formatRupees,
  isOverBudget,
  subtractAmounts,
  type Amount,
} from '@kosmark/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Notice, Overline, ProgressBar, Text } from '../../../shared/ui';

/** Longer amounts would not fit on one line at 320 dp. */
const MAX_HERO_LENGTH = 13;

interface SpendingCardProps {
  title: string;
  spentAmount: Amount;
  sanctionedCost: Amount;
}

export function SpendingCard({
  title,
  spentAmount,
  sanctionedCost,
}: SpendingCardProps): ReactElement {
  const financialPct = calculateFinancialPct(spentAmount, sanctionedCost);
  const hasExcess = isOverBudget({ financialPct, spentAmount, sanctionedCost });
  const spentText = formatRupees(spentAmount);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Overline text={title} />
        <Text size="detail" weight="semibold">
          {formatFinancialPct(financialPct)}
        </Text>
      </View>
      <Text
        size={spentText.length > MAX_HERO_LENGTH ? 'display' : 'hero'}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="-mt-1"
      >
        {spentText}
      </Text>
      <ProgressBar isThick kind={hasExcess ? 'danger' : 'financial'} pct={financialPct} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" color="secondary">
          Balance {formatRupees(subtractAmounts(sanctionedCost, spentAmount))}
        </Text>
        <Text size="caption" color="secondary">
          Sanctioned {formatRupees(sanctionedCost)}
        </Text>
      </View>
      {hasExcess && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="Over budget"
          message={`${formatRupees(subtractAmounts(spentAmount, sanctionedCost))} more than the sanctioned cost.`}
        />
      )}
    </Card>
  );
}
