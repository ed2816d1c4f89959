import { idListSchema, percentageSchema, remarksSchema, timestampInputSchema } from '../fields';
import { getFirstIssue } from './getFirstIssue';

describe('remarksSchema', () => {
  test.each([
    ['1,000 characters and surrounding spaces', null, ` ${'क'.repeat(1000)} `],
    ['a surrogate pair', null, 'Road closed 🚧'],
    ['1,001 characters', 'too_big', 'क'.repeat(1001)],
    ['only whitespace', 'too_small', ' \n\u00a0'],
    ['a NUL character', 'invalid_characters', 'a\0b'],
    ['an unpaired surrogate', 'invalid_characters', 'a\ud83d'],
  ])('for %s reports %s', (_name, expectedIssue, text) => {
    expect(getFirstIssue(remarksSchema, text)).toBe(expectedIssue);
  });
});

describe('percentageSchema', () => {
  test.each([
    [0, null],
    [100, null],
    [-1, 'too_small'],
    [101, 'too_big'],
    [40.5, 'invalid_type'],
  ])('for %d reports %s', (percentage, expectedIssue) => {
    expect(getFirstIssue(percentageSchema, percentage)).toBe(expectedIssue);
  });
});

describe('idListSchema', () => {
  test('rejects ids that differ only in case', () => {
    const id = '0b6f1c52-7a3e-4d19-9c58-2f4e6a8b0d11';

    expect(getFirstIssue(idListSchema, [id, id.toUpperCase()])).toBe('duplicate_ids');
  });
});

describe('timestampInputSchema', () => {
  test.each([
    ['2027-01-08T09:32:00+05:30', '2027-01-08T04:02:00.000Z'],
    ['1970-01-01T00:00:00+05:30', '1969-12-31T18:30:00.000Z'],
  ])('converts %s to %s', (text, expected) => {
    expect(timestampInputSchema.parse(text)).toBe(expected);
  });

  test.each(['2027-01-08T09:32:00', '2027-01-08', '0000-01-01T00:00:00Z'])('rejects %s', text => {
    expect(timestampInputSchema.safeParse(text).success).toBe(false);
  });
});
