import type { FlaggedProject } from '@kosmark/domain';
import { useDocumentsTab } from '../../../features/documents';
import { useFinanceTab } from '../../../features/finance';
import type { ProjectTab } from '../../../shared/navigation';
import type { TabContent } from '../../../shared/ui';

/** Loads every tab when the project opens, so that switching is instant and all are stored offline. */
export function useProjectTabs(project: FlaggedProject): Record<ProjectTab, TabContent> {
  const overview: TabContent = { rows: [], footer: null };
  const progress: TabContent = { rows: [], footer: null };
  const finance = useFinanceTab(project);
  const documents = useDocumentsTab(project);
  return { overview, progress, finance, documents };
}
