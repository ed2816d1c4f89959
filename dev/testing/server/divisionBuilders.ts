import type { FlaggedProject } from '@kosmark/domain';
import { createTestProject } from './projectBuilders';
import {
  startTestServer,
  type PersistenceKind,
  type TestServer,
  type TestUser,
} from './startTestServer';

interface TestDivision {
  server: TestServer;
  admin: TestUser;
  reviewer: TestUser;
  viewer: TestUser;
  /** A field officer who is assigned to `project`. */
  officer: TestUser;
  unassignedOfficer: TestUser;
  project: FlaggedProject;
}

async function createTestDivision(server: TestServer): Promise<TestDivision> {
  const [admin, reviewer, viewer, officer, unassignedOfficer] = await Promise.all([
    server.createUser('admin', { name: 'Meera Joshi' }),
    server.createUser('reviewer', { name: 'Sunita Rao' }),
    server.createUser('viewer'),
    server.createUser('field', { name: 'Anil Patil' }),
    server.createUser('field', { name: 'Vikram Shinde' }),
  ]);
  const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
  return { server, admin, reviewer, viewer, officer, unassignedOfficer, project };
}

/**
 * Runs one server for the enclosing `describe`. The returned function gives a test its own users
 * and project on it.
 */
export function setUpTestDivisions(kind: PersistenceKind): () => Promise<TestDivision> {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(kind);
  });
  afterEach(() => server.setTime(Date.now()));
  afterAll(() => server.stop());
  return () => createTestDivision(server);
}
