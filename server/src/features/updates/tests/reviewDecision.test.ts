import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  closeTestProject,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

const RETURN_BODY = { returnReason: 'The photos are blurred.' };

function sendDecision(reviewer, update, decision, body = RETURN_BODY) {
  return reviewer.api.post(`/updates/${update.id}/${decision}`, decision === 'return' ? body : {});
}

describe.each(PERSISTENCE_KINDS)('review decisions on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createPendingUpdate() {
    const division = await createDivision();
    return { ...division, update: await submitTestUpdate(division.officer, division.project) };
  }

  test('return stores the reason and the reviewer', async () => {
    const { reviewer, update } = await createPendingUpdate();

    await sendDecision(reviewer, update, 'return');

    expect((await reviewer.api.get(`/updates/${update.id}`)).body).toMatchObject({
      state: 'returned',
      returnReason: 'The photos are blurred.',
      reviewerName: 'Sunita Rao',
    });
  });

  test("return leaves the project's progress unchanged", async () => {
    const { reviewer, project, update } = await createPendingUpdate();

    await sendDecision(reviewer, update, 'return');

    expect(await readTestProject(reviewer, project)).toMatchObject({
      status: 'not_started',
      physicalPct: 0,
      pendingUpdateCount: 0,
    });
  });

  test.each([
    ['no reason', {}],
    ['a blank reason', { returnReason: '   ' }],
    ['a reason of 1,001 characters', { returnReason: 'x'.repeat(1001) }],
  ])('return with %s is validation_failed', async (_condition, body) => {
    const { reviewer, update } = await createPendingUpdate();

    const response = await sendDecision(reviewer, update, 'return', body);

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'returnReason' });
  });

  test('return succeeds on a closed project', async () => {
    const { officer, admin, project, update } = await createPendingUpdate();
    await closeTestProject(officer, admin, project);

    expect((await sendDecision(admin, update, 'return')).status).toBe(200);
  });

  test('a second return with another reason is already_reviewed', async () => {
    const { reviewer, update } = await createPendingUpdate();
    await sendDecision(reviewer, update, 'return');

    const response = await sendDecision(reviewer, update, 'return', { returnReason: 'Wrong site' });

    expect(response.body.code).toBe('already_reviewed');
  });

  describe.each([
    ['approve', 'return'],
    ['return', 'approve'],
  ])('%s', (decision, oppositeDecision) => {
    test('answers its replay with 200 and the first result', async () => {
      const { reviewer, update } = await createPendingUpdate();
      const { body } = await sendDecision(reviewer, update, decision);

      expect(await sendDecision(reviewer, update, decision)).toMatchObject({ status: 200, body });
    });

    test('does not count its replay in pendingUpdateCount', async () => {
      const { reviewer, project, update } = await createPendingUpdate();

      await requireSuccess(sendDecision(reviewer, update, decision));
      await requireSuccess(sendDecision(reviewer, update, decision));

      expect((await readTestProject(reviewer, project)).pendingUpdateCount).toBe(0);
    });

    test('answers a second reviewer with already_reviewed and the first reviewerName', async () => {
      const { reviewer, admin, update } = await createPendingUpdate();
      await sendDecision(reviewer, update, decision);

      expect(await sendDecision(admin, update, decision)).toMatchObject({
        status: 409,
        body: { code: 'already_reviewed', reviewerName: 'Sunita Rao' },
      });
    });

    test('cannot be reversed by the same reviewer', async () => {
      const { reviewer, update } = await createPendingUpdate();
      await sendDecision(reviewer, update, decision);

      const response = await sendDecision(reviewer, update, oppositeDecision);

      expect(response.body.code).toBe('already_reviewed');
    });

    test("is forbidden for the update's author", async () => {
      const { reviewer, admin, project } = await createDivision();
      await editTestProject(admin, project, { assignedOfficerIds: [reviewer.id] });
      const update = await submitTestUpdate(reviewer, project);

      expect((await sendDecision(reviewer, update, decision)).status).toBe(403);
    });
  });
});
