import { z } from 'zod';
import { emailSchema, passwordSchema, userSchema } from './user';

// A wrong password of any length counts as a failed attempt, so `passwordSchema` does not apply.
const attemptedPasswordSchema = z.string().min(1).max(1024);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: attemptedPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(1024) });

export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const changePasswordSchema = z.object({
  currentPassword: attemptedPasswordSchema,
  newPassword: passwordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
