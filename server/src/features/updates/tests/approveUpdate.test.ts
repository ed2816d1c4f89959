import { MINUTE_MS } from '@kosmark/domain';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { stallTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listAuditEntries, readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import {
  approveTestUpdate,
  createApprovedUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('POST /updates/:id/approve on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('records the reviewer and the percentage before the approval', async () => {
    const { officer, reviewer, project } = await createDivision();
    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 25 });
    const update = await submitTestUpdate(officer, project, { physicalPct: 40 });

    expect(await reviewer.api.post(`/updates/${update.id}/approve`)).toMatchObject({
      status: 200,
      body: { state: 'approved', reviewerName: 'Sunita Rao', previousPhysicalPct: 25 },
    });
  });

  test('answers with the same record as a later read', async () => {
    const { officer, reviewer, project } = await createDivision();

    const update = await createApprovedUpdate(officer, reviewer, project);

    expect((await reviewer.api.get(`/updates/${update.id}`)).body).toEqual(update);
  });

  test.each([
    [0, 'not_started'],
    [40, 'in_progress'],
    [100, 'completed'],
  ])('a first approval at %i%% makes the project %s', async (physicalPct, status) => {
    const { officer, reviewer, project } = await createDivision();

    await createApprovedUpdate(officer, reviewer, project, { physicalPct });

    expect(await readTestProject(officer, project)).toMatchObject({
      status,
      physicalPct,
      pendingUpdateCount: 0,
    });
  });

  test('gives a later approval a later reviewedAt when the clock moves back', async () => {
    const { server, officer, reviewer, project } = await createDivision();
    server.advanceTime(5 * MINUTE_MS);
    const first = await createApprovedUpdate(officer, reviewer, project);
    server.advanceTime(-5 * MINUTE_MS);

    const second = await createApprovedUpdate(officer, reviewer, project);

    expect(Date.parse(second.reviewedAt) - Date.parse(first.reviewedAt)).toBe(1);
  });

  describe('when a higher percentage was approved after the submission', () => {
    async function createLowerUpdate() {
      const division = await createDivision();
      const { officer, reviewer, project } = division;
      const update = await submitTestUpdate(officer, project, { physicalPct: 90 });
      await createApprovedUpdate(officer, reviewer, project, { physicalPct: 100 });
      return { ...division, update };
    }

    test('answers lower_than_approved with the approved percentage', async () => {
      const { reviewer, update } = await createLowerUpdate();

      expect(await reviewer.api.post(`/updates/${update.id}/approve`)).toMatchObject({
        status: 409,
        body: { code: 'lower_than_approved', approvedPct: 100 },
      });
    });

    test('an override moves a completed project back to in_progress', async () => {
      const { reviewer, project, update } = await createLowerUpdate();

      await approveTestUpdate(reviewer, update, { overrideLowerPct: true });

      expect(await readTestProject(reviewer, project)).toMatchObject({
        status: 'in_progress',
        physicalPct: 90,
      });
    });

    test('an override is audited with the overwritten percentage', async () => {
      const { admin, update } = await createLowerUpdate();

      await approveTestUpdate(admin, update, { overrideLowerPct: true });

      expect((await listAuditEntries(admin, update))[0]).toMatchObject({
        action: 'approve',
        previousValues: { physicalPct: 100, status: 'completed' },
        newValues: { physicalPct: 90, status: 'in_progress', overrideLowerPct: true },
      });
    });
  });

  describe('on a project that stalled at 40%', () => {
    test.each([
      ['after', 50, { status: 'in_progress', stallRemarks: null }],
      ['after', 40, { status: 'stalled', stallRemarks: 'No funds' }],
      ['before', 50, { status: 'stalled', physicalPct: 50 }],
      ['before', 100, { status: 'completed', stalledAt: null }],
    ])('a capture %s the stall at %i%% gives %j', async (timing, physicalPct, expectedFields) => {
      const { officer, admin, project } = await createDivision();
      await createApprovedUpdate(officer, admin, project, { physicalPct: 40 });
      const { stalledAt } = await stallTestProject(admin, project, 'No funds');
      const offsetMs = timing === 'after' ? MINUTE_MS : -MINUTE_MS;
      const capturedAt = new Date(Date.parse(stalledAt) + offsetMs).toISOString();

      await createApprovedUpdate(officer, admin, project, { physicalPct, capturedAt });

      expect(await readTestProject(admin, project)).toMatchObject(expectedFields);
    });
  });
});
