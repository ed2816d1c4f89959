import { filterProjects } from '../projectFilter';
import { buildBreakdown, summarizePortfolio } from '../summary';
import { buildProject } from './buildProject';

const PROJECTS = [
  buildProject({ attentionFlags: ['overdue', 'behind_schedule'], openHindranceCauses: ['funds'] }),
  buildProject({
    status: 'stalled',
    workType: 'bridge',
    scheme: 'NABARD',
    sanctionedCost: '5000.00',
    assignedOfficerIds: ['anil', 'meera'],
    assignedOfficers: [
      { id: 'anil', name: 'Anil Patil' },
      { id: 'meera', name: 'Meera Kulkarni' },
    ],
    attentionFlags: ['overdue'],
    openHindranceCauses: ['land', 'funds'],
  }),
  buildProject({ contractor: null, assignedOfficerIds: [], assignedOfficers: [] }),
];

test('summarizePortfolio counts every status, also at zero', () => {
  expect(summarizePortfolio(PROJECTS).statusCounts).toEqual([
    { value: 'not_started', projectCount: 0 },
    { value: 'in_progress', projectCount: 2 },
    { value: 'stalled', projectCount: 1 },
    { value: 'completed', projectCount: 0 },
    { value: 'closed', projectCount: 0 },
  ]);
});

test('summarizePortfolio counts a project under each of its attention flags', () => {
  expect(summarizePortfolio(PROJECTS).attentionCounts).toEqual([
    { value: 'overdue', projectCount: 2 },
    { value: 'over_budget', projectCount: 0 },
    { value: 'behind_schedule', projectCount: 1 },
    { value: 'spending_ahead', projectCount: 0 },
    { value: 'no_recent_update', projectCount: 0 },
  ]);
});

test('summarizePortfolio lists the open hindrance causes, most frequent first', () => {
  expect(summarizePortfolio(PROJECTS).hindranceCounts).toEqual([
    { value: 'funds', projectCount: 2 },
    { value: 'land', projectCount: 1 },
  ]);
});

test.each([
  ['scheme', ['NABARD 5000.00', 'State Road Fund 2000.00']],
  ['workType', ['Bridge 5000.00', 'Road 2000.00']],
  ['officer', ['Anil Patil 6000.00', 'Meera Kulkarni 5000.00', 'No officer assigned 1000.00']],
  ['contractor', ['Sahyadri Constructions 6000.00', 'No contractor 1000.00']],
] as const)('buildBreakdown by %s sums each group, largest first', (dimension, expectedGroups) => {
  const groups = buildBreakdown(PROJECTS, dimension);

  expect(groups.map(group => `${group.label} ${group.sanctionedCost}`)).toEqual(expectedGroups);
});

test.each([
  ['scheme', [1, 2]],
  ['workType', [1, 2]],
  ['officer', [2, 1, 1]],
  ['contractor', [2, 1]],
] as const)(
  'buildBreakdown by %s gives filters that select each group',
  (dimension, expectedCounts) => {
    const groups = buildBreakdown(PROJECTS, dimension);

    expect(groups.map(group => filterProjects(PROJECTS, group.filter).length)).toEqual(
      expectedCounts,
    );
  },
);
