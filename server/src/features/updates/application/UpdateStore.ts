import type { Approval, ProgressUpdate, Timestamp, UpdateListQuery } from '@kosmark/domain';
import type { PageRange, SortDirection } from '../../../shared/pagination';
import type { ProjectScope } from '../../../shared/projectScope';

/** `duplicatePhotos` can name any project, so only `presentUpdates` may pass it to a caller. */
export type StoredUpdate = Omit<ProgressUpdate, 'attachments'>;
export type NewUpdate = Omit<StoredUpdate, 'authorName' | 'reviewerName'>;

export type ReviewFields = Pick<
  NewUpdate,
  'state' | 'reviewerId' | 'reviewedAt' | 'returnReason' | 'previousPhysicalPct'
>;
export type UpdateChanges = Partial<
  ReviewFields & Pick<NewUpdate, 'replacedByUpdateId' | 'commentCount'>
>;

export type UpdateFilter = ProjectScope & Omit<UpdateListQuery, 'cursor' | 'limit'>;

export interface UpdateStore {
  findUpdate(id: string): Promise<StoredUpdate | null>;
  /** Sorted by `effectiveAt`. */
  listUpdates(
    filter: UpdateFilter,
    direction: SortDirection,
    range: PageRange,
  ): Promise<StoredUpdate[]>;
  /** Sorted by `reviewedAt`, oldest first. */
  listApprovals(projectId: string): Promise<Approval[]>;
  findLastApprovalTime(projectId: string): Promise<Timestamp | null>;
  /** Rejects with `id_conflict` when another update has the id. */
  insertUpdate(update: NewUpdate): Promise<void>;
  saveUpdateChanges(id: string, changes: UpdateChanges): Promise<void>;
}
