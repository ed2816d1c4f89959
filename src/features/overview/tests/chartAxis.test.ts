import { getChartEndDate, listDateLabels } from '../application/chartAxis';

const HISTORY = {
  physical: [{ date: '2026-03-01', pct: 100 }],
  financial: [{ date: '2026-04-15', pct: 98 }],
};
const AXIS = { firstDate: '2026-07-01', lastDate: '2027-04-30' };
const PLOT = { left: 30, right: 320, top: 0, bottom: 100 };

test.each([
  ['in_progress', '2027-01-08'],
  ['closed', '2026-04-15'],
] as const)('getChartEndDate for status %s returns %s', (status, expectedDate) => {
  expect(getChartEndDate({ status }, HISTORY, '2027-01-08')).toBe(expectedDate);
});

test.each([
  [null, ['Jul ’26', 'Apr ’27']],
  [180, ['Jul ’26', 'Apr ’27', 'Today']],
  [40, ['Apr ’27', 'Today']],
  [320, ['Jul ’26', 'Today']],
])('listDateLabels with todayX %s returns %j', (todayX, expectedTexts) => {
  expect(listDateLabels(AXIS, PLOT, todayX).map(label => label.text)).toEqual(expectedTexts);
});
