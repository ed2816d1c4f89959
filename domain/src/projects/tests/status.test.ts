import { getStatusAfterApproval, getStatusAfterTransition, STATUS_TRANSITIONS } from '../status';

describe('getStatusAfterTransition', () => {
  test.each([
    ['not_started', 0, [['stall', 'stalled']]],
    ['in_progress', 40, [['stall', 'stalled']]],
    ['stalled', 0, [['resume', 'not_started']]],
    ['stalled', 40, [['resume', 'in_progress']]],
    ['completed', 100, [['close', 'closed']]],
    ['closed', 100, [['reopen', 'completed']]],
  ])('from %s at %i percent allows only %j', (status, physicalPct, expected) => {
    const outcomes = STATUS_TRANSITIONS.map(transition => [
      transition,
      getStatusAfterTransition({ status, physicalPct }, transition),
    ]);

    expect(outcomes.filter(([, nextStatus]) => nextStatus)).toEqual(expected);
  });
});

describe('getStatusAfterApproval', () => {
  const STALLED_AT = '2027-01-05T00:00:00.000Z';
  const CAPTURE_TIMES = { before: '2027-01-04T00:00:00.000Z', after: '2027-01-06T00:00:00.000Z' };

  test.each([
    ['not_started', 0, 0, 'not_started'],
    ['not_started', 0, 1, 'in_progress'],
    ['not_started', 0, 100, 'completed'],
    ['in_progress', 40, 99, 'in_progress'],
    ['in_progress', 40, 100, 'completed'],
    ['completed', 100, 95, 'in_progress'],
  ])(
    '%s at %i percent, approved at %i, becomes %s',
    (status, currentPct, physicalPct, expected) => {
      const project = { status, physicalPct: currentPct, stalledAt: null };

      expect(
        getStatusAfterApproval(project, { physicalPct, effectiveAt: CAPTURE_TIMES.after }),
      ).toBe(expected);
    },
  );

  test.each([
    [41, 'after', 'in_progress'],
    [40, 'after', 'stalled'],
    [60, 'before', 'stalled'],
    [100, 'before', 'completed'],
  ])(
    'stalled at 40 percent, with %i captured %s the stall, becomes %s',
    (physicalPct, captureOrder, expected) => {
      const project = { status: 'stalled', physicalPct: 40, stalledAt: STALLED_AT };

      expect(
        getStatusAfterApproval(project, { physicalPct, effectiveAt: CAPTURE_TIMES[captureOrder] }),
      ).toBe(expected);
    },
  );
});
