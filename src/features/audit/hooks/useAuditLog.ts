import type { AuditEntry } from '@kosmark/domain';
import { useState } from 'react';
import { usePagedApiQuery, type ListState } from '../../../shared/hooks';
import { createAuditLogQuery, type AuditFilter } from '../infrastructure/auditApi';

interface AuditLogViewModel {
  entries: ListState<AuditEntry>;
  filter: AuditFilter;
  setFilter: (filter: AuditFilter) => void;
}

export function useAuditLog(projectId: string | undefined): AuditLogViewModel {
  const [filter, setFilter] = useState<AuditFilter>({});
  const entries = usePagedApiQuery(createAuditLogQuery({ ...filter, projectId }));
  return { entries, filter, setFilter };
}
