import type { Project } from '@kosmark/domain';
import { createSitePhoto } from '../seed/demoFiles';
import { createTestProject } from '../testing/server/projectBuilders';
import type { TestServer, TestUser } from '../testing/server/startTestServer';

export interface Division {
  admin: TestUser;
  reviewer: TestUser;
  officer: TestUser;
  /** Assigned to `officer`. */
  project: Project;
}

/** For a screenshot that writes, which the shared demo division must not do. */
export async function createDivision(server: TestServer): Promise<Division> {
  const admin = await server.createUser('admin', {
    name: 'Sanjay Deshmukh',
    email: 'sanjay.deshmukh@satara.example',
  });
  const reviewer = await server.createUser('reviewer', {
    name: 'Meera Kulkarni',
    email: 'meera.kulkarni@satara.example',
  });
  const officer = await server.createUser('field', {
    name: 'Anil Patil',
    email: 'anil.patil@satara.example',
  });
  const project = await createTestProject(admin, {
    code: 'RD/2026/014',
    name: 'Widening and strengthening of Wai–Pachwad road, km 4/200 to 11/600',
    assignedOfficerIds: [officer.id],
    milestones: [{ name: 'Bituminous layers', date: '2027-02-28', cumulativePct: 70 }],
  });
  return { admin, reviewer, officer, project };
}

interface IllustratedUpdate {
  physicalPct: number;
  photos: { source: 'camera'; content: Buffer }[];
}

/** The overrides of a test update whose photo shows a road at `physicalPct`. */
export async function buildIllustratedUpdate(physicalPct: number): Promise<IllustratedUpdate> {
  const content = await createSitePhoto({ workType: 'road', physicalPct, seed: physicalPct }, '');
  return { physicalPct, photos: [{ source: 'camera', content }] };
}
