import { range } from 'es-toolkit';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  getButton,
  openProject,
  openTimelineUpdate,
  pressButton,
  scrollToEnd,
  waitForText,
} from '../testing/browser/pageActions';
import { submitTestUpdate } from '../testing/server/updateBuilders';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { buildIllustratedUpdate, createDivision } from './createDivision';

test('timeline with a returned update', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured, 'Progress');
  await phone.captureScreenshot('progress');

  await openTimelineUpdate(page, 1);
  await phone.captureScreenshot('update-returned');

  await phone.changeSettings({ isOnline: false });
  await pressButton(page, 'Correct and resend');
  await pressButton(page, 'Save update');
  await page.getByText('Queued').scrollIntoViewIfNeeded();
  await phone.captureScreenshot('progress-queued');
});

test('update with ten photos and comments', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.tenPhotos, 'Progress');
  await phone.captureScreenshot('progress-ten-photos');

  await openTimelineUpdate(page);
  await phone.captureScreenshot('update-ten-photos');

  await pressButton(page, 'Photo 2 of 10');
  await phone.captureScreenshot('photo-viewer');

  await page.mouse.move(310, 300);
  await page.mouse.down();
  await page.mouse.move(10, 300, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('heading', { name: 'Photo 3 of 10' }).waitFor();
  await page.mouse.dblclick(160, 340);
  await phone.captureScreenshot('photo-viewer-zoomed');

  await pressButton(page, 'Back');
  await phone.changeSettings({ isOnline: false });

  await pressButton(page, 'Photo 9 of 10');
  await phone.captureScreenshot('photo-viewer-offline');
});

test('comment', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openProject(phone.page, DEMO_CODES.tenPhotos, 'Progress');
  await openTimelineUpdate(phone.page);
  await enterText(phone.page, 'Comment', 'The cube results are due on Friday.');
  await captureWriteStates(
    phone,
    { name: 'update-comment', pathPrefix: '/comments' },
    'Send comment',
  );
});

test('gallery photos', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await openProject(phone.page, DEMO_CODES.longName, 'Progress');
  const galleryPhoto = phone.page.getByRole('button', { name: 'Gallery' }).first();
  await galleryPhoto.scrollIntoViewIfNeeded();
  await phone.captureScreenshot('progress-gallery-photos');

  await galleryPhoto.click();
  await phone.captureScreenshot('photo-viewer-gallery');
});

test('timeline without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await captureLoadStates(phone, { name: 'progress', pathPrefix: '/updates' }, () =>
    openProject(phone.page, DEMO_CODES.notStarted, 'Progress'),
  );
  await phone.captureScreenshot('progress-empty');
});

test('timeline whose next page is not stored', async ({ openPhone, server }) => {
  const { reviewer, officer, project } = await createDivision(server);
  const { photos } = await buildIllustratedUpdate(20);
  for (const physicalPct of range(1, 22)) {
    await submitTestUpdate(officer, project, { physicalPct, photos });
  }
  const phone = await openPhone({ user: reviewer });
  await openProject(phone.page, project.code, 'Progress');
  await waitForText(phone.page, '21%');
  await phone.changeSettings({ isOnline: false });
  await scrollToEnd(phone.page, /load the rest of the updates/);
  await phone.captureScreenshot('progress-next-page-offline');
});

test('corrected update without its stored comments', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.corrected, 'Progress');
  await openTimelineUpdate(page);
  await phone.captureScreenshot('update-correction');
  await captureLoadStates(phone, { name: 'comments', pathPrefix: '/comments' }, () =>
    pressButton(page, 'Open the returned update'),
  );
});

test('photo viewer during a download', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await openProject(phone.page, DEMO_CODES.featured, 'Progress');
  await getButton(phone.page, 'Photo 1 of 3').locator('img').waitFor({ state: 'attached' });
  await phone.stallRequests('/attachments');
  await pressButton(phone.page, 'Photo 1 of 3');
  await phone.captureScreenshot('photo-viewer-loading');
});
