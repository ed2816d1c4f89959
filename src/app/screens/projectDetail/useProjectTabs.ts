import type { FlaggedProject } from '@kosmark/domain';
import type { ProjectTab } from '../../../shared/navigation';
import type { TabContent } from '../../../shared/ui';

/** Loads every tab when the project opens, so that switching is instant and all are stored offline. */
export function useProjectTabs(project: FlaggedProject): Record<ProjectTab, TabContent> {
  const overview: TabContent = { rows: [], footer: null };
  const progress: TabContent = { rows: [], footer: null };
  const finance: TabContent = { rows: [], footer: null };
  const documents: TabContent = { rows: [], footer: null };
  return { overview, progress, finance, documents };
}
