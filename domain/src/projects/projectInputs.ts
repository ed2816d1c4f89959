import { z } from 'zod';
import { MAX_PAGE_SIZE, pageQuerySchema } from '../api/pagination';
import { calendarDateSchema } from '../dates/calendar';
import { coordinatesSchema, latitudeSchema, longitudeSchema } from '../geography/coordinates';
import { amountSchema } from '../money/amount';
import { createTextSchema, idListSchema, idSchema, remarksSchema } from '../validation/fields';
import { createRuleOptions } from '../validation/rules';
import { MAX_MILESTONE_COUNT, milestoneSchema } from './plan';
import { workTypeSchema } from './project';
import { orderSchema } from './revisions';

export const DEFAULT_SITE_RADIUS_M = 300;
export const MAX_ALIGNMENT_POINT_COUNT = 500;
export const MAX_OFFICER_COUNT = 50;

/** The rules of single fields. `findScheduleViolations` holds the rules between the dates. */
export const projectFieldsSchema = z.object({
  code: createTextSchema(64),
  name: createTextSchema(1000),
  workType: workTypeSchema,
  scheme: createTextSchema(200),
  contractor: createTextSchema(200, 0)
    .nullable()
    .transform(contractor => contractor || null),
  sanctionedCost: amountSchema,
  startDate: calendarDateSchema,
  targetDate: calendarDateSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  siteRadiusM: z.int().min(10).max(50_000),
  alignmentPoints: z
    .array(coordinatesSchema)
    .max(MAX_ALIGNMENT_POINT_COUNT)
    .refine(points => points.length !== 1, createRuleOptions('alignment_too_short')),
  milestones: z.array(milestoneSchema).max(MAX_MILESTONE_COUNT),
  assignedOfficerIds: idListSchema.max(MAX_OFFICER_COUNT),
});

const { shape } = projectFieldsSchema;

export const createProjectSchema = projectFieldsSchema.extend({
  id: idSchema,
  contractor: shape.contractor.default(null),
  siteRadiusM: shape.siteRadiusM.default(DEFAULT_SITE_RADIUS_M),
  alignmentPoints: shape.alignmentPoints.default([]),
  milestones: shape.milestones.default([]),
});
export type CreateProjectInput = z.infer<typeof createProjectSchema>;

/** A changed `targetDate` or `sanctionedCost` is a correction, unless its order accompanies it. */
export const editProjectSchema = projectFieldsSchema
  .extend({ timeExtension: orderSchema, revisedSanction: orderSchema })
  .partial();
export type EditProjectInput = z.infer<typeof editProjectSchema>;

export const stallProjectSchema = z.object({ remarks: remarksSchema });

export const projectListQuerySchema = pageQuerySchema.extend({
  /** Comma-separated, or a repeated parameter. */
  ids: z
    .union([z.array(z.string()), z.string().transform(text => text.split(','))])
    .pipe(z.array(idSchema).max(MAX_PAGE_SIZE))
    .optional(),
});
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;
