import type { Project, ProjectStatus, ProjectVersion, Timestamp } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';
import type { ProjectScope } from '../../../shared/projectScope';

export type NewProject = Omit<Project, 'assignedOfficers'>;
export type ProjectChanges = Partial<Omit<NewProject, 'id' | 'createdAt'>>;

interface ProjectFilter extends ProjectScope {
  ids?: string[];
}

export interface StatusChange {
  /** Time-ordered, so it gives the order of entry. */
  id: string;
  projectId: string;
  status: ProjectStatus;
  remarks: string | null;
  /** The time of the administrator's action, or the `effectiveAt` of the approved update. */
  effectiveAt: Timestamp;
}

export interface ProjectStore {
  findProject(id: string): Promise<Project | null>;
  /** Locks the project until the transaction ends. */
  lockProject(id: string): Promise<Project | null>;
  /** Sorted by `updatedAt`, newest first. */
  listProjects(filter: ProjectFilter, range: PageRange): Promise<Project[]>;
  /** Sorted by `updatedAt`, newest first. */
  listVersions(scope: ProjectScope): Promise<ProjectVersion[]>;
  /** Rejects with `id_conflict` or `duplicate_code` when another project has the id or code. */
  insertProject(project: NewProject): Promise<void>;
  /** Rejects with `duplicate_code` when another project has the code. */
  updateProject(id: string, changes: ProjectChanges): Promise<void>;
  insertStatusChange(change: StatusChange): Promise<void>;
}
