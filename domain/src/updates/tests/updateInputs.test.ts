import { getFirstIssue } from '../../validation/tests/getFirstIssue';
import { attachmentFieldsSchema, formatFileSize } from '../attachment';
import { submitUpdateSchema } from '../progressUpdate';

const ID = '0b6f1c52-7a3e-4d19-9c58-2f4e6a8b0d11';
const UPDATE = {
  id: ID,
  projectId: ID,
  physicalPct: 40,
  remarks: 'Sub-base laid',
  capturedAt: '2027-01-08T04:00:00.000Z',
  attachmentIds: [ID],
};

test.each([
  [{ remarks: '1234567890' }, null],
  [{ remarks: ' 123456789 ' }, 'too_small'],
  [{ attachmentIds: [] }, 'too_small'],
  [{ lat: 18 }, 'incomplete_coordinates'],
  [{ lat: 91, lng: 74 }, 'too_big'],
])('submitUpdateSchema for %j reports %s', (changes, expectedIssue) => {
  expect(getFirstIssue(submitUpdateSchema, { ...UPDATE, ...changes })).toBe(expectedIssue);
});

test.each(['state', 'authorId', 'distanceM'])('submitUpdateSchema discards %s', field => {
  expect(submitUpdateSchema.parse({ ...UPDATE, [field]: 'value' })).not.toHaveProperty(field);
});

test('attachmentFieldsSchema converts multipart strings to numbers and booleans', () => {
  const fields = { kind: 'photo', lat: '18.5', lng: '74', isMockLocation: 'false' };

  expect(attachmentFieldsSchema.parse({ ...fields, updateId: ID })).toMatchObject({
    lat: 18.5,
    lng: 74,
    isMockLocation: false,
  });
});

test.each([' ', 'north'])('attachmentFieldsSchema rejects lat %j', lat => {
  const { error } = attachmentFieldsSchema.safeParse({
    kind: 'photo',
    updateId: ID,
    lat,
    lng: '74',
  });

  expect(error.issues[0].path).toEqual(['lat']);
});

test.each([
  [1, '1 KB'],
  [348_160, '340 KB'],
  [10_485_760, '10.0 MB'],
])('formatFileSize formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
