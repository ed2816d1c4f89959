import type { EditHindranceInput, Hindrance, HindranceCause } from '@kosmark/domain';
import type { HindranceStore } from '../../../server/src/features/hindrances';
import type { PageRange } from '../../../server/src/shared/pagination';
import { addAuthorName, selectPage, updateRow, type Row, type Tables } from './tables';

export class InMemoryHindranceStore implements HindranceStore {
  constructor(private readonly tables: Tables) {}

  async findHindrance(id: string): Promise<Hindrance | null> {
    const row = this.tables.hindrances.get(id);
    return row ? addAuthorName(this.tables, row) : null;
  }

  async listHindrances(projectId: string, range: PageRange): Promise<Hindrance[]> {
    const rows = selectPage(this.listRows(projectId), 'startDate', 'descending', range);
    return rows.map(row => addAuthorName(this.tables, row));
  }

  async listOpenCauses(projectId: string): Promise<HindranceCause[]> {
    return this.listRows(projectId)
      .filter(row => row.clearedDate === null)
      .map(row => row.cause);
  }

  async insertHindrance(hindrance: Row<'hindrances'>): Promise<void> {
    this.tables.hindrances.set(hindrance.id, hindrance);
  }

  async updateHindrance(id: string, changes: EditHindranceInput): Promise<void> {
    updateRow(this.tables.hindrances, id, changes);
  }

  private listRows(projectId: string): Row<'hindrances'>[] {
    return [...this.tables.hindrances.values()].filter(row => row.projectId === projectId);
  }
}
