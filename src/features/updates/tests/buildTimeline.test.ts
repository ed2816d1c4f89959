import { buildTimeline } from '../application/buildTimeline';

const STORED_UPDATE = { id: 'stored', effectiveAt: '2027-01-09T05:00:00.000Z' };

describe('buildTimeline', () => {
  test('lists unsent items above newer stored updates, latest first', () => {
    const outboxItems = [
      { updateId: 'older', editedAt: '2027-01-01T05:00:00.000Z' },
      { updateId: 'newer', editedAt: '2027-01-02T05:00:00.000Z' },
    ];

    const entries = buildTimeline(outboxItems, [STORED_UPDATE]);

    expect(entries.map(entry => entry.id)).toEqual(['newer', 'older', 'stored']);
  });

  test('lists a correction above the returned update of the same visit', () => {
    const updates = [
      { ...STORED_UPDATE, id: 'returned', receivedAt: '2027-01-09T06:00:00.000Z' },
      { ...STORED_UPDATE, id: 'correction', receivedAt: '2027-01-10T06:00:00.000Z' },
    ];

    expect(buildTimeline([], updates).map(entry => entry.id)).toEqual(['correction', 'returned']);
  });

  test('omits an outbox item that the server has stored', () => {
    const outboxItem = { updateId: 'stored', editedAt: '2027-01-09T05:00:00.000Z' };

    expect(buildTimeline([outboxItem], [STORED_UPDATE])).toMatchObject([{ update: STORED_UPDATE }]);
  });

  test('starts a group at midnight in Asia/Kolkata', () => {
    const updates = [
      { id: 'afternoon', effectiveAt: '2026-12-20T10:30:00.000Z' },
      { id: 'after-midnight', effectiveAt: '2026-12-19T18:40:00.000Z' },
      { id: 'before-midnight', effectiveAt: '2026-12-19T18:20:00.000Z' },
    ];

    expect(buildTimeline([], updates)).toMatchObject([
      { date: '2026-12-20', isFirstOfDay: true },
      { date: '2026-12-20', isFirstOfDay: false },
      { date: '2026-12-19', isFirstOfDay: true },
    ]);
  });
});
