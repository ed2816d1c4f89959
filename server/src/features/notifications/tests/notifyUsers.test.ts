import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestHindrance } from '../../../../../dev/testing/server/hindranceBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listItemIds, listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';
import {
  createApprovedUpdate,
  createTestComment,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

async function listNotificationsOfKind(user, notificationKind) {
  const notifications = await listItems(user, '/notifications');
  return notifications.filter(notification => notification.kind === notificationKind);
}

/** Returns the keys of the division's users who have a notification of `notificationKind`. */
async function listRecipients(division, notificationKind) {
  const userKeys = ['admin', 'reviewer', 'viewer', 'officer', 'unassignedOfficer'];
  const notificationLists = await Promise.all(
    userKeys.map(userKey => listNotificationsOfKind(division[userKey], notificationKind)),
  );
  return userKeys.filter((_userKey, index) => notificationLists[index].length > 0);
}

describe.each(PERSISTENCE_KINDS)('notifications on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('a submitted update notifies reviewers and administrators', async () => {
    const division = await createDivision();

    await submitTestUpdate(division.officer, division.project);

    expect(await listRecipients(division, 'update_submitted')).toEqual(['admin', 'reviewer']);
  });

  test('a submitted update does not notify a disabled reviewer', async () => {
    const { server, admin, reviewer, officer, project } = await createDivision();
    await requireSuccess(admin.api.patch(`/users/${reviewer.id}`, { active: false }));

    await submitTestUpdate(officer, project);

    await admin.api.patch(`/users/${reviewer.id}`, { active: true });
    expect(await listItems(await server.signIn(reviewer), '/notifications')).toEqual([]);
  });

  test('an approval notifies only the author', async () => {
    const division = await createDivision();

    await createApprovedUpdate(division.officer, division.reviewer, division.project);

    expect(await listRecipients(division, 'update_approved')).toEqual(['officer']);
  });

  test('a return notifies the author with the reviewer, update and returnReason', async () => {
    const { officer, reviewer, project } = await createDivision();
    const update = await submitTestUpdate(officer, project);

    await returnTestUpdate(reviewer, update, 'The photos are blurred.');

    expect(await listNotificationsOfKind(officer, 'update_returned')).toMatchObject([
      {
        actorName: 'Sunita Rao',
        projectCode: project.code,
        projectName: 'Widening of Wai–Pachwad road',
        updateId: update.id,
        excerpt: 'The photos are blurred.',
        readAt: null,
      },
    ]);
  });

  test('a comment on a pending update notifies its officers and the rest of the office', async () => {
    const division = await createDivision();
    const update = await submitTestUpdate(division.officer, division.project);

    await createTestComment(division.reviewer, update);

    expect(await listRecipients(division, 'comment_added')).toEqual(['admin', 'officer']);
  });

  test("an officer's comment on a reviewed update notifies only its reviewer", async () => {
    const division = await createDivision();
    const { officer, reviewer, project } = division;

    await createTestComment(officer, await createApprovedUpdate(officer, reviewer, project));

    expect(await listRecipients(division, 'comment_added')).toEqual(['reviewer']);
  });

  test('a comment on a reviewed update notifies an earlier commenter', async () => {
    const { officer, reviewer, admin, project } = await createDivision();
    const update = await createApprovedUpdate(officer, reviewer, project);
    await createTestComment(admin, update, 'Question');

    await createTestComment(officer, update, 'Answer');

    const notifications = await listNotificationsOfKind(admin, 'comment_added');
    expect(notifications).toMatchObject([{ excerpt: 'Answer' }]);
  });

  test('a hindrance notifies the assigned officers and the office, except its author', async () => {
    const division = await createDivision();

    await createTestHindrance(division.admin, division.project);

    expect(await listRecipients(division, 'hindrance_added')).toEqual(['reviewer', 'officer']);
  });

  test('a new project notifies its officers', async () => {
    expect(await listRecipients(await createDivision(), 'project_assigned')).toEqual(['officer']);
  });

  test('adding an officer leaves each officer with one project_assigned notification', async () => {
    const { admin, officer, unassignedOfficer, project } = await createDivision();
    const officers = [officer, unassignedOfficer];

    await editTestProject(admin, project, { assignedOfficerIds: officers.map(user => user.id) });

    const lists = await Promise.all(officers.map(user => listItems(user, '/notifications')));
    expect(lists).toMatchObject([[{ kind: 'project_assigned' }], [{ kind: 'project_assigned' }]]);
  });

  test("a notification sends an event to its recipient's socket", async () => {
    const { officer, reviewer, project } = await createDivision();
    const socket = await openAuthenticatedSocket(reviewer.api);

    await submitTestUpdate(officer, project);

    const message = await socket.waitForMessage({ entity: 'notification' });
    expect(await listItemIds(reviewer, '/notifications')).toEqual([message.id]);
  });
});
