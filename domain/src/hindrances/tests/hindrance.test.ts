import { countDaysLost, findHindranceViolations } from '../hindrance';

const TODAY = '2027-01-20';
const createPeriod = (startDay, clearedDay) => ({
  startDate: `2027-01-${startDay}`,
  clearedDate: clearedDay ? `2027-01-${clearedDay}` : null,
});

test.each([
  ['no period', 0, []],
  ['a period cleared on its start date', 0, [createPeriod('05', '05')]],
  ['an open period', 5, [createPeriod('15')]],
  ['separate periods', 5, [createPeriod('01', '03'), createPeriod('10', '13')]],
  ['unsorted overlapping periods', 14, [createPeriod('05', '15'), createPeriod('01', '10')]],
  ['a period inside another', 14, [createPeriod('01', '15'), createPeriod('05', '10')]],
])('countDaysLost for %s returns %i', (_name, expectedCount, periods) => {
  expect(countDaysLost(periods, TODAY)).toBe(expectedCount);
});

test.each([
  ['a period that starts and ends today', createPeriod('20', '20'), []],
  ['a future startDate', createPeriod('21'), [{ rule: 'date_in_future', path: ['startDate'] }]],
  [
    'a future clearedDate',
    createPeriod('10', '21'),
    [{ rule: 'date_in_future', path: ['clearedDate'] }],
  ],
  [
    'a clearedDate before startDate',
    createPeriod('10', '09'),
    [{ rule: 'cleared_before_start', path: ['clearedDate'] }],
  ],
])('findHindranceViolations lists the violations of %s', (_name, period, expected) => {
  expect(findHindranceViolations(period, TODAY)).toEqual(expected);
});
