import { auditEntrySchema, type AuditEntry, type AuditLogQuery } from '@kosmark/domain';
import { useState } from 'react';
import { usePagedApiQuery, type ListState } from '../../../shared/hooks';
import { createDivisionKey } from '../../../shared/infrastructure';

type AuditFilter = Pick<AuditLogQuery, 'entity' | 'userId'>;

interface AuditLogViewModel {
  entries: ListState<AuditEntry>;
  filter: AuditFilter;
  setFilter: (filter: AuditFilter) => void;
}

export function useAuditLog(projectId: string | undefined): AuditLogViewModel {
  const [filter, setFilter] = useState<AuditFilter>({});
  const params = { ...filter, projectId };
  const entries = usePagedApiQuery({
    queryKey: createDivisionKey('audit-log', params),
    fetchPage: (api, cursor) => api.getPage('/audit-log', auditEntrySchema, { ...params, cursor }),
  });
  return { entries, filter, setFilter };
}
