import { MINUTE_MS } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createSampleJpeg } from '../../../../dev/adapters/sampleFiles';
import { pressButton } from '../../../../dev/testing/app/screenActions';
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

  test('keep the other gallery photos when one cannot be decoded', async () => {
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

describe('the location', () => {
  test('follows the phone while the form is blank', async () => {
    const { device } = await openUpdateForm();
    await screen.findByText('On site · 42 m from the pin');

    device.locationProvider.setPosition({ lat: 17.9192, lng: 73.9481 });

    expect(await screen.findByText('Off-site · 2.0 km from the pin')).toBeVisible();
  });

  test('appears after the permission is granted at the prompt', async () => {
    await openUpdateForm(({ device }) =>
      device.permissions.setStatus('location', 'denied', 'granted'),
    );

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('appears after the permission is granted in Settings', async () => {
    const app = await openUpdateForm(({ device }) =>
      device.permissions.setStatus('location', 'blocked'),
    );
    await pressButton('Open settings to allow location');

    app.device.permissions.setStatus('location', 'granted');
    app.device.appLifecycle.enterForeground();

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('asks for precise accuracy under an approximate permission', async () => {
    await openUpdateForm(({ device }) => device.permissions.setStatus('location', 'approximate'));

    expect(await screen.findByText(/Allow precise location in Settings/)).toBeVisible();
  });

  test.each([
    ['a correct clock', null],
    ['the clock in 1970', 0],
  ])('ignores a fix cached at the previous site, with %s', async (_name, phoneTime) => {
    const { reviewer } = await openUpdateForm(({ device: { clock, locationProvider } }) => {
      const timestamp = clock.getTime() - 40 * MINUTE_MS;
      clock.setTime(phoneTime ?? clock.getTime());
      locationProvider.setPosition(null);
      locationProvider.cachedFix = {
        lat: 17.7,
        lng: 74,
        accuracyM: 5,
        isMockLocation: false,
        timestamp,
      };
    });
    await fillUpdateForm();

    await pressButton('Save update');

    expect(await waitForSubmittedUpdate(reviewer)).toMatchObject({ lat: null, lng: null });
  });

  test('comes from fixes in satellite time when the clock is in 1970', async () => {
    const fix = { lat: 17.9012, lng: 73.9485, accuracyM: 8, isMockLocation: false };
    const watchPosition = jest.fn(() => () => {});
    const app = await openUpdateForm(({ device }) => {
      device.clock.setTime(0);
      device.locationProvider.watchPosition = watchPosition;
    });
    await waitFor(() => expect(watchPosition).toHaveBeenCalled());
    const [deliverFix] = watchPosition.mock.lastCall;

    deliverFix({ ...fix, timestamp: Date.parse('2027-01-08T04:00:00Z') });
    app.device.clock.advanceTime(3_000);
    deliverFix({ ...fix, timestamp: Date.parse('2027-01-08T04:00:03Z') });

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('is flagged when it comes from a mock provider', async () => {
    const { reviewer } = await openUpdateForm(({ device }) =>
      device.locationProvider.setPosition({ lat: 17.9012, lng: 73.9481, isMockLocation: true }),
    );
    await fillUpdateForm();

    await pressButton('Save update');

    expect((await waitForSubmittedUpdate(reviewer)).evidenceFlags).toEqual(['mock_location']);
  });
});
