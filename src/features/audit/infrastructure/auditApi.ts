import { auditEntrySchema, type AuditEntry, type AuditLogQuery } from '@kosmark/domain';
import { createDivisionKey, type PagedApiQuery } from '../../../shared/infrastructure';

export type AuditFilter = Pick<AuditLogQuery, 'entity' | 'userId' | 'projectId'>;

export function createAuditLogQuery(filter: AuditFilter): PagedApiQuery<AuditEntry> {
  return {
    queryKey: createDivisionKey('audit-log', filter),
    fetchPage: (api, cursor) => api.getPage('/audit-log', auditEntrySchema, { ...filter, cursor }),
  };
}
