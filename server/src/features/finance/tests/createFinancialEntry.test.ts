import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  buildEntryInput,
  createTestEntry,
} from '../../../../../dev/testing/server/financeBuilders';
import { readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('POST /financial-entries on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function readProjectAfterEntries(entries) {
    const { reviewer, project } = await createDivision();
    for (const [type, amount] of entries) {
      await createTestEntry(reviewer, project, { type, amount });
    }
    return readTestProject(reviewer, project);
  }

  test('answers 201 with a two-decimal amount and the name of its author', async () => {
    const { reviewer, project } = await createDivision();
    const input = buildEntryInput(project, { amount: '3000000', date: '2025-03-31' });

    expect(await reviewer.api.post('/financial-entries', input)).toMatchObject({
      status: 201,
      body: { amount: '3000000.00', date: '2025-03-31', enteredByName: 'Sunita Rao' },
    });
  });

  test('a running bill of 30 lakh on 1 crore gives a financialPct of 30', async () => {
    const project = await readProjectAfterEntries([['running_bill', '3000000']]);

    expect(project).toMatchObject({ spentAmount: '3000000.00', financialPct: 30 });
  });

  test('spentAmount adds bills and advances and subtracts deductions', async () => {
    const project = await readProjectAfterEntries([
      ['running_bill', '1000.10'],
      ['final_bill', '200.20'],
      ['advance', '30'],
      ['deduction', '0.01'],
    ]);

    expect(project.spentAmount).toBe('1230.29');
  });

  test('spentAmount stays exact for the largest amounts', async () => {
    const project = await readProjectAfterEntries(Array(3).fill(['advance', '999999999999.99']));

    expect(project.spentAmount).toBe('2999999999999.97');
  });

  test('a deduction can make spentAmount negative', async () => {
    expect((await readProjectAfterEntries([['deduction', '500']])).spentAmount).toBe('-500.00');
  });

  test('financialPct rounds half up', async () => {
    expect((await readProjectAfterEntries([['advance', '100500']])).financialPct).toBe(1.01);
  });

  test('financialPct is not capped at 100', async () => {
    expect((await readProjectAfterEntries([['advance', '12000000']])).financialPct).toBe(120);
  });

  test('one paisa above the sanctioned cost gives over_budget', async () => {
    const project = await readProjectAfterEntries([['final_bill', '10000000.01']]);

    expect(project.attentionFlags).toContain('over_budget');
  });

  test.each([
    ['a zero amount', { amount: '0' }, 'amount'],
    ['a negative amount', { amount: '-5' }, 'amount'],
    ['three decimals', { amount: '1.005' }, 'amount'],
    ['a JSON number as the amount', { amount: 100 }, 'amount'],
    ['an amount of 1,00,000 crore', { amount: '1000000000000' }, 'amount'],
    ['a future date', { date: '2099-01-01' }, 'date'],
    ['a date that does not exist', { date: '2025-02-30' }, 'date'],
    ['a blank refNo', { refNo: ' ' }, 'refNo'],
  ])('rejects %s as validation_failed', async (_condition, overrides, field) => {
    const { reviewer, project } = await createDivision();
    const input = buildEntryInput(project, overrides);

    const response = await reviewer.api.post('/financial-entries', input);

    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  test('accepts a date that has begun in Asia/Kolkata but not in UTC', async () => {
    const { reviewer, project } = await createDivision('2026-03-31T18:31:00Z');
    const input = buildEntryInput(project, { date: '2026-04-01' });

    expect((await reviewer.api.post('/financial-entries', input)).status).toBe(201);
  });

  test('rejects an assigned field officer as forbidden', async () => {
    const { officer, project } = await createDivision();

    const response = await officer.api.post('/financial-entries', buildEntryInput(project));

    expect(response.status).toBe(403);
  });

  test('answers a replay after an edit with 200 and the edited entry', async () => {
    const { reviewer, project } = await createDivision();
    const input = buildEntryInput(project);
    await createTestEntry(reviewer, project, input);
    await reviewer.api.patch(`/financial-entries/${input.id}`, { amount: '5' });

    const response = await reviewer.api.post('/financial-entries', input);

    expect(response).toMatchObject({ status: 200, body: { amount: '5.00' } });
  });

  test('a replay does not restore a deleted entry', async () => {
    const { reviewer, project } = await createDivision();
    const input = buildEntryInput(project);
    await createTestEntry(reviewer, project, input);
    await reviewer.api.delete(`/financial-entries/${input.id}`);

    await createTestEntry(reviewer, project, input);

    expect((await readTestProject(reviewer, project)).spentAmount).toBe('0.00');
  });

  test('rejects a used id with another amount as id_conflict', async () => {
    const { reviewer, project } = await createDivision();
    const { id } = await createTestEntry(reviewer, project, { amount: '100' });
    const input = buildEntryInput(project, { id, amount: '200' });

    expect((await reviewer.api.post('/financial-entries', input)).body.code).toBe('id_conflict');
  });
});
