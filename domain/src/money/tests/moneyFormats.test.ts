import {
  formatCompactRupees,
  formatFinancialPct,
  formatRupees,
  formatRupeesInUnits,
} from '../moneyFormats';

test.each([
  ['0.00', '₹0'],
  ['999.00', '₹999'],
  ['10000000.00', '₹1,00,00,000'],
  ['3000000.50', '₹30,00,000.50'],
  ['-45000.00', '−₹45,000'],
])('formatRupees formats %s as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test.each([
  ['45000.00', '₹45,000'],
  ['3000000.00', '₹30 L'],
  ['-250000.00', '−₹2.5 L'],
  ['9999999.00', '₹1 Cr'],
  ['13125000.00', '₹1.31 Cr'],
  ['11784400000.00', '₹1,178.4 Cr'],
])('formatCompactRupees formats %s as %s', (amount, expected) => {
  expect(formatCompactRupees(amount)).toBe(expected);
});

test.each([
  ['99999.00', '₹99,999'],
  ['3000000.00', '₹30 lakh'],
  ['13125000.00', '₹1.3125 crore'],
])('formatRupeesInUnits formats %s as %s', (amount, expected) => {
  expect(formatRupeesInUnits(amount)).toBe(expected);
});

test.each([
  [30, '30.00%'],
  [99.99, '99.99%'],
  [112.5, '100.00%'],
])('formatFinancialPct formats %d as %s', (financialPct, expected) => {
  expect(formatFinancialPct(financialPct)).toBe(expected);
});
