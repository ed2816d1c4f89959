import type { MonthlyRecords } from '@kosmark/domain';
import { sortBy } from 'es-toolkit';
import type { ReportStore } from '../../../server/src/features/reports';
import type { ProjectScope } from '../../../server/src/shared/projectScope';
import { InMemoryProjectStore } from './InMemoryProjectStore';
import { isProjectInScope, type Tables } from './tables';

export class InMemoryReportStore implements ReportStore {
  constructor(private readonly tables: Tables) {}

  /** Omits and merges no record, so it does not need the period. */
  async readMonthlyRecords(scope: ProjectScope): Promise<MonthlyRecords> {
    const { progressUpdates, financialEntries, statusChanges, hindrances } = this.tables;
    const projectStore = new InMemoryProjectStore(this.tables);
    const approvals = this.listRows(progressUpdates, scope).filter(row => row.state === 'approved');
    return {
      projects: await projectStore.listProjects(scope, { after: null, limit: Infinity }),
      approvals: sortBy(approvals, ['reviewedAt']),
      entries: this.listRows(financialEntries, scope).filter(row => !row.deletedAt),
      statusChanges: sortBy(this.listRows(statusChanges, scope), ['id']),
      hindrances: sortBy(this.listRows(hindrances, scope), ['startDate', 'id']),
    };
  }

  private listRows<TableRow extends { projectId: string }>(
    table: Map<string, TableRow>,
    scope: ProjectScope,
  ): TableRow[] {
    return [...table.values()].filter(row => isProjectInScope(this.tables, scope, row.projectId));
  }
}
