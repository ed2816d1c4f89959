import { z } from 'zod';
import { hindranceCauseSchema } from '../hindrances/hindrance';
import { userReferenceSchema } from '../users/user';
import { coordinatesSchema } from '../geography/coordinates';
import { timestampSchema } from '../validation/fields';
import { milestoneSchema } from './plan';
import { revisionSchema } from './revisions';

export const workTypeSchema = z.enum(['road', 'bridge', 'building', 'drainage', 'other']);
export type WorkType = z.infer<typeof workTypeSchema>;

export const WORK_TYPE_LABELS: Record<WorkType, string> = {
  road: 'Road',
  bridge: 'Bridge',
  building: 'Building',
  drainage: 'Drainage',
  other: 'Other',
};

export const projectStatusSchema = z.enum([
  'not_started',
  'in_progress',
  'stalled',
  'completed',
  'closed',
]);
export type ProjectStatus = z.infer<typeof projectStatusSchema>;

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  stalled: 'Stalled',
  completed: 'Completed',
  closed: 'Closed',
};

export const projectSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  workType: workTypeSchema,
  scheme: z.string(),
  contractor: z.string().nullable(),
  sanctionedCost: z.string(),
  startDate: z.string(),
  targetDate: z.string(),
  /** `lat` and `lng` are null only on an imported project. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  siteRadiusM: z.number(),
  alignmentPoints: z.array(coordinatesSchema),
  milestones: z.array(milestoneSchema),
  /** Time extensions and revised sanctions, in the order of entry. */
  revisions: z.array(revisionSchema),
  assignedOfficerIds: z.array(z.string()),
  assignedOfficers: z.array(userReferenceSchema),
  status: projectStatusSchema,
  stalledAt: timestampSchema.nullable(),
  stallRemarks: z.string().nullable(),
  physicalPct: z.number(),
  financialPct: z.number(),
  spentAmount: z.string(),
  /** The `effectiveAt` of the newest progress update. */
  lastProgressAt: timestampSchema.nullable(),
  pendingUpdateCount: z.number(),
  /** The distinct causes of the hindrances that are not cleared. */
  openHindranceCauses: z.array(hindranceCauseSchema),
  /** Increases when the project, or any record that belongs to it, changes. */
  version: z.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const projectVersionSchema = projectSchema.pick({ id: true, version: true });
export type ProjectVersion = z.infer<typeof projectVersionSchema>;

/** Two projects may not share the result. */
export function normalizeProjectCode(code: string): string {
  return code.trim().normalize('NFC').toLowerCase();
}
