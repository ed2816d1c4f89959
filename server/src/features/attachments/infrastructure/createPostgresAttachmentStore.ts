import { and, eq, getTableColumns, isNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { prepareRowsInsert, prepareRowUpdate } from '../../../shared/database/preparedWrites';
import { matchAnyValue, selectUserName } from '../../../shared/database/queryFragments';
import { attachments, progressUpdates, projects } from '../../../shared/database/schema';
import type { AttachmentStore } from '../application/AttachmentStore';

const ATTACHMENT_COLUMNS = {
  ...getTableColumns(attachments),
  uploaderName: selectUserName(attachments.uploaderId),
};
const KEYSET = createKeyset(attachments.createdAt, attachments.id, 'descending');
const IDS_CONDITION = matchAnyValue(attachments.id, 'ids');

export function createPostgresAttachmentStore(database: Database): AttachmentStore {
  const selectByKey = database
    .select(ATTACHMENT_COLUMNS)
    .from(attachments)
    .where(eq(attachments.remoteKey, sql.placeholder('remoteKey')))
    .prepare('select_attachment');
  const selectByIds = database
    .select(ATTACHMENT_COLUMNS)
    .from(attachments)
    .where(IDS_CONDITION)
    .prepare('select_attachments');
  const lockByIds = database
    .select(ATTACHMENT_COLUMNS)
    .from(attachments)
    .where(IDS_CONDITION)
    .for('key share')
    .prepare('lock_attachments');
  const selectFirstUse = database
    .select({
      updateId: progressUpdates.id,
      projectId: projects.id,
      projectCode: projects.code,
      effectiveAt: progressUpdates.effectiveAt,
    })
    .from(attachments)
    .innerJoin(projects, eq(projects.id, attachments.projectId))
    .innerJoin(progressUpdates, eq(progressUpdates.id, attachments.updateId))
    .where(
      and(
        eq(attachments.sha256, sql.placeholder('sha256')),
        not(matchAnyValue(attachments.updateId, 'excludedUpdateIds')),
      ),
    )
    .orderBy(attachments.createdAt)
    .limit(1)
    .prepare('select_first_photo_use');
  const lockByDigests = database
    .select({ lock: sql`pg_advisory_xact_lock(hashtextextended(digest, 0))` })
    .from(sql`unnest(${sql.placeholder('digests')}::text[]) as digest`)
    .prepare('lock_digests');
  const insertRows = prepareRowsInsert(database, attachments);
  const updateRow = prepareRowUpdate(database, attachments);

  return {
    async findAttachmentByKey(remoteKey) {
      const [attachment] = await selectByKey.execute({ remoteKey });
      return attachment ?? null;
    },

    listAttachmentsByIds: ids => selectByIds.execute({ ids }),

    lockAttachments: ids => lockByIds.execute({ ids }),

    async lockDigests(sha256Digests) {
      // A fixed lock order prevents a deadlock between updates that share several photos.
      await lockByDigests.execute({ digests: sha256Digests.toSorted() });
    },

    async findFirstUse(sha256, excludedUpdateIds) {
      const [firstUse] = await selectFirstUse.execute({ sha256, excludedUpdateIds });
      return firstUse ?? null;
    },

    listDocuments: (projectId, range) =>
      database
        .select(ATTACHMENT_COLUMNS)
        .from(attachments)
        .where(
          and(
            eq(attachments.projectId, projectId),
            eq(attachments.kind, 'document'),
            isNull(attachments.deletedAt),
            KEYSET.condition,
          ),
        )
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute(KEYSET.getParameters(range)),

    insertAttachment: attachment => insertRows([attachment]),

    linkAttachment: updateRow,

    markAttachmentDeleted: (id, deletedAt) => updateRow(id, { deletedAt }),

    deleteUnlinkedAttachments: createdBefore =>
      database
        .delete(attachments)
        .where(and(isNull(attachments.projectId), lt(attachments.createdAt, createdBefore)))
        .returning(),
  };
}
