import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { selectUserName } from '../../../shared/database/queryFragments';
import { hindrances } from '../../../shared/database/schema';
import type { HindranceStore } from '../application/HindranceStore';

const HINDRANCE_COLUMNS = {
  ...getTableColumns(hindrances),
  authorName: selectUserName(hindrances.authorId),
};
const KEYSET = createKeyset(hindrances.startDate, hindrances.id, 'descending');

export function createPostgresHindranceStore(database: Database): HindranceStore {
  return {
    async findHindrance(id) {
      const [hindrance] = await database
        .select(HINDRANCE_COLUMNS)
        .from(hindrances)
        .where(eq(hindrances.id, id));
      return hindrance ?? null;
    },

    listHindrances: (projectId, range) =>
      database
        .select(HINDRANCE_COLUMNS)
        .from(hindrances)
        .where(and(eq(hindrances.projectId, projectId), KEYSET.condition))
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute(KEYSET.getParameters(range)),

    async listOpenCauses(projectId) {
      const rows = await database
        .select({ cause: hindrances.cause })
        .from(hindrances)
        .where(and(eq(hindrances.projectId, projectId), isNull(hindrances.clearedDate)));
      return rows.map(row => row.cause);
    },

    async insertHindrance(hindrance) {
      await database.insert(hindrances).values(hindrance);
    },

    async updateHindrance(id, changes) {
      await database.update(hindrances).set(changes).where(eq(hindrances.id, id));
    },
  };
}
