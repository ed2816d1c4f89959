import { z } from 'zod';
import { createTextSchema, idListSchema, idSchema, timestampSchema } from '../validation/fields';

const roleSchema = z.enum(['field', 'reviewer', 'admin', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  field: 'Field officer',
  reviewer: 'Office reviewer',
  admin: 'Administrator',
  viewer: 'Viewer',
};

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
  /** True until the user replaces a password that an administrator issued. */
  hasTemporaryPassword: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userReferenceSchema = userSchema.pick({ id: true, name: true });
export type UserReference = z.infer<typeof userReferenceSchema>;

export const emailSchema = createTextSchema(254).toLowerCase().pipe(z.email());
export const passwordSchema = z.string().min(10).max(128);

export const createUserSchema = z.object({
  id: idSchema,
  name: createTextSchema(200),
  email: emailSchema,
  role: roleSchema,
  password: passwordSchema,
});
export type CreateUserInput = z.infer<typeof createUserSchema>;

export const editUserSchema = createUserSchema
  .pick({ name: true, email: true, role: true })
  .extend({ active: z.boolean() })
  .partial();
export type EditUserInput = z.infer<typeof editUserSchema>;

export const resetPasswordSchema = createUserSchema.pick({ password: true });

export const assignProjectsSchema = z.object({ projectIds: idListSchema.min(1).max(20_000) });
export type AssignProjectsInput = z.infer<typeof assignProjectsSchema>;

export const transferProjectsSchema = assignProjectsSchema.extend({ toUserId: idSchema });
export type TransferProjectsInput = z.infer<typeof transferProjectsSchema>;
