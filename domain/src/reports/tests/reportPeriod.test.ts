import {
  addMonths,
  calendarMonthSchema,
  formatMonth,
  getAsOfDate,
  getReportPeriod,
  listFinancialYearMonths,
} from '../reportPeriod';

test.each([
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('getReportPeriod ends %s on %s', (month, expected) => {
  expect(getReportPeriod(month).endDate).toBe(expected);
});

test.each([
  ['2026-03', '2025-04-01'],
  ['2026-04', '2026-04-01'],
])('getReportPeriod starts the financial year of %s on %s', (month, expected) => {
  expect(getReportPeriod(month).financialYearStartDate).toBe(expected);
});

test.each([
  ['2027-01-10', '2026-12-31'],
  ['2026-12-10', '2026-12-10'],
])('getAsOfDate for 2026-12 on %s returns %s', (today, expected) => {
  expect(getAsOfDate(getReportPeriod('2026-12'), today)).toBe(expected);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('listFinancialYearMonths runs from April to March', () => {
  expect(listFinancialYearMonths(2026).join(' ')).toBe(
    '2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01 2027-02 2027-03',
  );
});

test('formatMonth spells out the month', () => {
  expect(formatMonth('2026-09')).toBe('September 2026');
});

test.each(['2026-13', '2026-00', '2026-1', '2026-12-01', '1949-12', '2100-01', ''])(
  'calendarMonthSchema rejects %j',
  month => {
    expect(calendarMonthSchema.safeParse(month).success).toBe(false);
  },
);
