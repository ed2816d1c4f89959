import { and, eq, getTableColumns, isNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import {
  createRowPlaceholders,
  createSetPlaceholder,
  matchAnyValue,
  selectUserName,
} from '../../../shared/database/queryFragments';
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
  const insertRow = database
    .insert(attachments)
    .values(createRowPlaceholders(attachments))
    .prepare('insert_attachment');
  const updateLink = database
    .update(attachments)
    .set({
      projectId: createSetPlaceholder('projectId'),
      lat: createSetPlaceholder('lat'),
      lng: createSetPlaceholder('lng'),
      accuracyM: createSetPlaceholder('accuracyM'),
      distanceM: createSetPlaceholder('distanceM'),
    })
    .where(eq(attachments.id, sql.placeholder('id')))
    .prepare('link_attachment');

  return {
    async findAttachmentByKey(remoteKey) {
      const [attachment] = await selectByKey.execute({ remoteKey });
      return attachment ?? null;
    },

    listAttachmentsByIds: ids => selectByIds.execute({ ids }),

    lockAttachments: ids => lockByIds.execute({ ids }),

    async lockDigests(sha256Digests) {
      // A fixed lock order prevents a deadlock between updates that share several photos.
      await database.execute(sql`
        select pg_advisory_xact_lock(hashtextextended(digest, 0))
        from unnest(${sql.param([...sha256Digests].sort())}::text[]) as digest`);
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

    async insertAttachment(attachment) {
      await insertRow.execute(attachment);
    },

    async linkAttachment(id, link) {
      await updateLink.execute({ ...link, id });
    },

    async markAttachmentDeleted(id, deletedAt) {
      await database.update(attachments).set({ deletedAt }).where(eq(attachments.id, id));
    },

    deleteUnlinkedAttachments: createdBefore =>
      database
        .delete(attachments)
        .where(and(isNull(attachments.projectId), lt(attachments.createdAt, createdBefore)))
        .returning(),
  };
}
