import { convertToLakh, formatLakh } from '../lakh';

test('convertToLakh keeps paise', () => {
  expect(convertToLakh('1250000.51')).toBe(12.5000051);
});

test.each([
  ['11780000000.00', '1,17,800.00'],
  ['100500.00', '1.01'],
  ['-250000.00', '−2.50'],
  ['-1.00', '0.00'],
])('formatLakh formats %s as %s', (amount, expected) => {
  expect(formatLakh(amount)).toBe(expected);
});
