import {
  buildApproval,
  buildEntry,
  buildFirstRow,
  buildHindrance,
  buildProject,
  buildReport,
  buildStatusChange,
} from './reportBuilders';

describe('buildMonthlyReport with orders', () => {
  const order = { orderNo: 'GR/7', orderDate: '2026-04-01', reason: 'Extra culverts.' };
  const revisedProject = buildProject({
    sanctionedCost: '12500000.00',
    revisions: [
      { ...order, kind: 'revised_sanction', previousValue: '10000000.00', newValue: '12500000.00' },
    ],
  });
  const extendedProject = buildProject({
    targetDate: '2027-03-31',
    revisions: [
      { ...order, kind: 'time_extension', previousValue: '2026-12-31', newValue: '2027-03-31' },
    ],
  });

  test.each([
    ['2026-03', '10000000.00', 25],
    ['2026-04', '12500000.00', 20],
  ])('measures %s against the sanction of %s', (month, revisedCost, financialPct) => {
    const row = buildFirstRow(month, {
      projects: [revisedProject],
      entries: [buildEntry('2026-02-01', '2500000.00')],
    });

    expect(row).toMatchObject({ originalCost: '10000000.00', revisedCost, financialPct });
  });

  test.each([
    ['2026-03', null],
    ['2026-04', '2027-03-31'],
  ])('gives %s the extended target %s', (month, extendedTargetDate) => {
    expect(buildFirstRow(month, { projects: [extendedProject] })).toMatchObject({
      originalTargetDate: '2026-12-31',
      extendedTargetDate,
    });
  });

  test.each([
    ['2026-03', []],
    ['2026-04', ['Revised sanction: order GR/7 dated 1 Apr 2026']],
  ])('gives %s the remarks %j', (month, expected) => {
    expect(buildFirstRow(month, { projects: [revisedProject] }).remarks).toEqual(expected);
  });
});

describe('buildMonthlyReport remarks', () => {
  test.each([null, '2026-06-01'])('list a hindrance with clearedDate %s in May', clearedDate => {
    const row = buildFirstRow('2026-05', {
      hindrances: [buildHindrance('2026-05-31', clearedDate)],
    });

    expect(row.remarks).toEqual(['Hindrance (Land) since 31 May 2026: Two plots.']);
  });

  test.each([
    ['2026-05-01', '2026-05-31'],
    ['2026-06-01', null],
  ])('omit a hindrance from %s to %s in May', (startDate, clearedDate) => {
    const row = buildFirstRow('2026-05', { hindrances: [buildHindrance(startDate, clearedDate)] });

    expect(row.remarks).toEqual([]);
  });

  test.each(['completed', 'closed'])('omit an open hindrance of a %s project', status => {
    const row = buildFirstRow('2026-05', {
      hindrances: [buildHindrance('2026-05-01', null)],
      statusChanges: [buildStatusChange('2026-05-20', status)],
      approvals: [buildApproval('2026-05-20', 100)],
    });

    expect(row.remarks).toEqual([]);
  });

  test('give the reason for a stall', () => {
    const statusChanges = [buildStatusChange('2026-05-02', 'stalled', 'No funds.')];

    expect(buildFirstRow('2026-05', { statusChanges }).remarks).toEqual(['Reason: No funds.']);
  });

  test('give the exact excess over the sanction', () => {
    const entries = [buildEntry('2026-05-02', '10000000.01')];

    expect(buildFirstRow('2026-05', { entries }).remarks).toEqual(['Over budget by ₹0.01']);
  });
});

describe('buildMonthlyReport for a month before the project was entered', () => {
  test('includes a project that had started', () => {
    const projects = [buildProject({ startDate: '2025-06-30' })];

    expect(buildReport('2025-06', { projects }).projectCount).toBe(1);
  });

  test('includes a project with an entry before its start date', () => {
    const entries = [buildEntry('2025-06-30', '100.00')];

    expect(buildReport('2025-06', { entries }).projectCount).toBe(1);
  });

  test('omits a project that had not started and had no records', () => {
    expect(buildReport('2025-06').projectCount).toBe(0);
  });
});

test('buildMonthlyReport includes an entered project before its start date', () => {
  const projects = [buildProject({ startDate: '2026-09-01' })];

  expect(buildFirstRow('2026-05', { projects }).status).toBe('not_started');
});

describe('buildMonthlyReport with several schemes', () => {
  const report = buildReport('2026-05', {
    projects: [
      buildProject({ id: 'large', code: 'RD/10', sanctionedCost: '30000000.00' }),
      buildProject({ id: 'small', code: 'RD/9' }),
      buildProject({ id: 'other', code: 'RD/11', scheme: 'NABARD RIDF' }),
    ],
    approvals: [
      buildApproval('2026-04-10', 20, { projectId: 'large' }),
      buildApproval('2026-05-10', 100, { projectId: 'small' }),
    ],
    entries: [
      buildEntry('2026-03-10', '1000000.10', { projectId: 'large' }),
      buildEntry('2026-05-10', '3000000.20', { projectId: 'small' }),
      buildEntry('2026-04-10', '2000000.00', { projectId: 'other' }),
    ],
  });

  test('numbers the rows by scheme and then by code in numeric order', () => {
    const rows = report.groups.flatMap(group => group.rows);

    expect(rows.map(row => [row.serial, row.scheme, row.code])).toEqual([
      [1, 'NABARD RIDF', 'RD/11'],
      [2, 'State Road Fund', 'RD/9'],
      [3, 'State Road Fund', 'RD/10'],
    ]);
  });

  test('weights the progress of a scheme by cost', () => {
    expect(report.groups[1].subtotal).toMatchObject({
      physicalPctLastMonth: 15,
      physicalPctThisMonth: 40,
    });
  });

  test('sums the amounts of a scheme', () => {
    expect(report.groups[1].subtotal).toMatchObject({
      originalCost: '40000000.00',
      revisedCost: '40000000.00',
      spentUpToLastMarch: '1000000.10',
      spentThisYear: '3000000.20',
      spentThisMonth: '3000000.20',
      spentInAll: '4000000.30',
      financialPct: 10,
    });
  });

  test('totals every scheme', () => {
    expect(report.total).toMatchObject({
      revisedCost: '50000000.00',
      spentInAll: '6000000.30',
      physicalPctThisMonth: 32,
      financialPct: 12,
    });
  });
});
