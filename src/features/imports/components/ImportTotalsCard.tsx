import {
  compareAmounts,
  formatRupees,
  rowOutcomeSchema,
  sumAmounts,
  type ImportSummary,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailRow, formatCount, IconTile, ListRow, RowGroup } from '../../../shared/ui';
import { OUTCOME_STYLES } from './outcomeStyles';

const COSTED_OUTCOMES = rowOutcomeSchema.exclude(['ignored']).options;

export function ImportTotalsCard({ summary }: { summary: ImportSummary }): ReactElement {
  const { totals, spentAmount, omittedRows } = summary;
  const outcomes = COSTED_OUTCOMES.filter(outcome => totals[outcome].rowCount > 0);
  const uncostedRowCount = omittedRows.filter(
    row => row.outcome === 'rejected' && row.amount === null,
  ).length;
  return (
    <RowGroup>
      {outcomes.map(outcome => (
        <ListRow
          key={outcome}
          leading={<IconTile {...OUTCOME_STYLES[outcome]} />}
          title={OUTCOME_STYLES[outcome].label}
          value={formatRupees(totals[outcome].amount)}
          subtitle={formatCount(totals[outcome].rowCount, 'row')}
        />
      ))}
      <View className="gap-2 px-4 py-3">
        <DetailRow
          label="Total cost"
          value={formatRupees(sumAmounts(outcomes.map(outcome => totals[outcome].amount)))}
          note={
            uncostedRowCount > 0
              ? `No readable cost in ${formatCount(uncostedRowCount, 'row')}`
              : undefined
          }
        />
        {compareAmounts(spentAmount, '0') > 0 && (
          <DetailRow
            label="Spent so far"
            value={formatRupees(spentAmount)}
            note="On the new projects"
          />
        )}
      </View>
    </RowGroup>
  );
}
