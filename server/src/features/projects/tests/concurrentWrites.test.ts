import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  buildUploadForm,
  createTestJpeg,
  createTestPdf,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  buildEntryInput,
  createTestEntry,
} from '../../../../../dev/testing/server/financeBuilders';
import { buildHindranceInput } from '../../../../../dev/testing/server/hindranceBuilders';
import {
  buildProjectInput,
  createTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { TestClient } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';
import {
  approveTestUpdate,
  createApprovedUpdate,
  prepareUpdateInput,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

// One round can miss a race, so the tests of two requests repeat.
const ROUND_NUMBERS = range(1, 6);

function countStatuses(responses) {
  return countBy(responses, response => response.status);
}

describe('concurrent writes to two instances on one database', () => {
  const createDivision = setUpTestDivisions('postgres');
  let instanceUrls;

  beforeAll(async () => {
    const { server } = await createDivision();
    instanceUrls = [server.url, await server.startInstance()];
  });

  function getClient(user, requestIndex) {
    return new TestClient(instanceUrls[requestIndex % 2], user.api.accessToken);
  }

  function postInParallel(user, path, bodies) {
    return Promise.all(bodies.map((body, index) => getClient(user, index).post(path, body)));
  }

  test.each(ROUND_NUMBERS)(
    'only the first of two reviewers decides an update (round %i)',
    async () => {
      const { admin, reviewer, officer, project } = await createDivision();
      const update = await submitTestUpdate(officer, project, { physicalPct: 40 });

      const [approveResponse, returnResponse] = await Promise.all([
        getClient(reviewer, 0).post(`/updates/${update.id}/approve`, {}),
        getClient(admin, 1).post(`/updates/${update.id}/return`, {
          returnReason: 'Blurred photos',
        }),
      ]);

      const { physicalPct, pendingUpdateCount } = await readTestProject(admin, project);
      expect([
        { statusCodes: [200, 409], physicalPct: 40, pendingUpdateCount: 0 },
        { statusCodes: [409, 200], physicalPct: 0, pendingUpdateCount: 0 },
      ]).toContainEqual({
        statusCodes: [approveResponse.status, returnResponse.status],
        physicalPct,
        pendingUpdateCount,
      });
    },
  );

  test.each(ROUND_NUMBERS)('a lower approval never follows a higher one (round %i)', async () => {
    const { admin, reviewer, officer, project } = await createDivision();
    const higherUpdate = await submitTestUpdate(officer, project, { physicalPct: 60 });
    const lowerUpdate = await submitTestUpdate(officer, project, { physicalPct: 40 });

    await Promise.all([
      getClient(reviewer, 0).post(`/updates/${higherUpdate.id}/approve`),
      getClient(admin, 1).post(`/updates/${lowerUpdate.id}/approve`),
    ]);

    expect((await readTestProject(admin, project)).physicalPct).toBe(60);
  });

  test.each(ROUND_NUMBERS)('an override and a close never both succeed (round %i)', async () => {
    const { admin, reviewer, officer, project } = await createDivision();
    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 100 });
    const update = await submitTestUpdate(officer, project, { physicalPct: 90 });

    const [approveResponse, closeResponse] = await Promise.all([
      getClient(reviewer, 0).post(`/updates/${update.id}/approve`, { overrideLowerPct: true }),
      getClient(admin, 1).post(`/projects/${project.id}/close`, {}),
    ]);

    const { status, physicalPct } = await readTestProject(admin, project);
    expect([
      { statusCodes: [200, 409], status: 'in_progress', physicalPct: 90 },
      { statusCodes: [409, 200], status: 'closed', physicalPct: 100 },
    ]).toContainEqual({
      statusCodes: [approveResponse.status, closeResponse.status],
      status,
      physicalPct,
    });
  });

  test('reviewedAt gives the order of 10 parallel approvals', async () => {
    const { reviewer, officer, project } = await createDivision();
    const updates = await Promise.all(
      range(1, 11).map(physicalPct => submitTestUpdate(officer, project, { physicalPct })),
    );

    const approvals = await Promise.all(
      updates.map((update, index) =>
        approveTestUpdate({ api: getClient(reviewer, index) }, update, { overrideLowerPct: true }),
      ),
    );

    approvals.sort((first, second) => first.reviewedAt.localeCompare(second.reviewedAt));
    expect(approvals.map(update => update.previousPhysicalPct)).toEqual([
      0,
      ...approvals.slice(0, -1).map(update => update.physicalPct),
    ]);
  });

  test('50 parallel financial entries give the exact total', async () => {
    const { reviewer, project } = await createDivision();
    const inputs = range(50).map(() => buildEntryInput(project, { amount: '100000.01' }));

    await postInParallel(reviewer, '/financial-entries', inputs);

    expect(await readTestProject(reviewer, project)).toMatchObject({
      spentAmount: '5000000.50',
      financialPct: 50,
      version: 51,
    });
  });

  test.each([
    ['PATCH', { amount: '7.07' }, '70.70'],
    ['DELETE', undefined, '0.00'],
  ])('%s of 10 entries on both instances applies each once', async (method, body, spentAmount) => {
    const { reviewer, project } = await createDivision();
    const entries = await Promise.all(range(10).map(() => createTestEntry(reviewer, project)));
    const clients = [getClient(reviewer, 0), getClient(reviewer, 1)];

    await Promise.all(
      entries.flatMap(({ id }) =>
        clients.map(client => client.sendRequest(method, `/financial-entries/${id}`, body)),
      ),
    );

    expect((await readTestProject(reviewer, project)).spentAmount).toBe(spentAmount);
  });

  test.each([
    ['/projects', () => buildProjectInput()],
    ['/updates', (author, project) => prepareUpdateInput(author, project)],
    ['/financial-entries', (_author, project) => buildEntryInput(project)],
    ['/hindrances', (_author, project) => buildHindranceInput(project)],
    [
      '/attachments',
      (_author, { id: projectId }) =>
        buildUploadForm({ id: randomUUID(), projectId, kind: 'document' }, createTestPdf()),
    ],
  ])('10 parallel replays of POST %s create one record', async (path, buildBody) => {
    const { admin } = await createDivision();
    const project = await createTestProject(admin, { assignedOfficerIds: [admin.id] });
    const body = await buildBody(admin, project);

    const responses = await postInParallel(admin, path, Array(10).fill(body));

    expect(countStatuses(responses)).toEqual({ 200: 9, 201: 1 });
  });

  test('one of 4 parallel replacements of a returned update succeeds', async () => {
    const { reviewer, officer, project } = await createDivision();
    const { id } = await returnTestUpdate(reviewer, await submitTestUpdate(officer, project));
    const inputs = await Promise.all(
      range(4).map(() => prepareUpdateInput(officer, project, { replacesUpdateId: id })),
    );

    const responses = await postInParallel(officer, '/updates', inputs);

    expect(countStatuses(responses)).toEqual({ 201: 1, 400: 3 });
  });

  test('one photo sent to 4 projects in parallel is flagged on 3 updates', async () => {
    const { admin, officer } = await createDivision();
    const photos = [{ content: await createTestJpeg() }];
    const inputs = await Promise.all(
      range(4).map(async () => {
        const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
        return prepareUpdateInput(officer, project, { photos });
      }),
    );

    const responses = await postInParallel(officer, '/updates', inputs);

    const flags = responses.flatMap(response => response.body.evidenceFlags);
    expect(flags).toEqual(['duplicate_photo', 'duplicate_photo', 'duplicate_photo']);
  });

  test("a write's event reaches the clients of both instances", async () => {
    const { reviewer, officer, project } = await createDivision();
    const sockets = await Promise.all(
      [0, 1].map(index => openAuthenticatedSocket(getClient(officer, index))),
    );

    const { id } = await createTestEntry(reviewer, project);

    const messages = await Promise.all(
      sockets.map(socket => socket.waitForMessage({ entity: 'financial_entry' })),
    );
    expect(messages).toMatchObject([{ id }, { id }]);
  });
});
