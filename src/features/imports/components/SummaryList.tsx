import {
  groupIndianDigits,
  rowOutcomeSchema,
  type ImportSummary,
  type OmittedRow,
  type RowOutcome,
  type SampleRow,
} from '@kosmark/domain';
import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterBar, FilterChip, formatCount, Notice, Text } from '../../../shared/ui';
import { FIELD_LABELS } from '../application/importMessages';
import { OUTCOME_STYLES } from './outcomeStyles';
import { OmittedRowCard, SampleRowCard } from './RowCards';
import { ImportTotalsCard } from './ImportTotalsCard';

type ListedRow = SampleRow | OmittedRow;

function listRows({ sampleRows, omittedRows }: ImportSummary, outcome?: RowOutcome): ListedRow[] {
  return outcome === 'imported' ? sampleRows : omittedRows.filter(row => row.outcome === outcome);
}

function renderRow({ item }: { item: ListedRow }): ReactElement {
  return (
    <View className="px-4 pb-3">
      {'outcome' in item ? <OmittedRowCard row={item} /> : <SampleRowCard row={item} />}
    </View>
  );
}

function AppliedDefaultsNotice({ summary }: { summary: ImportSummary }): ReactElement | null {
  const message = summary.appliedDefaults
    .map(({ field, rowCount }) => `${FIELD_LABELS[field]} in ${formatCount(rowCount, 'row')}`)
    .join(' · ');
  return message ? (
    <Notice tone="info" icon={Info} title="Defaults used" message={message} />
  ) : null;
}

interface SummaryListProps {
  summary: ImportSummary;
  heading: ReactElement;
}

/** The totals, above the rows of the selected outcome. It opens on the rejected rows, if any. */
export function SummaryList({ summary, heading }: SummaryListProps): ReactElement {
  const { totals } = summary;
  const outcomes = rowOutcomeSchema.options.filter(outcome => totals[outcome].rowCount > 0);
  const [selectedOutcome, setSelectedOutcome] = useState(
    outcomes.includes('rejected') ? 'rejected' : outcomes[0],
  );
  const rows = listRows(summary, selectedOutcome);
  const unlistedRowCount =
    selectedOutcome === 'imported' ? totals.imported.rowCount - rows.length : 0;

  const header = (
    <>
      <View className="gap-3 px-4 pt-1">
        {heading}
        <ImportTotalsCard summary={summary} />
        <AppliedDefaultsNotice summary={summary} />
      </View>
      <FilterBar>
        {outcomes.map(outcome => (
          <FilterChip
            key={outcome}
            label={`${OUTCOME_STYLES[outcome].label} · ${groupIndianDigits(String(totals[outcome].rowCount))}`}
            isActive={outcome === selectedOutcome}
            onPress={() => setSelectedOutcome(outcome)}
          />
        ))}
      </FilterBar>
    </>
  );
  const footer = (
    <Text size="label" color="secondary" className="px-4 pb-4 text-center">
      and {formatCount(unlistedRowCount, 'more project')}
    </Text>
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={unlistedRowCount > 0 ? footer : null}
    />
  );
}
