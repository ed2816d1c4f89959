import { normalizeProjectCode, type Project, type ProjectVersion } from '@kosmark/domain';
import { omit } from 'es-toolkit';
import {
  createDuplicateCodeError,
  type NewProject,
  type ProjectStore,
  type StatusChange,
} from '../../../server/src/features/projects';
import type { PageRange } from '../../../server/src/shared/pagination';
import type { ProjectScope } from '../../../server/src/shared/projectScope';
import {
  applyChanges,
  assertIdUnused,
  getUserName,
  isProjectInScope,
  selectPage,
  type Row,
  type Tables,
} from './tables';

export class InMemoryProjectStore implements ProjectStore {
  constructor(private readonly tables: Tables) {}

  async findProject(id: string): Promise<Project | null> {
    const row = this.tables.projects.get(id);
    return row ? this.convertRow(row) : null;
  }

  lockProject(id: string): Promise<Project | null> {
    return this.findProject(id);
  }

  async listProjects(
    filter: ProjectScope & { ids?: string[] },
    range: PageRange,
  ): Promise<Project[]> {
    const rows = [...this.tables.projects.values()].filter(
      row =>
        isProjectInScope(this.tables, filter, row.id) && (filter.ids?.includes(row.id) ?? true),
    );
    return selectPage(rows, 'updatedAt', 'descending', range).map(row => this.convertRow(row));
  }

  async listVersions(scope: ProjectScope): Promise<ProjectVersion[]> {
    const projects = await this.listProjects(scope, { after: null, limit: Infinity });
    return projects.map(({ id, version }) => ({ id, version }));
  }

  async insertProject(project: NewProject): Promise<void> {
    assertIdUnused(this.tables.projects, project.id);
    this.writeRow(project);
  }

  async updateProject(id: string, changes: Partial<NewProject>): Promise<void> {
    const row = this.tables.projects.get(id);
    if (row) {
      this.writeRow(applyChanges<NewProject>(row, changes));
    }
  }

  async insertStatusChange(change: StatusChange): Promise<void> {
    this.tables.statusChanges.set(change.id, change);
  }

  private writeRow(project: NewProject): void {
    const normalizedCode = normalizeProjectCode(project.code);
    const rows = [...this.tables.projects.values()];
    if (rows.some(row => row.normalizedCode === normalizedCode && row.id !== project.id)) {
      throw createDuplicateCodeError(project.code);
    }
    this.tables.projects.set(project.id, { ...project, normalizedCode });
  }

  private convertRow(row: Row<'projects'>): Project {
    return {
      ...omit(row, ['normalizedCode']),
      assignedOfficers: row.assignedOfficerIds.map(id => ({
        id,
        name: getUserName(this.tables, id),
      })),
    };
  }
}
