import type { FlaggedProject, Timestamp } from '@kosmark/domain';
import { createTestProject } from './projectBuilders';
import { setUpTestServer } from './setUpTestServer';
import type { PersistenceKind, TestServer, TestUser } from './startTestServer';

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
 * and project on it, and sets the server's clock to `currentTime` or else the real time.
 */
export function setUpTestDivisions(
  kind: PersistenceKind,
): (currentTime?: Timestamp) => Promise<TestDivision> {
  const server = setUpTestServer(kind);
  return currentTime => {
    server.setTime(currentTime ?? Date.now());
    return createTestDivision(server);
  };
}
