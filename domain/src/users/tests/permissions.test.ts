import * as permissions from '../permissions';

const ROLES = ['field', 'reviewer', 'admin', 'viewer'];
const ASSIGNED_PROJECT = { assignedOfficerIds: ['actor'] };
const UNASSIGNED_PROJECT = { assignedOfficerIds: ['other'] };

test.each([
  ['canAdminister', 'any record', ['admin'], null],
  ['isOfficeUser', 'any record', ['reviewer', 'admin'], null],
  ['canReadProject', 'an assigned project', ROLES, ASSIGNED_PROJECT],
  ['canReadProject', 'an unassigned project', ['reviewer', 'admin', 'viewer'], UNASSIGNED_PROJECT],
  ['canAddUpdate', 'an assigned project', ['field', 'reviewer', 'admin'], ASSIGNED_PROJECT],
  ['canAddUpdate', 'an unassigned project', [], UNASSIGNED_PROJECT],
  [
    'canContributeToProject',
    'an assigned project',
    ['field', 'reviewer', 'admin'],
    ASSIGNED_PROJECT,
  ],
  ['canContributeToProject', 'an unassigned project', ['reviewer', 'admin'], UNASSIGNED_PROJECT],
  ['canReviewUpdate', "another user's update", ['reviewer', 'admin'], { authorId: 'other' }],
  ['canReviewUpdate', "the actor's own update", [], { authorId: 'actor' }],
])('%s for %s admits %j', (functionName, _condition, expectedRoles, record) => {
  const admittedRoles = ROLES.filter(role =>
    permissions[functionName]({ id: 'actor', role }, record),
  );

  expect(admittedRoles).toEqual(expectedRoles);
});

test.each([
  [true, ['field', 'reviewer', 'admin']],
  [false, []],
])('canBeAssigned with active=%s admits %j', (active, expectedRoles) => {
  expect(ROLES.filter(role => permissions.canBeAssigned({ role, active }))).toEqual(expectedRoles);
});

test.each([
  ["the author's returned update", true, {}],
  ["another user's update", false, { authorId: 'other' }],
  ['a submitted update', false, { state: 'submitted' }],
  ['an update with a replacement', false, { replacedByUpdateId: 'replacement' }],
])('canReplaceUpdate for %s returns %s', (_condition, expected, changes) => {
  const update = { authorId: 'actor', state: 'returned', replacedByUpdateId: null, ...changes };

  expect(permissions.canReplaceUpdate({ id: 'actor', role: 'field' }, update)).toBe(expected);
});
