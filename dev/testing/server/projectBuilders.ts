import type { CreateProjectInput, EditProjectInput, FlaggedProject } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { TestServer, TestUser } from './startTestServer';
import { requireSuccess } from './TestClient';

type ProjectInput = Partial<CreateProjectInput>;

export function buildProjectInput(overrides: ProjectInput = {}): ProjectInput {
  const id = randomUUID();
  return {
    id,
    code: `RD/${id.slice(0, 8)}`,
    name: 'Widening of Wai–Pachwad road',
    workType: 'road',
    scheme: 'State Road Fund',
    sanctionedCost: '10000000',
    startDate: '2026-07-01',
    targetDate: '2027-04-30',
    lat: 17.9012,
    lng: 73.9481,
    assignedOfficerIds: [],
    ...overrides,
  };
}

export function createTestProject(
  admin: TestUser,
  overrides: ProjectInput = {},
): Promise<FlaggedProject> {
  return requireSuccess(admin.api.post<FlaggedProject>('/projects', buildProjectInput(overrides)));
}

export function editTestProject(
  admin: TestUser,
  project: { id: string },
  changes: EditProjectInput,
): Promise<FlaggedProject> {
  return requireSuccess(admin.api.patch<FlaggedProject>(`/projects/${project.id}`, changes));
}

export function stallTestProject(
  admin: TestUser,
  project: { id: string },
  remarks = 'The contractor has left the site.',
): Promise<FlaggedProject> {
  return requireSuccess(
    admin.api.post<FlaggedProject>(`/projects/${project.id}/stall`, { remarks }),
  );
}

/** Gives the project the empty location that otherwise only an import produces. */
export function clearProjectLocation(server: TestServer, project: { id: string }): Promise<void> {
  return server.persistence.runInTransaction(transaction =>
    transaction.projects.updateProject(project.id, { lat: null, lng: null }),
  );
}
