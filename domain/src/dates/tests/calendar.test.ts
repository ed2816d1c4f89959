import { getFirstIssue } from '../../validation/tests/getFirstIssue';
import {
  addDays,
  countDaysBetween,
  createPastDateSchema,
  getCalendarDate,
  getFinancialYear,
  getStartOfDay,
} from '../calendar';

test.each([
  ['2027-03-31T18:29:59.999Z', '2027-03-31'],
  ['2027-03-31T18:30:00.000Z', '2027-04-01'],
])('getCalendarDate converts %s to the Kolkata date %s', (instant, expected) => {
  expect(getCalendarDate(instant)).toBe(expected);
});

test('getStartOfDay returns midnight in Kolkata', () => {
  expect(getStartOfDay('2027-04-01')).toBe('2027-03-31T18:30:00.000Z');
});

describe.each([
  ['2028-02-28', '2028-03-01', 2],
  ['2027-02-28', '2027-03-01', 1],
  ['2027-01-01', '2026-12-31', -1],
])('from %s to %s', (startDate, endDate, dayCount) => {
  test(`countDaysBetween returns ${dayCount}`, () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });

  test(`addDays with ${dayCount} returns the end date`, () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });
});

test.each([
  ['2027-03-31', 2026],
  ['2027-04-01', 2027],
])('getFinancialYear assigns %s to %i', (date, expected) => {
  expect(getFinancialYear(date)).toBe(expected);
});

test.each([
  ['2027-01-08', null],
  ['2027-01-09', 'date_in_future'],
  ['1949-12-31', 'date_out_of_range'],
  ['2026-02-29', 'invalid_format'],
  ['08-01-2027', 'invalid_format'],
])('createPastDateSchema on 2027-01-08 for %s reports %s', (date, expectedIssue) => {
  expect(getFirstIssue(createPastDateSchema('2027-01-08'), date)).toBe(expectedIssue);
});
