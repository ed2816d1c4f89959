import {
  findOrderViolation,
  getOriginalTerm,
  getRevisionsAfterChange,
  getTermOnDate,
} from '../revisions';

const kind = 'time_extension';
const TERMS = {
  targetDate: '2027-06-30',
  sanctionedCost: '1000000.00',
  revisions: [
    { kind, orderDate: '2026-10-01', previousValue: '2026-12-31', newValue: '2027-03-31' },
    { kind, orderDate: '2026-12-01', previousValue: '2027-03-31', newValue: '2027-06-30' },
  ],
};

describe('getOriginalTerm', () => {
  test('returns the value before the first order', () => {
    expect(getOriginalTerm(TERMS, kind)).toBe('2026-12-31');
  });

  test('returns the current value of a term without orders', () => {
    expect(getOriginalTerm(TERMS, 'revised_sanction')).toBe('1000000.00');
  });
});

test.each([
  ['2026-09-30', '2026-12-31'],
  ['2026-10-01', '2027-03-31'],
  ['2026-12-01', '2027-06-30'],
])('getTermOnDate on %s returns %s', (date, expected) => {
  expect(getTermOnDate(TERMS, kind, date)).toBe(expected);
});

test.each([
  ['2027-09-30', '2027-01-08', null],
  ['2027-09-30', '2027-01-09', 'date_in_future'],
  ['2027-09-30', '2026-11-30', 'order_before_previous'],
  ['2027-05-31', '2027-01-08', 'extension_not_later'],
])(
  'findOrderViolation for an extension to %s ordered on %s returns %s',
  (newValue, orderDate, expected) => {
    expect(findOrderViolation(TERMS, { kind, newValue, order: { orderDate } }, '2027-01-08')).toBe(
      expected,
    );
  },
);

describe('getRevisionsAfterChange', () => {
  const order = { orderNo: 'EE/41', orderDate: '2027-01-08', reason: 'Monsoon' };

  test('appends a revision for an order', () => {
    const revisions = getRevisionsAfterChange(TERMS, { kind, newValue: '2027-09-30', order });

    expect(revisions).toEqual([
      ...TERMS.revisions,
      { ...order, kind, previousValue: '2027-06-30', newValue: '2027-09-30' },
    ]);
  });

  test('appends nothing for a replayed order', () => {
    expect(getRevisionsAfterChange(TERMS, { kind, newValue: '2027-06-30', order })).toEqual(
      TERMS.revisions,
    );
  });

  test("rewrites the latest order's value for a correction", () => {
    const revisions = getRevisionsAfterChange(TERMS, { kind, newValue: '2027-07-31' });

    expect(revisions.map(revision => revision.newValue)).toEqual(['2027-03-31', '2027-07-31']);
  });
});
