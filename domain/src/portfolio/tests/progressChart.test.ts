import { calculateChartLayout, calculatePlotY } from '../progressChart';

const PLOT = { left: 0, right: 100, top: 0, bottom: 100 };
const SERIES = {
  planned: [
    { date: '2027-01-11', pct: 0 },
    { date: '2027-01-21', pct: 100 },
  ],
  physical: [{ date: '2027-01-13', pct: 40 }],
  financial: [],
};

test('calculateChartLayout starts a recorded series at 0 and holds it until endDate', () => {
  expect(calculateChartLayout(SERIES, '2027-01-16', PLOT).physical).toEqual([
    [0, 100],
    [20, 60],
    [50, 60],
  ]);
});

test('calculateChartLayout extends the axis to an endDate after the plan', () => {
  expect(calculateChartLayout(SERIES, '2027-01-31', PLOT).planned).toEqual([
    [0, 100],
    [50, 0],
  ]);
});

test('calculateChartLayout extends the axis to a record before the plan', () => {
  const series = { ...SERIES, financial: [{ date: '2027-01-01', pct: 10 }] };

  expect(calculateChartLayout(series, '2027-01-16', PLOT).firstDate).toBe('2027-01-01');
});

test('calculateChartLayout with a single date returns finite coordinates', () => {
  const series = { planned: [{ date: '2027-01-11', pct: 100 }], physical: [], financial: [] };

  expect(calculateChartLayout(series, '2027-01-11', PLOT).endPoint).toEqual([0, 100]);
});

test.each([
  [130, 0],
  [-5, 100],
])('calculatePlotY clamps %d percent to y %d', (pct, expectedY) => {
  expect(calculatePlotY(pct, PLOT)).toBe(expectedY);
});
