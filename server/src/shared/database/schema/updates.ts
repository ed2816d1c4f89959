import type {
  AttachmentKind,
  DuplicatePhoto,
  EvidenceFlag,
  PhotoSource,
  ReviewState,
} from '@kosmark/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp } from './columnTypes';
import { projects } from './projects';

const positionColumns = {
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: doublePrecision(),
  distanceM: doublePrecision(),
};

export const progressUpdates = pgTable(
  'progress_updates',
  {
    id: uuid().primaryKey(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    physicalPct: integer().notNull(),
    previousPhysicalPct: integer(),
    remarks: text().notNull(),
    ...positionColumns,
    capturedAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    effectiveAt: isoTimestamp().notNull(),
    evidenceFlags: jsonb().$type<EvidenceFlag[]>().notNull(),
    duplicatePhotos: jsonb().$type<DuplicatePhoto[]>().notNull(),
    attachmentIds: uuid().array().notNull(),
    state: text().$type<ReviewState>().notNull(),
    returnReason: text(),
    reviewerId: uuid().references(() => users.id),
    reviewedAt: isoTimestamp(),
    replacesUpdateId: uuid(),
    replacedByUpdateId: uuid(),
    commentCount: integer().notNull(),
    isImported: boolean().notNull(),
  },
  table => [
    index('progress_updates_project_index').on(table.projectId, table.effectiveAt, table.id),
    index('progress_updates_state_index').on(table.state, table.effectiveAt, table.id),
    index('progress_updates_author_index').on(table.authorId, table.effectiveAt, table.id),
    index('progress_updates_effective_at_index').on(table.effectiveAt, table.id),
    index('progress_updates_approval_index')
      .on(table.projectId, table.reviewedAt)
      .where(sql`${table.state} = 'approved'`),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    // Not a foreign key, because attachments are uploaded before their update exists.
    updateId: uuid(),
    projectId: uuid().references(() => projects.id),
    kind: text().$type<AttachmentKind>().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    remoteKey: uuid().notNull().unique('attachments_remote_key_unique'),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    source: text().$type<PhotoSource>(),
    capturedAt: isoTimestamp(),
    ...positionColumns,
    isMockLocation: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  table => [
    index('attachments_project_index').on(table.projectId, table.kind, table.createdAt, table.id),
    index('attachments_sha256_index').on(table.sha256, table.createdAt),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    updateId: uuid()
      .notNull()
      .references(() => progressUpdates.id),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index('comments_update_index').on(table.updateId, table.createdAt, table.id)],
);
