import {
  calculatePlannedPct,
  formatFinancialPct,
  type ProgressHistory,
  type Project,
} from '@kosmark/domain';
import { clsx } from 'clsx';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsOnline, useToday, type QueryState } from '../../../shared/hooks';
import { Button, Card, Skeleton, SkeletonList, Text } from '../../../shared/ui';
import { ProgressChart } from './ProgressChart';

/** On a narrower screen, three figures of 100% at the display size would touch. */
const MIN_LARGE_FIGURE_WIDTH_DP = 360;

interface FigureProps {
  label: string;
  value: string;
  /** The colour of the figure's line in the chart. */
  dotClassName: string;
}

function Figure({ label, value, dotClassName }: FigureProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View accessible aria-label={`${label} ${value}`} className="grow">
      <View className="flex-row items-center gap-1.5">
        <View className={clsx('h-2 w-2 rounded-full', dotClassName)} />
        <Text size="caption" color="secondary">
          {label}
        </Text>
      </View>
      <Text size={width >= MIN_LARGE_FIGURE_WIDTH_DP ? 'display' : 'heading'} weight="bold">
        {value}
      </Text>
    </View>
  );
}

function ChartPlaceholder({ history }: Pick<ProjectProgressCardProps, 'history'>): ReactElement {
  const isOnline = useIsOnline();
  if (history.status === 'loading') {
    return <SkeletonList count={1} item={<Skeleton className="h-[140px]" />} />;
  }
  return (
    <View className="min-h-[140px] items-center justify-center rounded-lg bg-muted px-4 pt-3">
      <Text size="detail" color="secondary" className="text-center">
        {isOnline ? 'Could not load the chart.' : 'Connect to the internet to load the chart.'}
      </Text>
      <Button
        variant="link"
        icon={RotateCw}
        label="Retry"
        accessibilityLabel="Retry loading the chart"
        onPress={history.refetchData}
      />
    </View>
  );
}

interface ProjectProgressCardProps {
  project: Project;
  history: QueryState<ProgressHistory>;
}

export function ProjectProgressCard({ project, history }: ProjectProgressCardProps): ReactElement {
  const plannedPct = calculatePlannedPct(project, useToday());
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Physical" value={`${project.physicalPct}%`} dotClassName="bg-physical" />
        <Figure
          label="Financial"
          value={formatFinancialPct(project.financialPct)}
          dotClassName="bg-financial"
        />
        <Figure label="Planned" value={`${plannedPct}%`} dotClassName="bg-secondary" />
      </View>
      {history.data ? (
        <ProgressChart project={project} history={history.data} />
      ) : (
        <ChartPlaceholder history={history} />
      )}
    </Card>
  );
}
