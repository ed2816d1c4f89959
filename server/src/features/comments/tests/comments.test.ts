import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';
import {
  createTestComment,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('/comments on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createPendingUpdate() {
    const division = await createDivision();
    const update = await submitTestUpdate(division.officer, division.project);
    const input = { id: randomUUID(), updateId: update.id, text: 'Which chainage is this?' };
    return { ...division, update, input };
  }

  test("POST answers 201 with the author's name and the update's project", async () => {
    const { reviewer, project, input } = await createPendingUpdate();

    expect(await reviewer.api.post('/comments', input)).toMatchObject({
      status: 201,
      body: { text: 'Which chainage is this?', authorName: 'Sunita Rao', projectId: project.id },
    });
  });

  test('commentCount counts a replayed comment once', async () => {
    const { officer, reviewer, update, input } = await createPendingUpdate();

    await createTestComment(officer, update);
    await requireSuccess(reviewer.api.post('/comments', input));
    await requireSuccess(reviewer.api.post('/comments', input));

    expect((await officer.api.get(`/updates/${update.id}`)).body.commentCount).toBe(2);
  });

  test.each([
    ['blank text', ' '],
    ['1,001 characters', 'x'.repeat(1001)],
  ])('POST rejects %s as validation_failed', async (_condition, text) => {
    const { officer, input } = await createPendingUpdate();

    const response = await officer.api.post('/comments', { ...input, text });

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'text' });
  });

  test('POST publishes an event for the update, whose commentCount changed', async () => {
    const { officer, reviewer, update } = await createPendingUpdate();
    const socket = await openAuthenticatedSocket(officer.api);

    await createTestComment(reviewer, update);

    expect((await socket.waitForMessage({ entity: 'update' })).id).toBe(update.id);
  });

  test("GET lists one update's comments to a viewer, oldest first", async () => {
    const { officer, reviewer, viewer, project, update } = await createPendingUpdate();
    await createTestComment(reviewer, update, 'Question');
    await createTestComment(officer, await submitTestUpdate(officer, project), 'Other update');
    await createTestComment(officer, update, 'Answer');

    const comments = await listItems(viewer, `/comments?updateId=${update.id}`);

    expect(comments.map(comment => comment.text)).toEqual(['Question', 'Answer']);
  });
});
