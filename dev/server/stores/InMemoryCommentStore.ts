import type { UpdateComment } from '@kosmark/domain';
import { uniq } from 'es-toolkit';
import type { CommentStore } from '../../../server/src/features/comments';
import type { PageRange } from '../../../server/src/shared/pagination';
import { addAuthorName, selectPage, type Row, type Tables } from './tables';

export class InMemoryCommentStore implements CommentStore {
  constructor(private readonly tables: Tables) {}

  async findComment(id: string): Promise<UpdateComment | null> {
    const row = this.tables.comments.get(id);
    return row ? addAuthorName(this.tables, row) : null;
  }

  async listComments(updateId: string, range: PageRange): Promise<UpdateComment[]> {
    const rows = selectPage(this.listRows(updateId), 'createdAt', 'ascending', range);
    return rows.map(row => addAuthorName(this.tables, row));
  }

  async listAuthorIds(updateId: string): Promise<string[]> {
    return uniq(this.listRows(updateId).map(row => row.authorId));
  }

  async insertComment(comment: Row<'comments'>): Promise<void> {
    this.tables.comments.set(comment.id, comment);
  }

  private listRows(updateId: string): Row<'comments'>[] {
    return [...this.tables.comments.values()].filter(row => row.updateId === updateId);
  }
}
