import { describeOutboxStatus } from '../application/describeOutboxStatus';
import { createOutboxItem } from '../application/outboxItem';
import record from './fixtures/version1.json';

describe('describeOutboxStatus', () => {
  const queuedRecord = { ...record, state: 'queued', rejection: null };

  test.each([
    [1_020_000, 'Next try in 1 min 40 s'],
    [1_115_000, 'Next try in 5 s'],
    [0, 'Next try in 2 min'],
    [9_000_000, 'Next try in 1 s'],
  ])('keeps the countdown within its delay at time %i', (currentTime, expectedText) => {
    const backoff = { failureCount: 2, status: 'waiting', startTime: 1_000_000, delayMs: 120_000 };
    const item = createOutboxItem(queuedRecord, undefined, backoff);

    expect(describeOutboxStatus(item, true, currentTime)).toBe(expectedText);
  });

  test('gives the file number and the sizes during an upload', () => {
    const progress = { fileNumber: 2, sentBytes: 1_153_434, totalBytes: 1_887_437 };
    const item = createOutboxItem(queuedRecord, progress, undefined);

    expect(describeOutboxStatus(item, true, 0)).toBe('File 2 of 2 · 1.1 MB of 1.8 MB');
  });
});
