import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listItemIds, listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  approveTestUpdate,
  createTestComment,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

async function readUnreadCount(user) {
  return (await requireSuccess(user.api.get('/notifications?limit=1'))).unreadCount;
}

describe.each(PERSISTENCE_KINDS)('/notifications on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function submitTwoUpdates() {
    const division = await createDivision();
    const firstUpdate = await submitTestUpdate(division.officer, division.project);
    const secondUpdate = await submitTestUpdate(division.officer, division.project);
    return { ...division, firstUpdate, secondUpdate };
  }

  test('GET lists the newest first', async () => {
    const { reviewer, firstUpdate, secondUpdate } = await submitTwoUpdates();

    expect(await listItems(reviewer, '/notifications')).toMatchObject([
      { updateId: secondUpdate.id },
      { updateId: firstUpdate.id },
    ]);
  });

  test('unreadCount covers every page', async () => {
    const { reviewer } = await submitTwoUpdates();

    expect(await readUnreadCount(reviewer)).toBe(2);
  });

  test('GET omits a project from which the reader was unassigned', async () => {
    const { admin, officer, project } = await createDivision();

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    const { body } = await officer.api.get('/notifications');
    expect(body).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });

  test('GET omits the unassigned projects of a reviewer who becomes a field officer', async () => {
    const { server, admin, reviewer } = await submitTwoUpdates();

    await requireSuccess(admin.api.patch(`/users/${reviewer.id}`, { role: 'field' }));

    expect(await listItems(await server.signIn(reviewer), '/notifications')).toEqual([]);
  });

  test.each([
    ['an approval', approveTestUpdate],
    ['a return', returnTestUpdate],
  ])(
    "%s marks every reviewer's request for that update as read",
    async (_decision, reviewUpdate) => {
      const { admin, reviewer, firstUpdate } = await submitTwoUpdates();

      const { reviewedAt } = await reviewUpdate(admin, firstUpdate);

      const notifications = await listItems(reviewer, '/notifications');
      expect(notifications.map(notification => notification.readAt)).toEqual([null, reviewedAt]);
    },
  );

  test("a decision leaves the notifications of the update's comments unread", async () => {
    const { admin, reviewer, officer, project } = await createDivision();
    const update = await submitTestUpdate(officer, project);
    await createTestComment(officer, update);

    await approveTestUpdate(admin, update);

    const notifications = await listItems(reviewer, '/notifications');
    expect(notifications.filter(({ readAt }) => !readAt)).toMatchObject([
      { kind: 'comment_added' },
    ]);
  });

  test('POST /read marks only the given ids', async () => {
    const { reviewer } = await submitTwoUpdates();
    const [newestId] = await listItemIds(reviewer, '/notifications');

    await reviewer.api.post('/notifications/read', { ids: [newestId] });

    const notifications = await listItems(reviewer, '/notifications');
    expect(notifications.filter(({ readAt }) => readAt)).toMatchObject([{ id: newestId }]);
  });

  test.each([
    [{}, 0],
    [{ ids: [] }, 2],
  ])('POST /read with %j leaves %i of 2 unread', async (body, expectedCount) => {
    const { reviewer } = await submitTwoUpdates();

    await requireSuccess(reviewer.api.post('/notifications/read', body));

    expect(await readUnreadCount(reviewer)).toBe(expectedCount);
  });

  test("POST /read ignores another user's ids", async () => {
    const { admin, reviewer } = await submitTwoUpdates();
    const ids = await listItemIds(reviewer, '/notifications');

    await requireSuccess(admin.api.post('/notifications/read', { ids }));

    expect(await readUnreadCount(reviewer)).toBe(2);
  });
});
