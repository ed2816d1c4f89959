import type { MonthlyRecords, ReportPeriod } from '@kosmark/domain';
import type { ProjectScope } from '../../../shared/projectScope';

export interface ReportStore {
  /**
   * Resolves the projects in `scope` with their approved updates, undeleted entries, status
   * changes and hindrances. It may omit or merge records wherever the report of `period` stays
   * the same.
   */
  readMonthlyRecords(scope: ProjectScope, period: ReportPeriod): Promise<MonthlyRecords>;
}
