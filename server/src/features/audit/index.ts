export type { AuditFilter, AuditStore, NewAuditEntry } from './application/AuditStore';
export { diffFields } from './application/diffFields';
export { createAuditEntry, recordAudit } from './application/recordAudit';
export { createPostgresAuditStore } from './infrastructure/createPostgresAuditStore';
export { registerAuditRoutes } from './routes';
