import { userSchema, type ChangePasswordInput, type User } from '@kosmark/domain';
import type { ApiClient } from '../../../shared/infrastructure';

export function changePassword(
  api: ApiClient,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<User> {
  return api.post('/auth/password', userSchema, { currentPassword, newPassword });
}
