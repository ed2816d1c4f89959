import type { FlaggedProject } from '../../projects/attentionFlags';
import { filterProjects, type ProjectFilter } from '../projectFilter';
import { buildProject, listIds } from './buildProject';

test.each<[ProjectFilter, Partial<FlaggedProject>]>([
  [{ searchText: 'venna' }, { name: 'Bridge across the Venna' }],
  [{ statuses: ['stalled', 'closed'] }, { status: 'closed' }],
  [{ workTypes: ['bridge'] }, { workType: 'bridge' }],
  [{ schemes: ['NABARD'] }, { scheme: 'NABARD' }],
  [{ officerIds: ['meera'] }, { assignedOfficerIds: ['anil', 'meera'] }],
  [{ officerIds: [null] }, { assignedOfficerIds: [] }],
  [{ contractors: [null] }, { contractor: null }],
  [{ attentionFlags: ['spending_ahead'] }, { attentionFlags: ['overdue', 'spending_ahead'] }],
  [{ hindranceCauses: ['land'] }, { openHindranceCauses: ['land'] }],
  [{ isLocationMissing: true }, { lat: null, lng: null }],
])('filterProjects with %j selects only a project with %j', (filter, overrides) => {
  const projects = [buildProject(), buildProject({ id: 'expected', ...overrides })];

  expect(listIds(filterProjects(projects, filter))).toEqual(['expected']);
});

test('filterProjects ignores the open hindrances of a finished project', () => {
  const projects = [buildProject({ status: 'closed', openHindranceCauses: ['land'] })];

  expect(filterProjects(projects, { hindranceCauses: ['land'] })).toEqual([]);
});

test('filterProjects requires every criterion', () => {
  const projects = [
    buildProject({ status: 'stalled' }),
    buildProject({ workType: 'bridge' }),
    buildProject({ id: 'expected', status: 'stalled', workType: 'bridge' }),
  ];

  const matches = filterProjects(projects, { statuses: ['stalled'], workTypes: ['bridge'] });

  expect(listIds(matches)).toEqual(['expected']);
});

test('filterProjects ignores empty criteria', () => {
  const filter = { searchText: '', statuses: [], isLocationMissing: false };

  expect(filterProjects([buildProject()], filter)).toHaveLength(1);
});
