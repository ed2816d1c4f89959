import type { ProgressUpdate, UpdateComment } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createRecordingDevice } from '../../../../dev/testing/app/createRecordingDevice';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { enterText, openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { listItems } from '../../../../dev/testing/server/recordReaders';
import {
  closeTestProject,
  createApprovedUpdate,
  createTestComment,
} from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;
let update: ProgressUpdate;

beforeEach(async () => {
  division = await startAppDivision();
  update = await createApprovedUpdate(division.officer, division.reviewer, division.project);
});

async function openUpdate(user = division.officer) {
  const recordingDevice = createRecordingDevice();
  await renderSyncedApp(division.server, { user, device: recordingDevice.device });
  await openProject('RD/2026/014', 'Progress');
  await pressButton(/^Open the 40% update/);
  await screen.findByRole('heading', { name: 'Comments' });
  return recordingDevice;
}

async function sendComment(text: string) {
  await enterText('Comment', text);
  await pressButton('Send comment');
}

function waitForEmptyComposer() {
  return waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
}

async function fetchCommentTexts() {
  const path = `/comments?updateId=${update.id}`;
  const comments = await listItems<UpdateComment>(division.admin, path);
  return comments.map(comment => comment.text);
}

describe('CommentThread', () => {
  test("another user's comment appears without a refresh", async () => {
    await openUpdate();

    await createTestComment(division.reviewer, update, 'Send the density report.');

    expect(await screen.findByText('Send the density report.')).toBeVisible();
  });

  test('a viewer reads comments', async () => {
    await createTestComment(division.reviewer, update, 'Send the density report.');

    await openUpdate(await division.server.createUser('viewer'));

    expect(await screen.findByText('Send the density report.')).toBeVisible();
  });
});

describe('CommentComposer', () => {
  test('a sent comment moves from the input to the thread', async () => {
    await openUpdate();

    await sendComment('Report follows on Monday.');

    expect(await screen.findByText('Report follows on Monday.')).toBeVisible();
    await waitForEmptyComposer();
  });

  test('for a viewer, is absent', async () => {
    await openUpdate(await division.server.createUser('viewer'));

    expect(screen.queryByLabelText('Comment')).toBeNull();
  });

  test('on a closed project, is absent', async () => {
    await closeTestProject(division.officer, division.admin, division.project);

    await openUpdate();

    expect(screen.queryByLabelText('Comment')).toBeNull();
  });

  test('with only spaces, disables sending', async () => {
    await openUpdate();

    await enterText('Comment', '   ');

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  test('with 1,001 characters, shows the limit', async () => {
    await openUpdate();

    await sendComment('a'.repeat(1001));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 1000 characters.');
  });

  test('offline, keeps its input for sending after reconnection', async () => {
    const { device } = await openUpdate();
    device.connectivity.setOnline(false);
    await enterText('Comment', 'No signal at the site.');
    await screen.findByText(/^You are offline\. Connect/);

    device.connectivity.setOnline(true);
    await pressButton('Send comment');

    expect(await screen.findByText('No signal at the site.')).toBeVisible();
  });

  test('after a lost response, a retry stores the comment once', async () => {
    const { dropNextResponse } = await openUpdate();
    dropNextResponse('/comments');
    await sendComment('Sent twice.');
    await screen.findByRole('alert');

    await pressButton('Send comment');

    await waitForEmptyComposer();
    expect(await fetchCommentTexts()).toEqual(['Sent twice.']);
  });

  test('with unsent text, asks before the screen closes', async () => {
    await openUpdate();
    await enterText('Comment', 'Unfinished');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
