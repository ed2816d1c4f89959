import fc from 'fast-check';
import { calculateSpentAmount, entryTypeSchema } from '../../finance/financialEntry';
import { typedAmountSchema } from '../amount';
import { calculateFinancialPct, compareAmounts, subtractAmounts, sumAmounts } from '../arithmetic';
import { formatRupees } from '../moneyFormats';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

// Integer paise in BigInt are the reference that the decimal arithmetic must equal.
const convertToPaise = amount => BigInt(amount.replace('.', ''));
const amountArbitrary = fc
  .bigInt({ min: 1n, max: 99_999_999_999_999n })
  .map(paise => `${paise / 100n}.${String(paise % 100n).padStart(2, '0')}`);
const entryArbitrary = fc.record({
  amount: amountArbitrary,
  type: fc.constantFrom(...entryTypeSchema.options),
});

test('calculateSpentAmount equals bills and advances minus deductions, to the paisa', () => {
  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 200 }), entries => {
      const expectedPaise = entries.reduce(
        (sum, { amount, type }) => sum + convertToPaise(amount) * (type === 'deduction' ? -1n : 1n),
        0n,
      );

      expect(String(convertToPaise(calculateSpentAmount(entries)))).toBe(String(expectedPaise));
    }),
  );
});

test('subtractAmounts reverses sumAmounts', () => {
  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, (left, right) => {
      expect(subtractAmounts(sumAmounts([left, right]), right)).toBe(left);
    }),
  );
});

test('compareAmounts orders amounts by their paise', () => {
  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, (left, right) => {
      expect(compareAmounts(left, right)).toBe(
        Math.sign(Number(convertToPaise(left) - convertToPaise(right))),
      );
    }),
  );
});

test('calculateFinancialPct equals the integer quotient rounded half up', () => {
  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, (spentAmount, sanctionedCost) => {
      const costPaise = convertToPaise(sanctionedCost);
      const basisPoints = (convertToPaise(spentAmount) * 20_000n + costPaise) / (2n * costPaise);

      expect(calculateFinancialPct(spentAmount, sanctionedCost)).toBe(Number(`${basisPoints}e-2`));
    }),
  );
});

test('typedAmountSchema parses the output of formatRupees to the same amount', () => {
  fc.assert(
    fc.property(amountArbitrary, amount => {
      expect(typedAmountSchema.parse(formatRupees(amount))).toBe(amount);
    }),
  );
});
