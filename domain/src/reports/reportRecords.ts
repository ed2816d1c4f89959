import type { FinancialEntry } from '../finance/financialEntry';
import type { Hindrance } from '../hindrances/hindrance';
import type { Project, ProjectStatus } from '../projects/project';
import type { ProgressUpdate } from '../updates/progressUpdate';
import type { Timestamp } from '../validation/fields';

export const REPORT_PROJECT_FIELDS = [
  'id',
  'code',
  'name',
  'scheme',
  'contractor',
  'assignedOfficers',
  'sanctionedCost',
  'startDate',
  'targetDate',
  'revisions',
  'createdAt',
] as const;
export type ReportProject = Pick<Project, (typeof REPORT_PROJECT_FIELDS)[number]>;

export type ReportApproval = Pick<
  ProgressUpdate,
  'projectId' | 'physicalPct' | 'effectiveAt' | 'isImported'
>;

export type ReportEntry = Pick<
  FinancialEntry,
  'projectId' | 'date' | 'amount' | 'type' | 'isImported'
>;

export type ReportHindrance = Pick<
  Hindrance,
  'projectId' | 'cause' | 'startDate' | 'clearedDate' | 'remarks'
>;

export interface ReportStatusChange {
  projectId: string;
  status: ProjectStatus;
  remarks: string | null;
  effectiveAt: Timestamp;
}

/** The lists may hold records dated after the month, which the calculations ignore. */
export interface DatedRecords {
  /** In the order of approval. */
  approvals: ReportApproval[];
  entries: ReportEntry[];
  /** In the order of entry. */
  statusChanges: ReportStatusChange[];
  /** Sorted by `startDate`. */
  hindrances: ReportHindrance[];
}

export interface MonthlyRecords extends DatedRecords {
  projects: ReportProject[];
}
