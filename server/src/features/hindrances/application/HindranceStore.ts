import type { EditHindranceInput, Hindrance, HindranceCause } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';

export interface HindranceStore {
  findHindrance(id: string): Promise<Hindrance | null>;
  /** Sorted by `startDate`, newest first. */
  listHindrances(projectId: string, range: PageRange): Promise<Hindrance[]>;
  /** Lists the cause of each hindrance without a `clearedDate`. */
  listOpenCauses(projectId: string): Promise<HindranceCause[]>;
  insertHindrance(hindrance: Omit<Hindrance, 'authorName'>): Promise<void>;
  updateHindrance(id: string, changes: EditHindranceInput): Promise<void>;
}
