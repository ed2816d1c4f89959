import { parseRow, serializeRecord } from '../application/outboxRecord';
import storedRow from './fixtures/version1.json';

// Phones hold rows like this fixture. If a change breaks these tests, add a migration.
const { version, ...record } = storedRow;

describe('the stored format', () => {
  test('parseRow reads every field of a version 1 row', () => {
    expect(parseRow(record.id, JSON.stringify(storedRow))).toEqual(record);
  });

  test('serializeRecord writes a version 1 row', () => {
    expect(JSON.parse(serializeRecord(record))).toEqual(storedRow);
  });

  test.each([
    ['a newer version', JSON.stringify({ ...storedRow, version: 2 }), true],
    ['truncated JSON', JSON.stringify(storedRow).slice(0, 80), false],
    ['a missing field', JSON.stringify({ ...storedRow, attachments: undefined }), false],
    ['the id of another row', JSON.stringify({ ...storedRow, id: 'other' }), false],
  ])('parseRow reports a row with %s as unreadable', (_condition, text, isNewerFormat) => {
    expect(parseRow(record.id, text)).toEqual({
      id: record.id,
      state: 'unreadable',
      isNewerFormat,
    });
  });
});
