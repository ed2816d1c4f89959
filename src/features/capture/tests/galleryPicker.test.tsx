import { act, screen, waitFor } from '@testing-library/react-native';
import { createSampleJpeg } from '../../../../dev/adapters/sampleFiles';
import { enterText, pressButton } from '../../../../dev/testing/app/screenActions';
import { addPhoto } from '../../../../dev/testing/app/updateActions';
import { openUpdateForm } from './openUpdateForm';

describe('a gallery selection with an unreadable photo', () => {
  beforeEach(async () => {
    const { device } = await openUpdateForm();
    device.camera.enqueueResult([new Uint8Array(), createSampleJpeg()]);
    await addPhoto('Gallery');
  });

  test('adds the readable photo', () => {
    expect(screen.getByText('1 of 10')).toBeVisible();
  });

  test('reports the count of unreadable photos', () => {
    expect(screen.getByText(/^1 photo could not be opened/)).toBeVisible();
  });
});

test('the foreground event that ends a pick keeps the remarks and the photo', async () => {
  const { device } = await openUpdateForm();
  const pickPhotos = jest.spyOn(device.camera, 'pickPhotos');
  device.camera.enqueueResult(
    new Promise(resolve => device.appLifecycle.onForeground(() => resolve([createSampleJpeg()]))),
  );
  await enterText('Remarks', 'Side drains cast');
  await pressButton('Gallery');
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());

  await act(async () => device.appLifecycle.enterForeground());

  expect(await screen.findByLabelText('View photo 1, from the gallery')).toBeVisible();
  expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('Side drains cast');
});
