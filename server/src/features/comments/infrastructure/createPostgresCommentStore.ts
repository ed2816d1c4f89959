import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { selectUserName } from '../../../shared/database/queryFragments';
import { comments } from '../../../shared/database/schema';
import type { CommentStore } from '../application/CommentStore';

const COMMENT_COLUMNS = {
  ...getTableColumns(comments),
  authorName: selectUserName(comments.authorId),
};
const KEYSET = createKeyset(comments.createdAt, comments.id, 'ascending');

export function createPostgresCommentStore(database: Database): CommentStore {
  return {
    async findComment(id) {
      const [comment] = await database
        .select(COMMENT_COLUMNS)
        .from(comments)
        .where(eq(comments.id, id));
      return comment ?? null;
    },

    listComments: (updateId, range) =>
      database
        .select(COMMENT_COLUMNS)
        .from(comments)
        .where(and(eq(comments.updateId, updateId), KEYSET.condition))
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute(KEYSET.getParameters(range)),

    async listAuthorIds(updateId) {
      const rows = await database
        .selectDistinct({ authorId: comments.authorId })
        .from(comments)
        .where(eq(comments.updateId, updateId));
      return rows.map(row => row.authorId);
    },

    async insertComment(comment) {
      await database.insert(comments).values(comment);
    },
  };
}
