import type { AuditEntry, Project, User } from '@kosmark/domain';
import { useState } from 'react';
import { usePagedApiQuery, type ListState } from '../../../shared/hooks';
import { useProject } from '../../projects';
import { useUsers } from '../../users';
import { createAuditLogQuery, type AuditFilter } from '../infrastructure/auditApi';

interface AuditLogViewModel {
  entries: ListState<AuditEntry>;
  /** Undefined for the log of the whole division. */
  project: Project | undefined;
  users: ListState<User>;
  filter: AuditFilter;
  selectedEntry: AuditEntry | null;
  setFilter: (filter: AuditFilter) => void;
  setSelectedEntry: (entry: AuditEntry | null) => void;
}

export function useAuditLog(projectId: string | undefined): AuditLogViewModel {
  const [filter, setFilter] = useState<AuditFilter>({});
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  const project = useProject(projectId);
  const users = useUsers();
  const entries = usePagedApiQuery(createAuditLogQuery({ ...filter, projectId }));
  return { entries, project, users, filter, selectedEntry, setFilter, setSelectedEntry };
}
