import type {
  Approval,
  Attachment,
  FinancialEntry,
  FlaggedProject,
  Hindrance,
  MonthlyRecords,
  ProgressUpdate,
  ReportFormat,
  ReportPeriod,
  Timestamp,
  User,
} from '@kosmark/domain';

/** Who requested a report, and when. */
export interface ReportOrigin {
  requester: User;
  createdAt: Timestamp;
}

export interface MonthlyReportTask extends ReportOrigin {
  kind: 'monthly';
  format: ReportFormat;
  period: ReportPeriod;
  records: MonthlyRecords;
}

export interface ReportPhoto {
  attachment: Attachment;
  update: Pick<
    ProgressUpdate,
    'physicalPct' | 'effectiveAt' | 'authorName' | 'evidenceFlags' | 'lat' | 'lng' | 'distanceM'
  >;
  /** Has an aspect ratio of 4:3. */
  jpeg: Uint8Array;
}

export interface ProjectReportTask extends ReportOrigin {
  kind: 'project';
  project: FlaggedProject;
  /** In the order of approval. */
  approvals: Approval[];
  /** Oldest first. */
  entries: FinancialEntry[];
  /** Oldest first. */
  hindrances: Hindrance[];
  /** Newest update first. */
  photos: ReportPhoto[];
}

export type ReportTask = MonthlyReportTask | ProjectReportTask;

/** Calls `loadTask` once a worker thread is free, and resolves the content of the file. */
export type ReportRenderer = (loadTask: () => Promise<ReportTask>) => Promise<Uint8Array>;

export interface ReportFile {
  fileName: string;
  format: ReportFormat;
  content: Uint8Array;
}
