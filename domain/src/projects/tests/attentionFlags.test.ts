import { getAttentionFlags } from '../attentionFlags';

// The plan is at 50 percent on this date.
const TODAY = '2027-02-20';
const PROJECT = {
  status: 'in_progress',
  startDate: '2027-01-01',
  targetDate: '2027-04-11',
  milestones: [],
  physicalPct: 50,
  financialPct: 50,
  spentAmount: '500000.00',
  sanctionedCost: '1000000.00',
  lastProgressAt: '2027-02-19T04:00:00.000Z',
};
const COMPLETED = { status: 'completed', physicalPct: 100, financialPct: 100 };

test.each([
  ['progress 9 points under plan', [], { physicalPct: 41 }],
  ['progress 10 points under plan', ['behind_schedule'], { physicalPct: 40 }],
  ['spending 19.99 points ahead', [], { financialPct: 69.99 }],
  ['spending 20 points ahead', ['spending_ahead'], { financialPct: 70 }],
  ['an update 29 days ago', [], { lastProgressAt: '2027-01-21T18:30:00.000Z' }],
  ['an update 30 days ago', ['no_recent_update'], { lastProgressAt: '2027-01-21T18:29:00.000Z' }],
  ['no update 50 days after startDate', ['no_recent_update'], { lastProgressAt: null }],
  ['no update before startDate', [], { lastProgressAt: null, startDate: '2027-03-01' }],
  ['a targetDate of today', [], { targetDate: TODAY, physicalPct: 95 }],
  ['a targetDate of yesterday', ['overdue'], { targetDate: '2027-02-19', physicalPct: 95 }],
  ['a completed project past its targetDate', [], { ...COMPLETED, targetDate: '2027-02-01' }],
  ['spending equal to the cost', [], { ...COMPLETED, spentAmount: '1000000.00' }],
  [
    'spending one paisa above the cost',
    ['over_budget'],
    { ...COMPLETED, spentAmount: '1000000.01' },
  ],
])('getAttentionFlags for %s returns %j', (_name, expectedFlags, changes) => {
  expect(getAttentionFlags({ ...PROJECT, ...changes }, TODAY)).toEqual(expectedFlags);
});
