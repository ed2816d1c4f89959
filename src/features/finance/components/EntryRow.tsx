import {
  ENTRY_TYPE_LABELS,
  formatDate,
  formatRupees,
  getSignedAmount,
  type EntryType,
  type FinancialEntry,
} from '@kosmark/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { IconTile, ListRow, type IconComponent, type Tone } from '../../../shared/ui';

export const ENTRY_TYPE_STYLES: Record<EntryType, { icon: IconComponent; tone: Tone }> = {
  running_bill: { icon: Receipt, tone: 'info' },
  final_bill: { icon: BadgeCheck, tone: 'success' },
  advance: { icon: HandCoins, tone: 'accent' },
  deduction: { icon: CircleMinus, tone: 'warning' },
};

export function EntryRow({
  entry,
  onPress,
}: {
  entry: FinancialEntry;
  onPress?: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<IconTile {...ENTRY_TYPE_STYLES[entry.type]} />}
      title={entry.isImported ? 'Imported expenditure' : ENTRY_TYPE_LABELS[entry.type]}
      value={formatRupees(getSignedAmount(entry))}
      subtitle={`${entry.refNo} · ${formatDate(entry.date)}`}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
