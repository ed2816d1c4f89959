import type { CreateUserInput, SessionResponse } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { TestClient, TestResponse } from './TestClient';

export function buildUserInput(overrides: Partial<CreateUserInput> = {}): CreateUserInput {
  const id = randomUUID();
  return {
    id,
    name: 'Sunita Jadhav',
    email: `${id}@test.example`,
    role: 'field',
    password: randomUUID(),
    ...overrides,
  };
}

export function requestSignIn(
  api: TestClient,
  { email, password }: { email: string; password: string },
): Promise<TestResponse<SessionResponse>> {
  return api.post('/auth/login', { email, password });
}

export function requestRefresh(
  api: TestClient,
  { refreshToken }: { refreshToken: string },
): Promise<TestResponse<SessionResponse>> {
  return api.post('/auth/refresh', { refreshToken });
}

/** Sends `attemptCount` wrong passwords in sequence, and resolves the response statuses. */
export async function failSignIn(
  api: TestClient,
  email: string,
  attemptCount: number,
): Promise<number[]> {
  const statuses: number[] = [];
  while (statuses.length < attemptCount) {
    statuses.push((await requestSignIn(api, { email, password: randomUUID() })).status);
  }
  return statuses;
}
