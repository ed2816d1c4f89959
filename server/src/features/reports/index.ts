export type { ReportStore } from './application/ReportStore';
export { createPostgresReportStore } from './infrastructure/createPostgresReportStore';
export { registerReportRoutes } from './routes';
