import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { createTestHindrance } from '../../../../../dev/testing/server/hindranceBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  approveTestUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';
import { downloadProjectRow } from './reportDownloads';

describe.each(PERSISTENCE_KINDS)('the figures of GET /reports/monthly on %s', kind => {
  const createDivision = setUpTestDivisions(kind);
  let server, admin, officer, project;

  beforeEach(async () => {
    ({ server, admin, officer } = await createDivision());
    await setServerDate('2026-05-10');
    project = await createTestProject(admin, {
      contractor: 'Sahyadri Constructions',
      startDate: '2026-01-05',
      targetDate: '2026-12-31',
      assignedOfficerIds: [officer.id],
    });
  });

  async function setServerDate(date) {
    server.setTime(`${date}T06:00:00Z`);
    admin = await server.signIn(admin);
    officer = await server.signIn(officer);
  }

  function submitUpdate(physicalPct, capturedAt) {
    return submitTestUpdate(officer, project, { physicalPct, capturedAt });
  }

  /** Every record is entered or approved on 10 May, after both reported months. */
  async function recordMarchAndApril() {
    await createTestEntry(admin, project, {
      date: '2026-02-10',
      amount: '1000000',
      type: 'advance',
    });
    await createTestEntry(admin, project, { date: '2026-03-31', amount: '1500000' });
    await createTestEntry(admin, project, { date: '2026-04-01', amount: '2000000.50' });
    await createTestEntry(admin, project, {
      date: '2026-04-30',
      amount: '250000',
      type: 'deduction',
    });
    await createTestEntry(admin, project, { date: '2026-05-01', amount: '900000' });
    await approveTestUpdate(admin, await submitUpdate(20, '2026-02-20T11:00:00+05:30'));
    await approveTestUpdate(admin, await submitUpdate(35, '2026-03-31T23:59:00+05:30'));
    await approveTestUpdate(admin, await submitUpdate(48, '2026-04-01T00:00:00+05:30'));
    await approveTestUpdate(admin, await submitUpdate(60, '2026-05-01T00:00:00+05:30'));
    const order = { orderDate: '2026-04-15', reason: 'Two more culverts.' };
    await requireSuccess(
      admin.api.patch(`/projects/${project.id}`, {
        sanctionedCost: '12500000',
        revisedSanction: { ...order, orderNo: 'RS/41' },
        targetDate: '2027-03-31',
        timeExtension: { ...order, orderNo: 'EOT/7' },
      }),
    );
  }

  test('March counts its late approval and none of the April orders', async () => {
    await recordMarchAndApril();

    expect(await downloadProjectRow(officer, '2026-03', project)).toEqual({
      'Sr. no.': 1,
      Code: project.code,
      'Name of work': 'Widening of Wai–Pachwad road',
      Contractor: 'Sahyadri Constructions',
      Officers: 'Anil Patil',
      'Original cost (₹ lakh)': 100,
      'Revised cost (₹ lakh)': 100,
      Start: new Date('2026-01-05'),
      'Original target': new Date('2026-12-31'),
      'Extended target': null,
      'Physical % last month': 20,
      'Physical % this month': 35,
      'Spent up to last March (₹ lakh)': 0,
      'Spent this year (₹ lakh)': 25,
      'Spent this month (₹ lakh)': 15,
      'Spent in all (₹ lakh)': 25,
      'Financial %': 25,
      Status: 'In progress',
      Remarks: null,
    });
  });

  test('April starts a financial year under the revised sanction', async () => {
    await recordMarchAndApril();

    expect(await downloadProjectRow(officer, '2026-04', project)).toMatchObject({
      'Original cost (₹ lakh)': 100,
      'Revised cost (₹ lakh)': 125,
      'Original target': new Date('2026-12-31'),
      'Extended target': new Date('2027-03-31'),
      'Physical % last month': 35,
      'Physical % this month': 48,
      'Spent up to last March (₹ lakh)': 25,
      'Spent this year (₹ lakh)': 17.500005,
      'Spent this month (₹ lakh)': 17.500005,
      'Spent in all (₹ lakh)': 42.500005,
      'Financial %': 34,
      Remarks:
        'Time extension: order EOT/7 dated 15 Apr 2026\nRevised sanction: order RS/41 dated 15 Apr 2026',
    });
  });

  test("May separates its own spending from the year's", async () => {
    await recordMarchAndApril();

    expect(await downloadProjectRow(admin, '2026-05', project)).toMatchObject({
      'Spent up to last March (₹ lakh)': 25,
      'Spent this year (₹ lakh)': 26.500005,
      'Spent this month (₹ lakh)': 9,
    });
  });

  test('physical % follows the later approval rather than the later capture', async () => {
    const earlierUpdate = await submitUpdate(30, '2026-04-10T06:00:00Z');
    await approveTestUpdate(admin, await submitUpdate(50, '2026-04-20T06:00:00Z'));
    await approveTestUpdate(admin, earlierUpdate, { overrideLowerPct: true });

    const row = await downloadProjectRow(admin, '2026-04', project);

    expect(row['Physical % this month']).toBe(30);
  });

  test('physical % ignores submitted and returned updates', async () => {
    await submitUpdate(30, '2026-04-10T06:00:00Z');
    await returnTestUpdate(admin, await submitUpdate(50, '2026-04-20T06:00:00Z'));

    const row = await downloadProjectRow(admin, '2026-04', project);

    expect(row['Physical % this month']).toBe(0);
  });

  test('spending ignores a deleted entry', async () => {
    const entry = await createTestEntry(admin, project, { date: '2026-04-10' });
    await requireSuccess(admin.api.delete(`/financial-entries/${entry.id}`));

    const row = await downloadProjectRow(admin, '2026-04', project);

    expect(row['Spent in all (₹ lakh)']).toBe(0);
  });

  test("an imported balance counts in the year's spending and not in the month's", async () => {
    const entry = await createTestEntry(admin, project, { date: '2026-04-20', amount: '100000' });
    await server.persistence.runInTransaction(({ financialEntries }) =>
      financialEntries.insertEntry({
        ...entry,
        id: randomUUID(),
        amount: '700000.00',
        isImported: true,
        deletedAt: null,
      }),
    );

    expect(await downloadProjectRow(admin, '2026-04', project)).toMatchObject({
      'Spent this year (₹ lakh)': 8,
      'Spent this month (₹ lakh)': 1,
    });
  });

  test("imported progress counts as last month's", async () => {
    const update = await approveTestUpdate(admin, await submitUpdate(65, '2026-04-20T06:00:00Z'));
    const importTime = '2026-04-05T06:00:00.000Z';
    await server.persistence.runInTransaction(({ updates }) =>
      updates.insertUpdate({
        ...update,
        id: randomUUID(),
        physicalPct: 60,
        effectiveAt: importTime,
        reviewedAt: importTime,
        isImported: true,
      }),
    );

    expect(await downloadProjectRow(admin, '2026-04', project)).toMatchObject({
      'Physical % last month': 60,
      'Physical % this month': 65,
    });
  });

  test('the status of a resumed project is stalled in the month of its stall', async () => {
    await requireSuccess(admin.api.post(`/projects/${project.id}/stall`, { remarks: 'No funds.' }));
    await setServerDate('2026-06-10');
    await requireSuccess(admin.api.post(`/projects/${project.id}/resume`));

    expect(await downloadProjectRow(officer, '2026-05', project)).toMatchObject({
      Status: 'Stalled',
      Remarks: 'Reason: No funds.',
    });
  });

  test('the remarks list a hindrance that was cleared after the month', async () => {
    await createTestHindrance(officer, project, {
      startDate: '2026-04-03',
      clearedDate: '2026-05-02',
      remarks: 'Two plots.',
    });

    const row = await downloadProjectRow(officer, '2026-04', project);

    expect(row.Remarks).toBe('Hindrance (Land) since 3 Apr 2026: Two plots.');
  });
});
