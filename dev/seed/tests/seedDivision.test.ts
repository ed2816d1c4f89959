import type { FlaggedProject, Page, ProgressUpdate } from '@kosmark/domain';
import { countBy, uniq } from 'es-toolkit';
import { createDiskMediaStorage } from '../../../server/src/shared/media/createDiskMediaStorage';
import { startTestServer, type TestServer } from '../../testing/server/startTestServer';
import { requireSuccess } from '../../testing/server/TestClient';
import { DEMO_CODES } from '../demoCodes';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demoUsers';
import { seedDivision } from '../seedDivision';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer('memory');
  const { persistence, mediaDirectory } = server;
  await seedDivision(
    { persistence, mediaStorage: createDiskMediaStorage(mediaDirectory), tokenSecret: 'secret' },
    { shouldCreateWorks: true },
  );
});
afterAll(() => server.stop());

async function listRecords<Item>(role: 'admin' | 'field', path: string) {
  const user = await server.signIn({ ...DEMO_LOGINS[role], password: DEMO_PASSWORD });
  return (await requireSuccess(user.api.get<Page<Item>>(path))).items;
}

const listProjects = (role: 'admin' | 'field') =>
  listRecords<FlaggedProject>(role, '/projects?limit=500');

describe('seedDivision', () => {
  test.each(Object.values(DEMO_LOGINS))('creates the $role login', async ({ email, role }) => {
    const user = await server.signIn({ email, password: DEMO_PASSWORD });

    expect(user).toMatchObject({ role, hasTemporaryPassword: false });
  });

  test('creates 60 works that cover every status', async () => {
    expect(countBy(await listProjects('admin'), project => project.status)).toEqual({
      not_started: 8,
      in_progress: 33,
      stalled: 4,
      completed: 8,
      closed: 7,
    });
  });

  test('raises every attention flag on some work', async () => {
    const flags = (await listProjects('admin')).flatMap(project => project.attentionFlags);

    expect(uniq(flags).sort()).toEqual([
      'behind_schedule',
      'no_recent_update',
      'over_budget',
      'overdue',
      'spending_ahead',
    ]);
  });

  test('assigns every work of DEMO_CODES to the field login', async () => {
    const codes = (await listProjects('field')).map(project => project.code);

    expect(codes).toEqual(expect.arrayContaining(Object.values(DEMO_CODES)));
  });

  test('lists the featured work first', async () => {
    const [project] = await listProjects('admin');

    expect(project?.code).toBe(DEMO_CODES.featured);
  });

  test('gives the featured work 40% physical and 30% financial progress', async () => {
    const projects = await listProjects('admin');

    expect(projects.find(({ code }) => code === DEMO_CODES.featured)).toMatchObject({
      physicalPct: 40,
      financialPct: 30,
    });
  });

  test('gives the longest name 499 characters', async () => {
    const lengths = (await listProjects('admin')).map(project => project.name.length);

    expect(Math.max(...lengths)).toBe(499);
  });

  test('raises four different evidence flags, each on one update', async () => {
    const updates = await listRecords<ProgressUpdate>('admin', '/updates?limit=500');

    expect(updates.flatMap(update => update.evidenceFlags).sort()).toEqual([
      'duplicate_photo',
      'location_unavailable',
      'mock_location',
      'off_site',
    ]);
  });
});
