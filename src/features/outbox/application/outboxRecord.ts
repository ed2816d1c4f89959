import {
  attachmentKindSchema,
  locationFixSchema,
  photoSourceSchema,
  timestampSchema,
} from '@kosmark/domain';
import { z } from 'zod';
import { parseJson } from '../../../shared/infrastructure';

/** Phones hold rows in this format. Read docs/outbox.md before changing a schema in this file. */
const FORMAT_VERSION = 1;

export const SERVER_REJECTIONS = [
  'project_closed',
  'not_found',
  'forbidden',
  'validation_failed',
  'id_conflict',
  'file_too_large',
  'unsupported_file_type',
] as const;

const rejectionSchema = z.enum([...SERVER_REJECTIONS, 'already_replaced', 'local_file_missing']);
export type Rejection = z.infer<typeof rejectionSchema>;

const outboxAttachmentSchema = z.object({
  id: z.string(),
  kind: attachmentKindSchema,
  fileName: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  source: photoSourceSchema.nullable(),
  /** `capturedAt` and `position` are set only for a camera photo. */
  capturedAt: timestampSchema.nullable(),
  position: locationFixSchema.nullable(),
  /** Relative to the user's outbox directory. Null for a file inherited from a returned update. */
  localUri: z.string().nullable(),
  remoteKey: z.string().nullable(),
  uploaded: z.boolean(),
});
export type OutboxAttachment = z.infer<typeof outboxAttachmentSchema>;

const outboxRecordSchema = z.object({
  /** Names the row and its files. Unlike `updateId`, it never changes or leaves the phone. */
  id: z.string(),
  updateId: z.string(),
  projectId: z.string(),
  /** Copies, because the project leaves the cache when the officer is unassigned. */
  projectCode: z.string(),
  projectName: z.string(),
  state: z.enum(['draft', 'queued', 'failed']),
  /** Set exactly when `state` is `failed`. */
  rejection: rejectionSchema.nullable(),
  /** Null in a draft until the officer enters a valid value. */
  physicalPct: z.number().nullable(),
  remarks: z.string(),
  capturedAt: timestampSchema,
  position: locationFixSchema.nullable(),
  attachments: z.array(outboxAttachmentSchema),
  replacesUpdateId: z.string().nullable(),
  /** Why the update named by `replacesUpdateId` was returned. */
  returnReason: z.string().nullable(),
  /** True at launch when the app was killed while the camera or a file picker was open. */
  isPickerOpen: z.boolean(),
  editedAt: timestampSchema,
});
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

export interface UnreadableRow {
  id: string;
  state: 'unreadable';
  isNewerFormat: boolean;
}

export function serializeRecord(record: OutboxRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...outboxRecordSchema.parse(record) });
}

export function parseRow(id: string, text: string): OutboxRecord | UnreadableRow {
  const version = parseJson(text, z.object({ version: z.number() }))?.version ?? 0;
  const record = version === FORMAT_VERSION ? parseJson(text, outboxRecordSchema) : null;
  return record?.id === id
    ? record
    : { id, state: 'unreadable', isNewerFormat: version > FORMAT_VERSION };
}
