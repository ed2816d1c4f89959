import fc from 'fast-check';
import {
  getStatusAfterApproval,
  getStatusAfterTransition,
  isProjectClosed,
  isProjectFinished,
  STATUS_TRANSITIONS,
} from '../status';

const STALLED_AT = '2027-01-05T00:00:00.000Z';

const actionArbitrary = fc.oneof(
  fc.constantFrom(...STATUS_TRANSITIONS),
  fc.record({
    physicalPct: fc.oneof(fc.constantFrom(0, 100), fc.integer({ min: 1, max: 99 })),
    effectiveAt: fc.constantFrom('2027-01-04T00:00:00.000Z', '2027-01-06T00:00:00.000Z'),
  }),
);

/** An action is a transition by an admin or an approved update. An invalid one changes nothing. */
function applyAction(project, action) {
  if (typeof action === 'string') {
    return { ...project, status: getStatusAfterTransition(project, action) ?? project.status };
  }
  return isProjectClosed(project)
    ? project
    : {
        ...project,
        status: getStatusAfterApproval(project, action),
        physicalPct: action.physicalPct,
      };
}

describe('after any sequence of approvals and transitions', () => {
  test.each([
    [
      'a project is finished exactly when it is at 100 percent',
      ({ next }) => isProjectFinished(next) === (next.physicalPct === 100),
    ],
    [
      'a not_started project is at 0 percent',
      ({ next }) => next.status !== 'not_started' || next.physicalPct === 0,
    ],
    [
      'only a stall enters stalled',
      ({ previous, action, next }) =>
        next.status !== 'stalled' || previous.status === 'stalled' || action === 'stall',
    ],
    [
      'only a completed project becomes closed',
      ({ previous, next }) => next.status !== 'closed' || isProjectFinished(previous),
    ],
  ])('%s', (_name, isStepValid) => {
    const property = fc.property(fc.array(actionArbitrary, { maxLength: 30 }), actions => {
      let previous = { status: 'not_started', physicalPct: 0, stalledAt: STALLED_AT };
      for (const action of actions) {
        const next = applyAction(previous, action);
        expect(isStepValid({ previous, action, next })).toBe(true);
        previous = next;
      }
    });

    fc.assert(property, { seed: 20270108, numRuns: 500 });
  });
});
