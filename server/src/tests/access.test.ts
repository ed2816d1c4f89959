import { createTestProject } from '../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS, startTestServer } from '../../../dev/testing/server/startTestServer';
import { ROLES } from './accessPolicies';
import { ACCESS_TABLE } from './accessTable';

describe.each(PERSISTENCE_KINDS)('access on %s', kind => {
  const registeredRoutes = new Set();
  let server;
  let admin;
  let officer;

  beforeAll(async () => {
    server = await startTestServer(kind, instance =>
      instance.addHook('onRoute', ({ method, url }) => {
        // Fastify serves HEAD with the hooks and handler of the GET route.
        registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
      }),
    );
    admin = await server.createUser('admin');
    officer = await server.createUser('field');
  });

  afterAll(() => server.stop());

  // The caller gets its role after the assignment, which is the only way to an assigned viewer.
  async function createScenario(role, isAssigned) {
    const caller = await server.createUser('field');
    const assignedOfficerIds = isAssigned ? [officer.id, caller.id] : [officer.id];
    const project = await createTestProject(admin, { assignedOfficerIds });
    await server.context.runInTransaction(({ users }) => users.updateAccount(caller.id, { role }));
    return { server, admin, officer, project, caller: { ...caller, role } };
  }

  async function sendRouteRequest(route, { arrange, createBody }, scenario) {
    const [method, pathTemplate] = route.split(' ');
    const targetId = arrange ? await arrange(scenario) : scenario.project.id;
    const path = pathTemplate.replace(/:\w+/, targetId);
    return scenario.caller.api.sendRequest(method, path, await createBody?.(scenario));
  }

  async function getOutcome([route, policy, options = {}], scenario) {
    const { status, body } = await (options.sendRequest?.(scenario) ??
      sendRouteRequest(route, options, scenario));
    if (status >= 300) {
      return status;
    }
    if (!policy.unassigned.includes('omitted')) {
      return 'ok';
    }
    const { id, code } = scenario.project;
    const hasProject = [id, code].some(identifier => JSON.stringify(body).includes(identifier));
    return hasProject ? 'ok' : 'omitted';
  }

  test('the table covers exactly the registered routes', () => {
    const coveredRoutes = ACCESS_TABLE.map(([route]) => route.match(/^\w+ [^ ?]+/)[0]);

    expect(new Set(coveredRoutes)).toEqual(registeredRoutes);
  });

  test.each(ACCESS_TABLE.map(row => [row[0], row[1], row]))(
    '%s applies its policy to every caller',
    async (_route, expectedOutcomes, row) => {
      const getRoleOutcomes = isAssigned =>
        Promise.all(
          ROLES.map(async role => getOutcome(row, await createScenario(role, isAssigned))),
        );
      const anonymousScenario = {
        ...(await createScenario('field', false)),
        caller: { api: server.api },
      };

      expect({
        assigned: await getRoleOutcomes(true),
        unassigned: await getRoleOutcomes(false),
        anonymous: await getOutcome(row, anonymousScenario),
      }).toEqual(expectedOutcomes);
    },
  );
});
