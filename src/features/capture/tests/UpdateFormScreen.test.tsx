import type { ProgressUpdate } from '@kosmark/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../dev/testing/app/screenActions';
import {
  addPhoto,
  fillUpdateForm,
  TEST_REMARKS,
  waitForSubmittedUpdate,
} from '../../../../dev/testing/app/updateActions';
import {
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../dev/testing/server/updateBuilders';
import { openUpdateForm } from './openUpdateForm';

describe('the fields', () => {
  test('show the value of the slider', async () => {
    await openUpdateForm();

    fireEvent(screen.getByLabelText('Physical progress slider'), 'valueChange', 46);

    expect(await screen.findByDisplayValue('46')).toBeVisible();
  });

  test('show the next milestone', async () => {
    await openUpdateForm();

    expect(screen.getByText('Next milestone: Bituminous layers')).toBeVisible();
    expect(screen.getByText('70% by 28 Feb 2027')).toBeVisible();
  });

  test.each([
    ['Remarks', 'Too short', 'Enter at least 10 characters.'],
    ['Physical progress', '101', 'The maximum is 100.'],
    ['Physical progress', '', 'This is required.'],
  ])('refuse %s "%s"', async (label, text, expectedMessage) => {
    await openUpdateForm();
    await fillUpdateForm();
    await enterText(label, text);

    await pressButton('Save update');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('a percentage below the approved one', () => {
  async function enterLowerPercentage() {
    const app = await openUpdateForm(({ officer, reviewer, project }) =>
      createApprovedUpdate(officer, reviewer, project, { physicalPct: 55 }),
    );
    await fillUpdateForm();
    return app;
  }

  test('shows a warning', async () => {
    await enterLowerPercentage();

    expect(screen.getByText(/^This is lower than the approved 55%/)).toBeVisible();
  });

  test('shows a warning when a later approval exceeds the unedited value', async () => {
    const { officer, reviewer, project } = await openUpdateForm();

    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 55 });

    expect(await screen.findByText(/^This is lower than the approved 55%/)).toBeVisible();
  });

  test('can be submitted', async () => {
    const { reviewer } = await enterLowerPercentage();

    await pressButton('Save update');

    expect((await waitForSubmittedUpdate(reviewer)).physicalPct).toBe(40);
  });
});

describe('Save', () => {
  test('is refused without a photo', async () => {
    await openUpdateForm();
    await enterText('Remarks', TEST_REMARKS);

    await pressButton('Save update');

    expect(await screen.findByText('Add at least one photo.')).toBeVisible();
  });

  test('returns to the Progress tab of the project', async () => {
    await openUpdateForm();
    await fillUpdateForm();

    await pressButton('Save update');

    expect(await screen.findByRole('tab', { name: 'Progress', selected: true })).toBeVisible();
  });

  test('tapped twice queues one update', async () => {
    const { device } = await openUpdateForm();
    device.connectivity.setOnline(false);
    await fillUpdateForm();
    const button = await screen.findByRole('button', { name: 'Save update', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('tab', { name: 'Progress', selected: true });
    expect(await device.outboxStorage.getKeys()).toHaveLength(1);
  });

  test('submits the input typed on a full disk once space is free', async () => {
    const { device, reviewer } = await openUpdateForm();
    await fillUpdateForm();
    device.outboxStorage.failingWriteCount = Infinity;
    await enterText('Remarks', 'Typed while the disk was full.');
    await pressButton('Save update');
    await screen.findByText(/^Could not save on this phone/);

    device.outboxStorage.failingWriteCount = 0;
    await pressButton('Save update');

    expect((await waitForSubmittedUpdate(reviewer)).remarks).toBe('Typed while the disk was full.');
  });
});

describe('a draft', () => {
  test('is not stored when the form is closed after a cancelled photo', async () => {
    const { device } = await openUpdateForm();
    device.camera.enqueueResult([]);
    await pressButton('Camera');

    await pressButton('Close form');
    await screen.findByRole('button', { name: 'Add update' });

    expect(await device.outboxStorage.getKeys()).toEqual([]);
  });

  test('continues from the project detail with its input', async () => {
    await openUpdateForm();
    await enterText('Remarks', 'Half a sente');
    await screen.findByText('Draft saved');

    await pressButton('Close form');
    await pressButton('Continue draft');

    expect(await screen.findByDisplayValue('Half a sente')).toBeVisible();
  });

  test('that could not be stored asks before the form closes', async () => {
    const { device } = await openUpdateForm();
    device.outboxStorage.failingWriteCount = Infinity;
    await enterText('Remarks', TEST_REMARKS);
    await screen.findByText(/^Could not save on this phone/);

    await pressButton('Close form');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('reopens at launch after the app is killed behind the camera', async () => {
    const { device, restartApp } = await openUpdateForm();
    await fillUpdateForm();
    const takePhoto = jest.spyOn(device.camera, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await pressButton('Camera');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());

    await restartApp();

    expect(await screen.findByText('Your draft is safe')).toBeVisible();
    expect(screen.getByDisplayValue(TEST_REMARKS)).toBeVisible();
    expect(screen.getByText('1 of 10')).toBeVisible();
  });
});

describe('Correct and resend', () => {
  async function openCorrection() {
    let original: ProgressUpdate;
    const app = await openUpdateForm(async ({ officer, reviewer, project }) => {
      original = await returnTestUpdate(reviewer, await submitTestUpdate(officer, project));
    }, 'Correct and resend');
    return { ...app, original };
  }

  test('submits a replacement with the files, time and position of the visit', async () => {
    const { reviewer, original } = await openCorrection();

    await addPhoto('Gallery');
    await pressButton('Save update');

    expect(await waitForSubmittedUpdate(reviewer)).toMatchObject({
      replacesUpdateId: original.id,
      remarks: original.remarks,
      capturedAt: original.capturedAt,
      distanceM: 0,
      attachments: [{ id: original.attachmentIds[0] }, { source: 'gallery' }],
    });
  });

  test('stores nothing when the form is closed untouched', async () => {
    const { device } = await openCorrection();

    await pressButton('Close form');
    await screen.findByRole('button', { name: 'Correct and resend' });

    expect(await device.outboxStorage.getKeys()).toEqual([]);
  });

  test('is not offered while a correction is queued', async () => {
    const { device } = await openCorrection();
    device.connectivity.setOnline(false);

    await pressButton('Save update');

    expect(await screen.findByText('Your correction is in the Outbox.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Correct and resend' })).toBeNull();
  });
});
