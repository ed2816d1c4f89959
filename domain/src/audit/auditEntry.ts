import { z } from 'zod';
import { entitySchema } from '../api/events';
import { pageQuerySchema } from '../api/pagination';
import { idSchema, timestampSchema } from '../validation/fields';

const auditActionSchema = z.enum([
  'create',
  'edit',
  'delete',
  'import',
  'approve',
  'return',
  'stall',
  'resume',
  'close',
  'reopen',
  'sign_in',
  'lock',
  'change_password',
  'reset_password',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditedEntitySchema = entitySchema.exclude(['notification']);
export type AuditedEntity = z.infer<typeof auditedEntitySchema>;

const auditValuesSchema = z.record(z.string(), z.unknown());
export type AuditValues = z.infer<typeof auditValuesSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  action: auditActionSchema,
  entity: auditedEntitySchema,
  entityId: z.string(),
  /** The record's display name at that time: a code, a name, a reference number or `40%`. */
  entityLabel: z.string(),
  projectId: z.string().nullable(),
  /** The changed fields before the write; null for a create. */
  previousValues: auditValuesSchema.nullable(),
  /** The changed fields after the write; null for a delete. */
  newValues: auditValuesSchema.nullable(),
  device: z.string().nullable(),
  at: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditLogQuerySchema = pageQuerySchema.extend({
  entity: auditedEntitySchema.optional(),
  entityId: idSchema.optional(),
  userId: idSchema.optional(),
  projectId: idSchema.optional(),
});
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;
