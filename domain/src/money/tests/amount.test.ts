import { getFirstIssue } from '../../validation/tests/getFirstIssue';
import { amountSchema, typedAmountSchema } from '../amount';

describe('amountSchema', () => {
  test.each([
    ['0.01', '0.01'],
    ['3000000', '3000000.00'],
    ['007.5', '7.50'],
    ['999999999999.99', '999999999999.99'],
  ])('parses %s as %s', (text, expected) => {
    expect(amountSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['', 'too_small'],
    [100, 'invalid_type'],
    ['1.234', 'amount_format'],
    ['1e6', 'amount_format'],
    ['30,00,000', 'amount_format'],
    ['0.00', 'amount_not_positive'],
    ['-5', 'amount_not_positive'],
    ['1000000000000', 'amount_too_large'],
  ])('rejects %j as %s', (input, expectedIssue) => {
    expect(getFirstIssue(amountSchema, input)).toBe(expectedIssue);
  });
});

describe('typedAmountSchema', () => {
  test.each([
    ['30,00,000', '3000000.00'],
    ['3,000,000', '3000000.00'],
    ['₹ 30,00,000.50', '3000000.50'],
    ['Rs. 45,000/-', '45000.00'],
    ['३०,००,०००', '3000000.00'],
  ])('parses %s as %s', (text, expected) => {
    expect(typedAmountSchema.parse(text)).toBe(expected);
  });

  test.each(['30,5', '30,50', '1.000,50', '30 lakh', '30 000'])(
    'rejects the ambiguous %s',
    text => {
      expect(getFirstIssue(typedAmountSchema, text)).toBe('amount_format');
    },
  );
});
