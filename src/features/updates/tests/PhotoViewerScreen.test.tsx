import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import {
  createTestJpeg,
  type UploadFields,
} from '../../../../dev/testing/server/attachmentBuilders';
import { submitTestUpdate } from '../../../../dev/testing/server/updateBuilders';

const CAMERA_PHOTO = {
  source: 'camera',
  capturedAt: '2026-12-19T09:32:00+05:30',
  lat: 17.9012,
  lng: 73.9481,
  accuracyM: 8,
} as const;
const GALLERY_PHOTO = { source: 'gallery' } as const;

async function openTimeline(photos: (UploadFields & { content?: Buffer })[]) {
  const { server, officer, project } = await startAppDivision();
  await submitTestUpdate(officer, project, { photos });
  const { device } = await renderApp(server, { user: officer });
  await openProject('RD/2026/014', 'Progress');
  await screen.findByText('Submitted');
  return device;
}

describe('PhotoViewerScreen', () => {
  test('a camera photo shows its own time and position', async () => {
    await openTimeline([CAMERA_PHOTO]);

    await pressButton('Photo 1 of 1');

    expect(await screen.findByText('Anil Patil · 19 Dec 2026, 09:32')).toBeVisible();
    expect(screen.getByText('17.9012, 73.9481 · ±8 m')).toBeVisible();
  });

  test('a camera photo taken outside the radius is marked Off-site', async () => {
    await openTimeline([{ ...CAMERA_PHOTO, lat: 17.9192 }]);

    await pressButton('Photo 1 of 1');

    await screen.findByText('Taken with the camera');
    expect(screen.getByText('Off-site')).toBeVisible();
  });

  test('a gallery photo says that its time and position are unknown', async () => {
    await openTimeline([CAMERA_PHOTO, GALLERY_PHOTO]);

    await pressButton('Photo 2 of 2, Gallery');

    expect(await screen.findByText('Chosen from the gallery')).toBeVisible();
    expect(screen.getByText('When and where it was taken is not known.')).toBeVisible();
  });

  test('a photo without a source is not presented as a camera photo', async () => {
    await openTimeline([{}]);

    await pressButton('Photo 1 of 1, Unverified');

    expect(await screen.findByText('Source not recorded')).toBeVisible();
  });

  test('Next photo shows the following photo with its provenance', async () => {
    await openTimeline([CAMERA_PHOTO, GALLERY_PHOTO]);
    await pressButton('Photo 1 of 2');

    await pressButton('Next photo');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
    expect(screen.getByText('Chosen from the gallery')).toBeVisible();
  });

  test('Share photo passes the original file to the share sheet', async () => {
    const content = await createTestJpeg();
    const { sharing } = await openTimeline([{ ...CAMERA_PHOTO, content }]);
    await pressButton('Photo 1 of 1');

    await pressButton('Share photo');

    await waitFor(() =>
      expect(sharing.sharedFiles.map(file => Buffer.from(file.bytes))).toEqual([content]),
    );
  });

  test('offline, reports that the original could not be downloaded', async () => {
    const { connectivity } = await openTimeline([CAMERA_PHOTO]);
    connectivity.setOnline(false);

    await pressButton('Photo 1 of 1');

    expect(await screen.findByText(/^The full-size photo could not be downloaded/)).toBeVisible();
  });
});
