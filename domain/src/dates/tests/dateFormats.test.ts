import { formatDate, formatFinancialYear, formatRelativeDateTime } from '../dateFormats';

test.each([
  ['2027-01-08', '8 Jan 2027'],
  ['2026-12-31', '31 Dec 2026'],
])('formatDate formats %s as %s', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test.each([
  ['2027-01-07T18:30:00.000Z', 'today 00:00'],
  ['2027-01-07T18:29:00.000Z', 'yesterday 23:59'],
  ['2027-01-06T04:02:00.000Z', '6 Jan 2027, 09:32'],
  ['2027-01-09T04:02:00.000Z', '9 Jan 2027, 09:32'],
])('formatRelativeDateTime on 2027-01-08 formats %s as %s', (instant, expected) => {
  expect(formatRelativeDateTime(instant, '2027-01-08')).toBe(expected);
});

test('formatFinancialYear abbreviates the end year', () => {
  expect(formatFinancialYear(2026)).toBe('2026–27');
});
