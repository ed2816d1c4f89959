import { findNextUpdate } from '../application/findNextUpdate';

const REVIEWER = { id: 'reviewer', role: 'reviewer' } as const;
const FIRST = { id: 'a', authorId: 'officer', effectiveAt: '2027-01-01T05:00:00.000Z' };
const SECOND = { id: 'b', authorId: 'officer', effectiveAt: '2027-01-02T05:00:00.000Z' };
const THIRD = { id: 'c', authorId: 'officer', effectiveAt: '2027-01-03T05:00:00.000Z' };

describe('findNextUpdate', () => {
  test('in the middle of the queue, returns the following entry', () => {
    expect(findNextUpdate([FIRST, SECOND, THIRD], SECOND, REVIEWER)).toBe(THIRD);
  });

  test('after the current entry has left the queue, returns the following entry', () => {
    expect(findNextUpdate([FIRST, THIRD], SECOND, REVIEWER)).toBe(THIRD);
  });

  test('at the end of the queue, returns the oldest entry', () => {
    expect(findNextUpdate([FIRST, SECOND, THIRD], THIRD, REVIEWER)).toBe(FIRST);
  });

  test("skips the reviewer's own updates", () => {
    const ownEntry = { ...SECOND, authorId: 'reviewer' };

    expect(findNextUpdate([FIRST, ownEntry, THIRD], FIRST, REVIEWER)).toBe(THIRD);
  });

  test('with only the current entry, returns undefined', () => {
    expect(findNextUpdate([FIRST], FIRST, REVIEWER)).toBeUndefined();
  });
});
