import {
  addDays,
  getCalendarDate,
  type CreateHindranceInput,
  type Hindrance,
} from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './startTestServer';
import { requireSuccess } from './TestClient';

/** An open land hindrance that started ten days ago. */
export function buildHindranceInput(
  project: { id: string },
  overrides: Partial<CreateHindranceInput> = {},
): CreateHindranceInput {
  return {
    id: randomUUID(),
    projectId: project.id,
    cause: 'land',
    startDate: addDays(getCalendarDate(Date.now()), -10),
    clearedDate: null,
    remarks: 'Two plots at chainage 3+100 are not handed over.',
    ...overrides,
  };
}

export function createTestHindrance(
  author: TestUser,
  project: { id: string },
  overrides: Partial<CreateHindranceInput> = {},
): Promise<Hindrance> {
  return requireSuccess(
    author.api.post<Hindrance>('/hindrances', buildHindranceInput(project, overrides)),
  );
}
