import { getFirstIssue } from '../../validation/tests/getFirstIssue';
import { normalizeProjectCode } from '../project';
import { editProjectSchema, projectListQuerySchema } from '../projectInputs';

const IDS = ['0b6f1c52-7a3e-4d19-9c58-2f4e6a8b0d11', '5d2a9e70-1c4b-4f63-8a07-b3c5d7e9f122'];

describe('editProjectSchema', () => {
  test('adds no default to an edit', () => {
    expect(editProjectSchema.parse({ name: 'Wai bypass' })).toStrictEqual({ name: 'Wai bypass' });
  });

  test('converts a blank contractor to null', () => {
    expect(editProjectSchema.parse({ contractor: ' ' })).toEqual({ contractor: null });
  });

  test('rejects an alignment of one point', () => {
    expect(getFirstIssue(editProjectSchema, { alignmentPoints: [{ lat: 18, lng: 74 }] })).toBe(
      'alignment_too_short',
    );
  });
});

test.each([
  ['comma-separated', IDS.join(',')],
  ['repeated', IDS],
])('projectListQuerySchema parses %s ids', (_name, ids) => {
  expect(projectListQuerySchema.parse({ ids }).ids).toEqual(IDS);
});

test('normalizeProjectCode removes case, surrounding spaces and Unicode composition differences', () => {
  expect(normalizeProjectCode(' RD/\u0928\u093c/14 ')).toBe('rd/\u0929/14');
});
