import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { listAuditEntries, readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';

describe.each(PERSISTENCE_KINDS)('/financial-entries/:id on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createBill() {
    const division = await createDivision();
    const entry = await createTestEntry(division.reviewer, division.project, { amount: '3000000' });
    return { ...division, entry, entryPath: `/financial-entries/${entry.id}` };
  }

  test.each([
    [{ amount: '4500000.50' }, { spentAmount: '4500000.50', financialPct: 45 }],
    [{ type: 'deduction' }, { spentAmount: '-3000000.00', financialPct: -30 }],
    [{ refNo: 'RA-2' }, { spentAmount: '3000000.00', financialPct: 30 }],
  ])('PATCH %j gives the project %j', async (changes, expectedTotals) => {
    const { reviewer, project, entryPath } = await createBill();

    await requireSuccess(reviewer.api.patch(entryPath, changes));

    expect(await readTestProject(reviewer, project)).toMatchObject(expectedTotals);
  });

  test("PATCH keeps another user's change to a different field", async () => {
    const { reviewer, admin, entryPath } = await createBill();
    await admin.api.patch(entryPath, { refNo: 'RA-7' });

    const response = await reviewer.api.patch(entryPath, { amount: '10' });

    expect(response.body).toMatchObject({ refNo: 'RA-7', amount: '10.00' });
  });

  test('PATCH audits only the changed field', async () => {
    const { admin, entry, entryPath } = await createBill();

    await admin.api.patch(entryPath, { amount: '10', refNo: entry.refNo });

    const [{ previousValues, newValues }] = await listAuditEntries(admin, entry);
    expect([previousValues, newValues]).toEqual([{ amount: '3000000.00' }, { amount: '10.00' }]);
  });

  test('PATCH without a difference writes no audit row', async () => {
    const { admin, entry, entryPath } = await createBill();

    await requireSuccess(admin.api.patch(entryPath, { amount: '3000000' }));

    expect(await listAuditEntries(admin, entry)).toMatchObject([{ action: 'create' }]);
  });

  test('PATCH rejects a future date', async () => {
    const { reviewer, entryPath } = await createBill();

    const response = await reviewer.api.patch(entryPath, { date: '2099-01-01' });

    expect(response.body).toMatchObject({ field: 'date', rule: 'date_in_future' });
  });

  test('PATCH answers 404 for a deleted entry', async () => {
    const { reviewer, entryPath } = await createBill();
    await reviewer.api.delete(entryPath);

    expect((await reviewer.api.patch(entryPath, { amount: '10' })).status).toBe(404);
  });

  test('DELETE subtracts the entry once when it is repeated', async () => {
    const { reviewer, project, entryPath } = await createBill();
    await createTestEntry(reviewer, project, { amount: '250.25' });

    await requireSuccess(reviewer.api.delete(entryPath));
    await requireSuccess(reviewer.api.delete(entryPath));

    expect((await readTestProject(reviewer, project)).spentAmount).toBe('250.25');
  });

  test('DELETE audits the deleted values', async () => {
    const { admin, entry, entryPath } = await createBill();

    await admin.api.delete(entryPath);

    expect((await listAuditEntries(admin, entry))[0]).toMatchObject({
      action: 'delete',
      previousValues: { amount: '3000000.00', type: 'running_bill', refNo: 'RA-1' },
      newValues: null,
    });
  });

  test.each(['PATCH', 'DELETE'])('%s by an assigned field officer is forbidden', async method => {
    const { officer, entryPath } = await createBill();

    expect((await officer.api.sendRequest(method, entryPath, { amount: '1' })).status).toBe(403);
  });
});
