import type { FlaggedProject } from '@kosmark/domain';
import { AddUpdateButton, useCanAddUpdate } from '../../../features/capture';
import { useDocumentsTab } from '../../../features/documents';
import { useFinanceTab } from '../../../features/finance';
import { useOverviewRows } from '../../../features/overview';
import { useProgressTab } from '../../../features/updates';
import type { ProjectTab } from '../../../shared/navigation';
import type { TabContent } from '../../../shared/ui';

/** Loads every tab when the project opens, so that switching is instant and all are stored offline. */
export function useProjectTabs(project: FlaggedProject): Record<ProjectTab, TabContent> {
  const addUpdateButton = useCanAddUpdate(project) ? <AddUpdateButton project={project} /> : null;
  return {
    overview: { rows: useOverviewRows(project), footer: addUpdateButton },
    progress: { ...useProgressTab(project), footer: addUpdateButton },
    finance: useFinanceTab(project),
    documents: useDocumentsTab(project),
  };
}
