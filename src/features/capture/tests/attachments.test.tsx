import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createSampleJpeg } from '../../../../dev/adapters/sampleFiles';
import { enterText, pressButton } from '../../../../dev/testing/app/screenActions';
import {
  addPhoto,
  fillUpdateForm,
  waitForSubmittedUpdate,
} from '../../../../dev/testing/app/updateActions';
import { openUpdateForm } from './openUpdateForm';

describe('attachments', () => {
  test('reach the server with their provenance', async () => {
    const { reviewer } = await openUpdateForm();
    await fillUpdateForm();
    await addPhoto('Gallery');
    await pressButton('Add PDF');
    await screen.findByText('Measurement sheet.pdf');

    await pressButton('Save update');

    expect((await waitForSubmittedUpdate(reviewer)).attachments).toMatchObject([
      { source: 'camera', distanceM: 42, accuracyM: 8, capturedAt: expect.any(String) },
      { source: 'gallery', distanceM: null, capturedAt: null },
      { kind: 'document', fileName: 'Measurement sheet.pdf' },
    ]);
  });

  test('from the camera and the gallery are resized to 1600 px at quality 70', async () => {
    const { device } = await openUpdateForm();

    await addPhoto('Camera');
    await addPhoto('Gallery');

    const expectedOptions = { maxDimensionPx: 1600, quality: 70 };
    expect(device.photoResizer.requestedOptions).toEqual([expectedOptions, expectedOptions]);
  });

  test('are limited to 10 photos', async () => {
    const { device } = await openUpdateForm();
    await addPhoto('Camera');
    device.camera.enqueueResult(range(12).map(() => createSampleJpeg()));

    await pressButton('Gallery');

    expect(await screen.findByText('10 of 10')).toBeVisible();
    await screen.findByRole('button', { name: 'Save update', disabled: false });
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  test('are limited to 5 documents', async () => {
    await openUpdateForm();

    for (let count = 0; count < 5; count += 1) {
      await pressButton('Add PDF');
    }

    expect(await screen.findByText('5 of 5')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add PDF' })).toBeNull();
  });

  test('from the gallery are kept when another one cannot be decoded', async () => {
    const { device } = await openUpdateForm();
    jest.spyOn(device.photoResizer, 'resizeToJpeg').mockRejectedValueOnce(new Error('Corrupt'));
    device.camera.enqueueResult([createSampleJpeg(), createSampleJpeg()]);

    await addPhoto('Gallery');

    expect(screen.getByText(/^A file could not be added/)).toBeVisible();
    expect(screen.getByText('1 of 10')).toBeVisible();
  });

  test('keep the form open until they are stored', async () => {
    const { device } = await openUpdateForm();
    jest.spyOn(device.photoResizer, 'resizeToJpeg').mockReturnValue(new Promise(() => {}));
    await pressButton('Camera');
    await screen.findByLabelText('Preparing photo');

    await pressButton('Close form');

    expect(await screen.findByText('Wait a moment while the photos are saved.')).toBeVisible();
    expect(screen.getByLabelText('Remarks')).toBeVisible();
  });

  test('from the camera are removed after a confirmation', async () => {
    await openUpdateForm();
    await addPhoto('Camera');

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');

    expect(await screen.findByText('0 of 10')).toBeVisible();
  });
});

describe('a blocked camera permission', () => {
  async function pressBlockedCamera() {
    const app = await openUpdateForm(({ device }) =>
      device.permissions.setStatus('camera', 'blocked'),
    );
    await pressButton('Camera');
    return app;
  }

  test('shows a link to Settings', async () => {
    const { device } = await pressBlockedCamera();

    await pressButton('Open settings');

    expect(device.permissions.settingsOpenCount).toBe(1);
  });

  test('leaves the gallery usable', async () => {
    await pressBlockedCamera();

    await addPhoto('Gallery');

    expect(screen.getByText('1 of 10')).toBeVisible();
  });
});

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

  expect(
    await screen.findByRole('button', { name: 'View photo 1, from the gallery' }),
  ).toBeVisible();
  expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('Side drains cast');
});
