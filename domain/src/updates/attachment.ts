import { z } from 'zod';
import { accuracySchema, latitudeSchema, longitudeSchema } from '../geography/coordinates';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../validation/fields';

export const MAX_FILE_BYTES = 10_485_760;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_FILE_NAME_LENGTH = 255;
export const PDF_SIGNATURE = '%PDF-';

export const attachmentKindSchema = z.enum(['photo', 'document']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const MIME_BY_ATTACHMENT_KIND: Record<AttachmentKind, string> = {
  photo: 'image/jpeg',
  document: 'application/pdf',
};

export const photoSourceSchema = z.enum(['camera', 'gallery']);
export type PhotoSource = z.infer<typeof photoSourceSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  /** The update that the file was uploaded for; null for a project document. */
  updateId: z.string().nullable(),
  /** Null until that update is submitted. */
  projectId: z.string().nullable(),
  kind: attachmentKindSchema,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  remoteKey: z.string(),
  uploaderId: z.string(),
  uploaderName: z.string(),
  createdAt: timestampSchema,
  /** Null for a document, and for a photo whose uploader did not state it. */
  source: photoSourceSchema.nullable(),
  /** The time and position are set only for a camera photo. */
  capturedAt: timestampSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** Measured when the update is submitted. */
  distanceM: z.number().nullable(),
  isMockLocation: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const numericFieldSchema = z.string().trim().min(1).transform(Number);

/** The multipart fields that precede the file. All arrive as strings. */
export const attachmentFieldsSchema = z.object({
  id: idSchema.optional(),
  updateId: idSchema.optional(),
  projectId: idSchema.optional(),
  kind: attachmentKindSchema,
  sha256: z.hash('sha256').toLowerCase().optional(),
  /** The display name. Defaults to the name of the file part. */
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH).optional(),
  source: photoSourceSchema.optional(),
  capturedAt: timestampInputSchema.optional(),
  lat: numericFieldSchema.pipe(latitudeSchema).optional(),
  lng: numericFieldSchema.pipe(longitudeSchema).optional(),
  accuracyM: numericFieldSchema.pipe(accuracySchema).optional(),
  isMockLocation: z.stringbool().default(false),
});
export type AttachmentFields = z.infer<typeof attachmentFieldsSchema>;

const attachmentVariantSchema = z.enum(['thumbnail']);
export type AttachmentVariant = z.infer<typeof attachmentVariantSchema>;

export const attachmentQuerySchema = z.object({ variant: attachmentVariantSchema.optional() });

/** `340 KB` or `1.2 MB` */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
