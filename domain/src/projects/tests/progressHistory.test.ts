import { buildFinancialHistory, buildPhysicalHistory } from '../progressHistory';

describe('buildPhysicalHistory', () => {
  test('keeps the last approval of each Kolkata date', () => {
    const history = buildPhysicalHistory([
      { effectiveAt: '2027-01-04T19:00:00.000Z', physicalPct: 20 },
      { effectiveAt: '2027-01-05T10:00:00.000Z', physicalPct: 25 },
    ]);

    expect(history).toEqual([{ date: '2027-01-05', pct: 25 }]);
  });

  test('applies a late approval of an earlier capture to the later dates', () => {
    const history = buildPhysicalHistory([
      { effectiveAt: '2027-01-10T04:00:00.000Z', physicalPct: 40 },
      { effectiveAt: '2027-01-05T04:00:00.000Z', physicalPct: 30 },
    ]);

    expect(history).toEqual([
      { date: '2027-01-05', pct: 30 },
      { date: '2027-01-10', pct: 30 },
    ]);
  });
});

test('buildFinancialHistory accumulates signed amounts in date order', () => {
  const entries = [
    { date: '2027-01-10', amount: '50.00', type: 'deduction' },
    { date: '2027-01-05', amount: '100.00', type: 'advance' },
    { date: '2027-01-10', amount: '300.00', type: 'running_bill' },
  ];

  expect(buildFinancialHistory(entries, '1000.00')).toEqual([
    { date: '2027-01-05', pct: 10 },
    { date: '2027-01-10', pct: 35 },
  ]);
});
