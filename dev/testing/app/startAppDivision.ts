import type { CreateProjectInput, Project } from '@kosmark/domain';
import { createTestProject } from '../server/projectBuilders';
import type { PersistenceKind, TestUser } from '../server/startTestServer';
import { startAppServer, type AppServer } from './startAppServer';

export interface AppDivision {
  server: AppServer;
  admin: TestUser;
  reviewer: TestUser;
  officer: TestUser;
  /** `RD/2026/014`, costing ₹1 crore and assigned to `officer`. */
  project: Project;
}

export async function startAppDivision(
  kind?: PersistenceKind,
  projectOverrides?: Partial<CreateProjectInput>,
): Promise<AppDivision> {
  const server = await startAppServer(kind);
  const admin = await server.createUser('admin', { name: 'Sanjay Deshmukh' });
  const reviewer = await server.createUser('reviewer', { name: 'Meera Kulkarni' });
  const officer = await server.createUser('field', { name: 'Anil Patil' });
  const project = await createTestProject(admin, {
    code: 'RD/2026/014',
    assignedOfficerIds: [officer.id],
    ...projectOverrides,
  });
  return { server, admin, reviewer, officer, project };
}
