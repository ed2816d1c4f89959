import { calculateFinancialPct, sumAmounts } from '../arithmetic';

describe('sumAmounts', () => {
  test.each([
    [[], '0.00'],
    [['0.10', '0.20'], '0.30'],
    [['-5.00', '5.00'], '0.00'],
    [['90071992547409.92', '0.01'], '90071992547409.93'],
  ])('sums %j to %s', (amounts, expected) => {
    expect(sumAmounts(amounts)).toBe(expected);
  });
});

describe('calculateFinancialPct', () => {
  test.each([
    ['divides by the sanctioned cost', '3000000.00', '10000000.00', 30],
    ['rounds a half up', '1005.00', '100000.00', 1.01],
    ['rounds less than a half down', '1004.99', '100000.00', 1],
    ['does not cap at 100', '125.00', '100.00', 125],
    ['returns 0 for a zero cost', '5.00', '0.00', 0],
  ])('%s', (_name, spentAmount, sanctionedCost, expected) => {
    expect(calculateFinancialPct(spentAmount, sanctionedCost)).toBe(expected);
  });
});
