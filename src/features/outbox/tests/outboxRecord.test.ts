import { ApiError } from '@kosmark/domain';
import { InMemoryFileSystem } from '../../../../dev/adapters/InMemoryFileSystem';
import { convertToDraft } from '../application/convertToDraft';
import { findRejection } from '../application/deliverRecord';
import { describeOutboxStatus } from '../application/describeOutboxStatus';
import { createOutboxItem } from '../application/outboxItem';
import { parseRow, serializeRecord } from '../application/outboxRecord';
import { OutboxFiles } from '../infrastructure/OutboxFiles';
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
  ])('parseRow reports a row with %s as unreadable', (_name, text, isNewerFormat) => {
    expect(parseRow(record.id, text)).toEqual({
      id: record.id,
      state: 'unreadable',
      isNewerFormat,
    });
  });
});

describe('findRejection', () => {
  test.each(['forbidden', 'validation_failed', 'id_conflict', 'file_too_large'])(
    'treats %s as definite',
    code => expect(findRejection(new ApiError(code, 'refused'))).toBe(code),
  );

  test.each(['checksum_mismatch', 'rate_limited', 'internal_error', 'unauthorized'])(
    'treats %s as a failed attempt',
    code => expect(findRejection(new ApiError(code, 'refused'))).toBeNull(),
  );

  test('reports an invalid replacesUpdateId as already_replaced', () => {
    const error = new ApiError('validation_failed', 'refused', { field: 'replacesUpdateId' });

    expect(findRejection(error)).toBe('already_replaced');
  });
});

describe('convertToDraft', () => {
  const files = new OutboxFiles(new InMemoryFileSystem(), 'user');

  test('keeps the id of an inherited attachment', async () => {
    const { attachments } = await convertToDraft(record, files);

    expect(attachments).toEqual([record.attachments[1]]);
  });

  test('detaches the draft from an update that has another replacement', async () => {
    const draft = await convertToDraft({ ...record, rejection: 'already_replaced' }, files);

    expect(draft).toMatchObject({ replacesUpdateId: null, returnReason: null, attachments: [] });
  });
});

describe('describeOutboxStatus', () => {
  const queuedRecord = { ...record, state: 'queued', rejection: null };

  test.each([
    [1_020_000, 'Next try in 1 min 40 s'],
    [1_115_000, 'Next try in 5 s'],
    [0, 'Next try in 2 min'],
    [9_000_000, 'Next try in 1 s'],
  ])('keeps the countdown within its delay at time %i', (currentTime, expected) => {
    const backoff = { failureCount: 2, status: 'waiting', startTime: 1_000_000, delayMs: 120_000 };
    const item = createOutboxItem(queuedRecord, undefined, backoff);

    expect(describeOutboxStatus(item, true, currentTime)).toBe(expected);
  });

  test('gives the file number and the sizes during an upload', () => {
    const progress = { fileNumber: 2, sentBytes: 1_153_434, totalBytes: 1_887_437 };
    const item = createOutboxItem(queuedRecord, progress, undefined);

    expect(describeOutboxStatus(item, true, 0)).toBe('File 2 of 2 · 1.1 MB of 1.8 MB');
  });
});
