import {
  buildBreakdown,
  formatRelativeDateTime,
  summarizePortfolio,
  type BreakdownDimension,
  type BreakdownGroup,
  type PortfolioSummary,
} from '@kosmark/domain';
import { useMemo, useState } from 'react';
import { useSync, useToday, type ListState } from '../../../shared/hooks';
import { formatCount } from '../../../shared/ui';
import { useProjectsWhileFocused } from '../../projects';

interface SummaryViewModel {
  subtitle: string;
  summary: PortfolioSummary;
  dimension: BreakdownDimension;
  /** The breakdown by `dimension`. */
  groups: ListState<BreakdownGroup>;
  setDimension: (dimension: BreakdownDimension) => void;
}

export function useSummary(): SummaryViewModel {
  const projects = useProjectsWhileFocused();
  const { lastSyncTime } = useSync();
  const today = useToday();
  const [dimension, setDimension] = useState<BreakdownDimension>('scheme');
  const summary = useMemo(() => summarizePortfolio(projects.items), [projects.items]);
  const groups = useMemo(
    () => buildBreakdown(projects.items, dimension),
    [projects.items, dimension],
  );
  const projectCountText = formatCount(projects.items.length, 'project');

  return {
    subtitle:
      lastSyncTime === null
        ? 'Not synced yet'
        : `${projectCountText} · as of ${formatRelativeDateTime(lastSyncTime, today)}`,
    summary,
    dimension,
    groups: { ...projects, items: groups },
    setDimension,
  };
}
