import type { Approval, Timestamp } from '@kosmark/domain';
import { sortBy } from 'es-toolkit';
import type {
  NewUpdate,
  StoredUpdate,
  UpdateChanges,
  UpdateFilter,
  UpdateStore,
} from '../../../server/src/features/updates';
import type { PageRange, SortDirection } from '../../../server/src/shared/pagination';
import {
  addAuthorName,
  assertIdUnused,
  getUserName,
  isProjectInScope,
  selectPage,
  updateRow,
  type Row,
  type Tables,
} from './tables';

export class InMemoryUpdateStore implements UpdateStore {
  constructor(private readonly tables: Tables) {}

  async findUpdate(id: string): Promise<StoredUpdate | null> {
    const row = this.tables.progressUpdates.get(id);
    return row ? this.convertRow(row) : null;
  }

  async listUpdates(
    filter: UpdateFilter,
    direction: SortDirection,
    range: PageRange,
  ): Promise<StoredUpdate[]> {
    const rows = selectPage(this.listRows(filter), 'effectiveAt', direction, range);
    return rows.map(row => this.convertRow(row));
  }

  async listApprovals(projectId: string): Promise<Approval[]> {
    return this.listApprovedRows(projectId).map(({ physicalPct, effectiveAt }) => ({
      physicalPct,
      effectiveAt,
    }));
  }

  async findLastApprovalTime(projectId: string): Promise<Timestamp | null> {
    return this.listApprovedRows(projectId).at(-1)?.reviewedAt ?? null;
  }

  async insertUpdate(update: NewUpdate): Promise<void> {
    assertIdUnused(this.tables.progressUpdates, update.id);
    this.tables.progressUpdates.set(update.id, update);
  }

  async saveUpdateChanges(id: string, changes: UpdateChanges): Promise<void> {
    updateRow(this.tables.progressUpdates, id, changes);
  }

  private listApprovedRows(projectId: string): Row<'progressUpdates'>[] {
    return sortBy(this.listRows({ projectId, state: 'approved' }), ['reviewedAt']);
  }

  private listRows(filter: UpdateFilter): Row<'progressUpdates'>[] {
    const { projectId, state, authorId, isFlagged } = filter;
    return [...this.tables.progressUpdates.values()].filter(row => {
      const hasFlags = row.evidenceFlags.length > 0;
      return (
        (!projectId || row.projectId === projectId) &&
        (!state || row.state === state) &&
        (!authorId || row.authorId === authorId) &&
        (isFlagged === undefined || hasFlags === isFlagged) &&
        isProjectInScope(this.tables, filter, row.projectId)
      );
    });
  }

  private convertRow(row: Row<'progressUpdates'>): StoredUpdate {
    return {
      ...addAuthorName(this.tables, row),
      reviewerName: row.reviewerId && getUserName(this.tables, row.reviewerId),
    };
  }
}
