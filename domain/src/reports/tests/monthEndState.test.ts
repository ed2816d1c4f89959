import { calculatePhysicalProgress, calculateSpending, getStatusOnDate } from '../monthEndState';
import { getReportPeriod } from '../reportPeriod';
import { buildApproval, buildEntry, buildStatusChange } from './reportBuilders';

const MARCH = getReportPeriod('2026-03');
const MAY = getReportPeriod('2026-05');

describe('calculatePhysicalProgress', () => {
  test('takes the last approval of each month', () => {
    const approvals = [
      buildApproval('2026-04-10', 10),
      buildApproval('2026-04-20', 20),
      buildApproval('2026-05-10', 30),
      buildApproval('2026-06-10', 40),
    ];

    expect(calculatePhysicalProgress(approvals, MAY)).toEqual({
      physicalPctLastMonth: 20,
      physicalPctThisMonth: 30,
    });
  });

  test('prefers the later approval to the later capture', () => {
    const approvals = [buildApproval('2026-05-20', 50), buildApproval('2026-05-10', 45)];

    expect(calculatePhysicalProgress(approvals, MAY).physicalPctThisMonth).toBe(45);
  });

  test.each([
    ['2026-05-31T18:29:59.999Z', 30],
    ['2026-05-31T18:30:00.000Z', 0],
  ])('ends the month at midnight in Asia/Kolkata: %s gives %d', (effectiveAt, expected) => {
    const approvals = [buildApproval('2026-05-31', 30, { effectiveAt })];

    expect(calculatePhysicalProgress(approvals, MAY).physicalPctThisMonth).toBe(expected);
  });

  test("counts progress imported during the month as last month's", () => {
    const approvals = [
      buildApproval('2026-05-10', 60, { isImported: true }),
      buildApproval('2026-05-25', 65),
    ];

    expect(calculatePhysicalProgress(approvals, MAY)).toEqual({
      physicalPctLastMonth: 60,
      physicalPctThisMonth: 65,
    });
  });

  test('ignores progress imported after the month', () => {
    const approvals = [buildApproval('2026-06-10', 60, { isImported: true })];

    expect(calculatePhysicalProgress(approvals, MAY)).toEqual({
      physicalPctLastMonth: 0,
      physicalPctThisMonth: 0,
    });
  });
});

describe('calculateSpending', () => {
  const entries = [
    buildEntry('2025-03-31', '1.00'),
    buildEntry('2026-03-31', '20.00'),
    buildEntry('2026-04-01', '300.00'),
    buildEntry('2026-05-01', '4000.00'),
    buildEntry('2026-06-01', '50000.00'),
  ];

  test('counts 31 March as last year in a later month', () => {
    expect(calculateSpending(entries, MAY)).toEqual({
      spentUpToLastMarch: '21.00',
      spentThisYear: '4300.00',
      spentThisMonth: '4000.00',
      spentInAll: '4321.00',
    });
  });

  test('counts 31 March as this year in March', () => {
    expect(calculateSpending(entries, MARCH)).toEqual({
      spentUpToLastMarch: '1.00',
      spentThisYear: '20.00',
      spentThisMonth: '20.00',
      spentInAll: '21.00',
    });
  });

  test('subtracts a deduction', () => {
    const deduction = buildEntry('2026-05-02', '250.50', { type: 'deduction' });

    expect(calculateSpending([deduction], MAY).spentThisMonth).toBe('-250.50');
  });

  test('excludes an imported balance only from spentThisMonth', () => {
    const balance = buildEntry('2026-05-10', '700.00', { isImported: true });

    expect(calculateSpending([balance], MAY)).toEqual({
      spentUpToLastMarch: '0.00',
      spentThisYear: '700.00',
      spentThisMonth: '0.00',
      spentInAll: '700.00',
    });
  });
});

describe('getStatusOnDate', () => {
  const lifecycle = [
    buildStatusChange('2026-02-10', 'in_progress'),
    buildStatusChange('2026-03-10', 'stalled'),
    buildStatusChange('2026-04-10', 'in_progress'),
    buildStatusChange('2026-05-10', 'completed'),
    buildStatusChange('2026-06-10', 'closed'),
    buildStatusChange('2026-07-10', 'completed'),
  ];

  test.each([
    ['2026-01-31', 0, 'not_started'],
    ['2026-02-28', 20, 'in_progress'],
    ['2026-03-31', 20, 'stalled'],
    ['2026-04-30', 20, 'in_progress'],
    ['2026-05-31', 100, 'completed'],
    ['2026-06-30', 100, 'closed'],
    ['2026-07-31', 100, 'completed'],
  ])('on %s at %d%% returns %s', (date, physicalPct, expected) => {
    expect(getStatusOnDate(lifecycle, physicalPct, date).status).toBe(expected);
  });

  test('returns in_progress when a late approval predates the first change', () => {
    expect(getStatusOnDate(lifecycle, 5, '2026-01-31').status).toBe('in_progress');
  });

  test('returns in_progress after an override to 0%', () => {
    expect(getStatusOnDate(lifecycle, 0, '2026-02-28').status).toBe('in_progress');
  });

  test('returns completed when a 100% update captured before a stall is approved after it', () => {
    const changes = [
      buildStatusChange('2026-03-10', 'stalled'),
      buildStatusChange('2026-02-25', 'completed'),
    ];

    expect(getStatusOnDate(changes, 100, '2026-03-31').status).toBe('completed');
  });

  test('keeps a past stall when an earlier update is approved after the resumption', () => {
    const changes = [
      buildStatusChange('2026-03-10', 'stalled'),
      buildStatusChange('2026-04-10', 'not_started'),
      buildStatusChange('2026-02-25', 'in_progress'),
    ];

    expect(getStatusOnDate(changes, 10, '2026-03-31').status).toBe('stalled');
  });
});
