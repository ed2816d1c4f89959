import { calculateProjectTotals } from '../projectTotals';
import { buildProject } from './buildProject';

test('calculateProjectTotals weights physicalPct by cost', () => {
  const totals = calculateProjectTotals([
    buildProject({ sanctionedCost: '9000.00', physicalPct: 10 }),
    buildProject({ sanctionedCost: '1000.00', physicalPct: 100 }),
  ]);

  expect(totals.physicalPct).toBe(19);
});

test('calculateProjectTotals rounds physicalPct half up', () => {
  const projects = [buildProject({ physicalPct: 40 }), buildProject({ physicalPct: 41 })];

  expect(calculateProjectTotals(projects).physicalPct).toBe(41);
});

test('calculateProjectTotals is exact beyond the precision of a double', () => {
  const projects = Array(1001).fill(buildProject({ sanctionedCost: '999999999999.99' }));

  expect(calculateProjectTotals(projects).sanctionedCost).toBe('1000999999999989.99');
});

test('calculateProjectTotals keeps the sign of a negative sum below one rupee', () => {
  const projects = [
    buildProject({ spentAmount: '-10.05' }),
    buildProject({ spentAmount: '10.00' }),
  ];

  expect(calculateProjectTotals(projects).spentAmount).toBe('-0.05');
});

test('calculateProjectTotals derives financialPct from the sums', () => {
  const totals = calculateProjectTotals([
    buildProject({ sanctionedCost: '1000.00', spentAmount: '1000.00' }),
    buildProject({ sanctionedCost: '2000.00', spentAmount: '1000.00' }),
  ]);

  expect(totals.financialPct).toBe(66.67);
});

test('calculateProjectTotals without projects returns zeros', () => {
  expect(calculateProjectTotals([])).toEqual({
    projectCount: 0,
    sanctionedCost: '0.00',
    spentAmount: '0.00',
    physicalPct: 0,
    financialPct: 0,
  });
});
