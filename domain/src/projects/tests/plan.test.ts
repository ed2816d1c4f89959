import fc from 'fast-check';
import { addDays } from '../../dates/calendar';
import { createTemplateMilestones } from '../milestoneTemplates';
import { calculatePlannedPct, findNextMilestone, findScheduleViolations } from '../plan';
import { workTypeSchema } from '../project';

const EARTHWORK = { name: 'Earthwork', date: '2027-01-11', cumulativePct: 20 };
const SURFACING = { name: 'Surfacing', date: '2027-01-21', cumulativePct: 80 };
const SCHEDULE = {
  startDate: '2027-01-01',
  targetDate: '2027-01-31',
  milestones: [EARTHWORK, SURFACING],
};

describe('calculatePlannedPct', () => {
  test.each([
    ['2026-12-31', 0],
    ['2027-01-01', 0],
    ['2027-01-06', 10],
    ['2027-01-11', 20],
    ['2027-01-12', 26],
    ['2027-01-26', 90],
    ['2027-01-31', 100],
    ['2027-06-01', 100],
  ])('on %s returns %i', (date, expectedPct) => {
    expect(calculatePlannedPct(SCHEDULE, date)).toBe(expectedPct);
  });

  test('returns 100 on the date of a one-day schedule', () => {
    const schedule = { startDate: '2027-01-01', targetDate: '2027-01-01', milestones: [] };

    expect(calculatePlannedPct(schedule, '2027-01-01')).toBe(100);
  });
});

describe('findScheduleViolations', () => {
  test('reports a targetDate before startDate', () => {
    expect(findScheduleViolations({ ...SCHEDULE, targetDate: '2026-12-31' })).toEqual([
      { rule: 'target_before_start', path: ['targetDate'] },
    ]);
  });

  test.each([
    ['date', '2027-02-01', 'milestone_outside_schedule'],
    ['date', '2027-01-11', 'milestone_date_order'],
    ['cumulativePct', 19, 'milestone_pct_order'],
  ])('reports a second milestone with %s %s as %s', (field, value, rule) => {
    const milestones = [EARTHWORK, { ...SURFACING, [field]: value }];

    expect(findScheduleViolations({ ...SCHEDULE, milestones })).toEqual([
      { rule, path: ['milestones', 1, field] },
    ]);
  });
});

test.each([
  [19, EARTHWORK],
  [20, SURFACING],
  [80, null],
])('findNextMilestone at %i percent returns %j', (physicalPct, expected) => {
  expect(findNextMilestone(SCHEDULE.milestones, physicalPct)).toBe(expected);
});

describe('createTemplateMilestones', () => {
  test('spreads the stages of a road over 100 days', () => {
    const milestones = createTemplateMilestones('road', '2027-01-01', '2027-04-11');

    expect(milestones.map(milestone => milestone.date)).toEqual([
      '2027-01-26',
      '2027-02-15',
      '2027-03-07',
      '2027-04-01',
    ]);
  });

  test('returns a valid schedule for every work type and duration', () => {
    const property = fc.property(
      fc.constantFrom(...workTypeSchema.options),
      fc.nat(400),
      (workType, dayCount) => {
        const startDate = '2027-01-01';
        const targetDate = addDays(startDate, dayCount);
        const milestones = createTemplateMilestones(workType, startDate, targetDate);

        expect(findScheduleViolations({ startDate, targetDate, milestones })).toEqual([]);
      },
    );

    fc.assert(property, { seed: 20270108, numRuns: 500, examples: [['road', 0]] });
  });
});
