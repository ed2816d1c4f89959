import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('GET /projects/:id/progress-history on %s', kind => {
  const createDivision = setUpTestDivisions(kind);
  const CURRENT_TIME = '2026-09-30T06:00:00Z';

  function readHistory(reader, project) {
    return requireSuccess(reader.api.get(`/projects/${project.id}/progress-history`));
  }

  test('dates each approved percentage by its capture in Asia/Kolkata', async () => {
    const { officer, admin, project } = await createDivision(CURRENT_TIME);
    const approveCapture = (physicalPct, capturedAt) =>
      createApprovedUpdate(officer, admin, project, { physicalPct, capturedAt });
    await approveCapture(10, '2026-08-10T06:00:00Z');
    await approveCapture(25, '2026-08-31T19:00:00Z');

    expect((await readHistory(officer, project)).physical).toEqual([
      { date: '2026-08-10', pct: 10 },
      { date: '2026-09-01', pct: 25 },
    ]);
  });

  test('applies the later approval of an earlier capture to both dates', async () => {
    const { officer, admin, project } = await createDivision(CURRENT_TIME);
    const approveCapture = (physicalPct, capturedAt) =>
      createApprovedUpdate(officer, admin, project, { physicalPct, capturedAt });
    await approveCapture(30, '2026-09-20T06:00:00Z');
    await approveCapture(35, '2026-09-10T06:00:00Z');

    expect((await readHistory(officer, project)).physical).toEqual([
      { date: '2026-09-10', pct: 35 },
      { date: '2026-09-20', pct: 35 },
    ]);
  });

  test('omits pending and returned updates', async () => {
    const { officer, admin, project } = await createDivision();
    await submitTestUpdate(officer, project);
    await returnTestUpdate(admin, await submitTestUpdate(officer, project));

    expect((await readHistory(officer, project)).physical).toEqual([]);
  });

  test('accumulates financial entries by their own dates', async () => {
    const { admin, project } = await createDivision();
    const deduction = { date: '2025-05-01', amount: '500000', type: 'deduction' };
    await createTestEntry(admin, project, deduction);
    await createTestEntry(admin, project, { date: '2025-04-01', amount: '3000000' });

    expect((await readHistory(admin, project)).financial).toEqual([
      { date: '2025-04-01', pct: 30 },
      { date: '2025-05-01', pct: 25 },
    ]);
  });

  test('omits a deleted financial entry', async () => {
    const { admin, project } = await createDivision();
    const entry = await createTestEntry(admin, project);
    await admin.api.delete(`/financial-entries/${entry.id}`);

    expect((await readHistory(admin, project)).financial).toEqual([]);
  });

  test('answers an unassigned officer with 404', async () => {
    const { unassignedOfficer, project } = await createDivision();

    const response = await unassignedOfficer.api.get(`/projects/${project.id}/progress-history`);

    expect(response.status).toBe(404);
  });
});
