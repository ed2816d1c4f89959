import {
  calculateFinancialPct,
  formatCoordinates,
  formatDate,
  formatRupees,
  getCoordinates,
  WORK_TYPE_LABELS,
  type Amount,
  type OmittedRow,
  type RowOutcome,
  type SampleRow,
} from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, Notice, ProgressPair, Text } from '../../../shared/ui';
import { describeIssue } from '../application/importMessages';
import { OUTCOME_STYLES } from './outcomeStyles';

interface RowHeadingProps {
  outcome: RowOutcome;
  rowNumber: number;
  code: string;
  name: string;
  amount: Amount | null;
}

function RowHeading({ outcome, rowNumber, code, name, amount }: RowHeadingProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <Chip label={`Row ${rowNumber}`} tone={OUTCOME_STYLES[outcome].tone} />
        {amount !== null && <Text weight="semibold">{formatRupees(amount)}</Text>}
      </View>
      {code !== '' && (
        <Text size="caption" weight="semibold" color="secondary">
          {code}
        </Text>
      )}
      {name !== '' && (
        <Text weight="semibold" numberOfLines={3}>
          {name}
        </Text>
      )}
    </View>
  );
}

export function SampleRowCard({ row }: { row: SampleRow }): ReactElement {
  const location = getCoordinates(row);
  const facts = [
    WORK_TYPE_LABELS[row.workType],
    row.scheme,
    row.contractor,
    location && formatCoordinates(location),
  ];
  return (
    <Card className="gap-2.5">
      <RowHeading {...row} outcome="imported" amount={row.sanctionedCost} />
      <View>
        <Text size="label" color="secondary">
          {compact(facts).join(' · ')}
        </Text>
        <Text size="label" color="secondary">
          {formatDate(row.startDate)} to {formatDate(row.targetDate)}
        </Text>
      </View>
      <ProgressPair
        physicalPct={row.physicalPct}
        financialPct={calculateFinancialPct(row.spentAmount, row.sanctionedCost)}
      />
    </Card>
  );
}

export function OmittedRowCard({ row }: { row: OmittedRow }): ReactElement {
  const { tone, icon } = OUTCOME_STYLES[row.outcome];
  return (
    <Card className="gap-2.5">
      <RowHeading {...row} name={row.excerpt} />
      {row.issues.map((issue, index) => (
        <Notice key={index} tone={tone} icon={icon} message={describeIssue(issue)} />
      ))}
    </Card>
  );
}
