import type { UpdateComment } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';

export interface CommentStore {
  findComment(id: string): Promise<UpdateComment | null>;
  /** Sorted by `createdAt`, oldest first. */
  listComments(updateId: string, range: PageRange): Promise<UpdateComment[]>;
  listAuthorIds(updateId: string): Promise<string[]>;
  insertComment(comment: Omit<UpdateComment, 'authorName'>): Promise<void>;
}
