import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DataList, TabScreen } from '../../../shared/ui';
import { NoProjectsState } from '../../projects';
import { BreakdownCard, BreakdownHeader } from '../components/Breakdown';
import { SummaryFigures } from '../components/SummaryFigures';
import { SummarySkeleton } from '../components/SummarySkeleton';
import { useSummary } from '../hooks/useSummary';

export function SummaryScreen(): ReactElement {
  const { subtitle, summary, dimension, groups, setDimension } = useSummary();
  const header = (
    <View className="gap-3">
      <SummaryFigures summary={summary} />
      <BreakdownHeader dimension={dimension} onSelect={setDimension} />
    </View>
  );
  return (
    <TabScreen title="Summary" subtitle={subtitle}>
      <DataList
        list={groups}
        subject="the summary"
        header={summary.totals.projectCount > 0 ? header : null}
        skeleton={<SummarySkeleton />}
        skeletonCount={1}
        emptyState={<NoProjectsState />}
        renderItem={group => <BreakdownCard group={group} />}
      />
    </TabScreen>
  );
}
