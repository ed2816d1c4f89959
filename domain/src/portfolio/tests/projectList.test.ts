import { buildProjectList, getFlaggedProject } from '../projectList';
import { buildProject, listIds } from './buildProject';

test('buildProjectList puts the most recently updated project first', () => {
  const projects = [
    buildProject({ id: 'older', updatedAt: '2027-01-08T04:00:00.000Z' }),
    buildProject({ id: 'newer', updatedAt: '2027-01-08T04:00:01.000Z' }),
  ];

  expect(listIds(buildProjectList(projects, '2027-01-08'))).toEqual(['newer', 'older']);
});

test('getFlaggedProject returns the same object for the same project and date', () => {
  const project = buildProject();

  expect(getFlaggedProject(project, '2027-01-08')).toBe(getFlaggedProject(project, '2027-01-08'));
});

test('getFlaggedProject recomputes the flags for another date', () => {
  const project = buildProject({ targetDate: '2027-04-30' });
  getFlaggedProject(project, '2027-04-30');

  expect(getFlaggedProject(project, '2027-05-01').attentionFlags).toContain('overdue');
});
