import {
  userSchema,
  type AssignProjectsInput,
  type TransferProjectsInput,
  type User,
} from '@kosmark/domain';
import { sortBy } from 'es-toolkit/array';
import {
  createDivisionKey,
  type ApiClient,
  type ApiCollection,
  type ApiQuery,
} from '../../../shared/infrastructure';

export const USER_COLLECTION: ApiCollection<User> = {
  entity: 'user',
  url: '/users',
  recordSchema: userSchema,
};

export const USERS_QUERY: ApiQuery<User[]> = {
  queryKey: createDivisionKey('users'),
  fetchData: async api =>
    sortBy(await api.getAllPages('/users', userSchema), [user => user.name.toLowerCase()]),
};

export function setUserActive(api: ApiClient, userId: string, isActive: boolean): Promise<User> {
  return api.patch(`/users/${userId}`, userSchema, { active: isActive });
}

export function resetPassword(api: ApiClient, userId: string, password: string): Promise<User> {
  return api.post(`/users/${userId}/password`, userSchema, { password });
}

export function assignProjects(
  api: ApiClient,
  userId: string,
  input: AssignProjectsInput,
): Promise<void> {
  return api.sendCommand('POST', `/users/${userId}/assign-projects`, input);
}

export function transferProjects(
  api: ApiClient,
  fromUserId: string,
  input: TransferProjectsInput,
): Promise<void> {
  return api.sendCommand('POST', `/users/${fromUserId}/transfer-projects`, input);
}
