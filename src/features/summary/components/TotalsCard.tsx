import {
  formatCompactRupees,
  formatFinancialPct,
  PROJECT_STATUS_LABELS,
  type PortfolioSummary,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import {
  formatCount,
  Overline,
  ProgressBar,
  RowGroup,
  STATUS_COLORS,
  Text,
} from '../../../shared/ui';
import { StatusDot } from '../../projects';
import { useProjectListNavigation } from '../hooks/useProjectListNavigation';

function Spending({ totals }: Pick<PortfolioSummary, 'totals'>): ReactElement {
  const openProjectList = useProjectListNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => openProjectList('All projects', {})}
      className="p-4 active:bg-muted"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Overline text="Spent of sanctioned" />
        <Text size="detail" weight="semibold">
          {formatFinancialPct(totals.financialPct)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5 pb-2.5">
        <Text size="hero" weight="bold">
          {formatCompactRupees(totals.spentAmount)}
        </Text>
        <Text size="detail" color="secondary">
          of {formatCompactRupees(totals.sanctionedCost)}
        </Text>
      </View>
      <ProgressBar kind="financial" pct={totals.financialPct} isThick />
      <Text size="caption" color="secondary" className="pt-2">
        Physical progress {totals.physicalPct}%, weighted by cost
      </Text>
    </Pressable>
  );
}

function StatusCounts({ statusCounts }: Pick<PortfolioSummary, 'statusCounts'>): ReactElement {
  const openProjectList = useProjectListNavigation();
  const segments = statusCounts.filter(({ projectCount }) => projectCount > 0);
  return (
    <View className="px-4 pb-2 pt-4">
      <View aria-hidden className="mb-2 h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments.map(({ value: status, projectCount }) => (
          <View
            key={status}
            className="min-w-1"
            style={{ flexGrow: projectCount, backgroundColor: STATUS_COLORS[status] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {statusCounts.map(({ value: status, projectCount }) => (
          <Pressable
            key={status}
            role="button"
            aria-label={`${PROJECT_STATUS_LABELS[status]}, ${formatCount(projectCount, 'project')}`}
            onPress={() => openProjectList(PROJECT_STATUS_LABELS[status], { statuses: [status] })}
            className="min-h-12 min-w-[33%] justify-center pr-1 active:opacity-60"
          >
            <View className="flex-row items-center gap-1.5">
              <StatusDot status={status} />
              <Text size="caption" color="secondary">
                {PROJECT_STATUS_LABELS[status]}
              </Text>
            </View>
            <Text weight="semibold" className="pl-3.5">
              {projectCount}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function TotalsCard({ summary }: { summary: PortfolioSummary }): ReactElement {
  return (
    <RowGroup>
      <Spending totals={summary.totals} />
      <StatusCounts statusCounts={summary.statusCounts} />
    </RowGroup>
  );
}
