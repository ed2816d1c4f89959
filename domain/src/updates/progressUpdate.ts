import { z } from 'zod';
import { pageQuerySchema } from '../api/pagination';
import {
  accuracySchema,
  areCoordinatesPaired,
  latitudeSchema,
  longitudeSchema,
} from '../geography/coordinates';
import {
  createTextSchema,
  idListSchema,
  idSchema,
  MAX_REMARKS_LENGTH,
  percentageSchema,
  remarksSchema,
  timestampInputSchema,
  timestampSchema,
} from '../validation/fields';
import { createRuleOptions } from '../validation/rules';
import { attachmentSchema } from './attachment';
import { evidenceFlagSchema } from './evidence';

export const MAX_PHOTO_COUNT = 10;
export const MAX_DOCUMENT_COUNT = 5;

/** The states on the server. The outbox adds draft, queued, uploading and failed. */
const reviewStateSchema = z.enum(['submitted', 'approved', 'returned']);
export type ReviewState = z.infer<typeof reviewStateSchema>;

const duplicatePhotoSchema = z.object({
  attachmentId: z.string(),
  /** The earlier use of the same file. Null when the reader may not see its project. */
  original: z
    .object({
      updateId: z.string(),
      projectId: z.string(),
      projectCode: z.string(),
      effectiveAt: timestampSchema,
    })
    .nullable(),
});
export type DuplicatePhoto = z.infer<typeof duplicatePhotoSchema>;

export const progressUpdateSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  physicalPct: z.number(),
  /** The project's `physicalPct` just before the approval; null until then. */
  previousPhysicalPct: z.number().nullable(),
  remarks: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  capturedAt: timestampSchema,
  receivedAt: timestampSchema,
  /** Dates the update everywhere: `capturedAt`, or `receivedAt` under `clock_skew`. */
  effectiveAt: timestampSchema,
  evidenceFlags: z.array(evidenceFlagSchema),
  duplicatePhotos: z.array(duplicatePhotoSchema),
  attachmentIds: z.array(z.string()),
  /** In the order of `attachmentIds`. */
  attachments: z.array(attachmentSchema),
  state: reviewStateSchema,
  returnReason: z.string().nullable(),
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
  replacesUpdateId: z.string().nullable(),
  replacedByUpdateId: z.string().nullable(),
  commentCount: z.number(),
  /** The opening progress from an imported register. It has no attachments. */
  isImported: z.boolean(),
});
export type ProgressUpdate = z.infer<typeof progressUpdateSchema>;

export const updateFieldsSchema = z.object({
  physicalPct: percentageSchema,
  remarks: createTextSchema(MAX_REMARKS_LENGTH, 10),
});

export const submitUpdateSchema = updateFieldsSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    accuracyM: accuracySchema.nullable().default(null),
    isMockLocation: z.boolean().default(false),
    capturedAt: timestampInputSchema,
    attachmentIds: idListSchema.min(1).max(MAX_PHOTO_COUNT + MAX_DOCUMENT_COUNT),
    replacesUpdateId: idSchema.nullable().default(null),
  })
  .refine(areCoordinatesPaired, createRuleOptions('incomplete_coordinates', ['lat']));
export type SubmitUpdateInput = z.infer<typeof submitUpdateSchema>;

export const approveUpdateSchema = z.object({ overrideLowerPct: z.boolean().default(false) });
export const returnUpdateSchema = z.object({ returnReason: remarksSchema });

/** `state=submitted` is the review queue and lists the oldest first; other lists, the newest. */
export const updateListQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  state: reviewStateSchema.optional(),
  authorId: idSchema.optional(),
  isFlagged: z.stringbool().optional(),
});
export type UpdateListQuery = z.infer<typeof updateListQuerySchema>;

export function isLowerThanApproved(
  update: { physicalPct: number },
  project: { physicalPct: number },
): boolean {
  return update.physicalPct < project.physicalPct;
}
