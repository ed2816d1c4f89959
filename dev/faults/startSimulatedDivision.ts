import { DAY_MS, type Project } from '@kosmark/domain';
import { invariant } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { removeAbandonedUploads } from '../../server/src/features/attachments';
import { createTestProject, editTestProject } from '../testing/server/projectBuilders';
import { startTestServer, type TestServer, type TestUser } from '../testing/server/startTestServer';

export interface SimulatedDivision {
  server: TestServer;
  router: FastifyInstance;
  /** Both use the same phone. */
  officers: [TestUser, TestUser];
  createProject(): Promise<Project>;
  setAssignment(project: Project, isAssigned: boolean): Promise<void>;
  /** Lets 31 days pass on the server, which also removes the uploads that have no update. */
  expireSessions(): Promise<void>;
}

/** The real server on its in-memory stores, with two field officers. */
export async function startSimulatedDivision(): Promise<SimulatedDivision> {
  const routers: FastifyInstance[] = [];
  const server = await startTestServer('memory', instance => routers.push(instance));
  const [router] = routers;
  invariant(router, 'startTestServer did not call configureServer');
  const admin = await server.createUser('admin');
  const officers = await Promise.all([server.createUser('field'), server.createUser('field')]);
  const officerIds = officers.map(({ id }) => id);

  return {
    server,
    router,
    officers,
    createProject: async () =>
      createTestProject(await server.signIn(admin), { assignedOfficerIds: officerIds }),
    async setAssignment(project, isAssigned) {
      const assignedOfficerIds = isAssigned ? officerIds : [];
      await editTestProject(await server.signIn(admin), project, { assignedOfficerIds });
    },
    async expireSessions() {
      server.advanceTime(31 * DAY_MS);
      await removeAbandonedUploads(server.context);
    },
  };
}
