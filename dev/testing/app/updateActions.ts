import type { ProgressUpdate } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { listItems } from '../server/recordReaders';
import type { TestUser } from '../server/startTestServer';
import { enterText, pressButton } from './screenActions';

export const TEST_REMARKS = 'Sub-base laid up to chainage 2+400.';

/** Starts on the update form. */
export async function addPhoto(source: 'Camera' | 'Gallery' = 'Camera'): Promise<void> {
  const photoCount = screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
  await pressButton(source);
  await screen.findByRole('button', { name: `Remove photo ${photoCount + 1}` });
}

/** Enters 40%, remarks and one camera photo. */
export async function fillUpdateForm(): Promise<void> {
  await enterText('Physical progress', '40');
  await enterText('Remarks', TEST_REMARKS);
  await addPhoto();
}

export function listSubmittedUpdates(user: TestUser): Promise<ProgressUpdate[]> {
  return listItems(user, '/updates?state=submitted');
}

/** Waits until exactly one update awaits review. */
export async function waitForSubmittedUpdate(user: TestUser): Promise<ProgressUpdate> {
  return waitFor(async () => {
    const updates = await listSubmittedUpdates(user);
    if (updates.length !== 1 || !updates[0]) {
      throw new Error(`Expected 1 submitted update, received ${updates.length}`);
    }
    return updates[0];
  });
}
