import { formatCompactRupees, type BreakdownDimension, type BreakdownGroup } from '@kosmark/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  createOptions,
  FilterBar,
  FilterChip,
  formatCount,
  ProgressPair,
  SectionHeader,
  Text,
  useIsTextOversized,
} from '../../../shared/ui';
import { useProjectListNavigation } from '../hooks/useProjectListNavigation';

const DIMENSION_LABELS: Record<BreakdownDimension, string> = {
  scheme: 'Scheme',
  workType: 'Work type',
  officer: 'Officer',
  contractor: 'Contractor',
};

interface BreakdownHeaderProps {
  dimension: BreakdownDimension;
  onSelect: (dimension: BreakdownDimension) => void;
}

export function BreakdownHeader({ dimension, onSelect }: BreakdownHeaderProps): ReactElement {
  return (
    <View>
      <SectionHeader title={`By ${DIMENSION_LABELS[dimension].toLowerCase()}`} />
      <View className="-mx-4 -mb-3">
        <FilterBar>
          {createOptions(DIMENSION_LABELS).map(({ value, label }) => (
            <FilterChip
              key={value}
              label={label}
              isActive={value === dimension}
              onPress={() => onSelect(value)}
            />
          ))}
        </FilterBar>
      </View>
    </View>
  );
}

export function BreakdownCard({ group }: { group: BreakdownGroup }): ReactElement {
  const openProjectList = useProjectListNavigation();
  const isRow = !useIsTextOversized();
  return (
    <Card onPress={() => openProjectList(group.label, group.filter)} className="gap-2.5">
      <View>
        <View className={clsx(isRow && 'flex-row items-baseline gap-3')}>
          <Text weight="semibold" numberOfLines={3} className={clsx(isRow && 'flex-1')}>
            {group.label}
          </Text>
          <Text size="caption" color="secondary">
            {formatCount(group.projectCount, 'project')}
          </Text>
        </View>
        <Text size="label" color="secondary">
          {formatCompactRupees(group.spentAmount)} spent of{' '}
          {formatCompactRupees(group.sanctionedCost)}
        </Text>
      </View>
      <ProgressPair physicalPct={group.physicalPct} financialPct={group.financialPct} />
    </Card>
  );
}
