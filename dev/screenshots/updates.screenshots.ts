import type { Page } from '@playwright/test';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { enterText, openProject, pressButton } from '../testing/browser/pageActions';

function getUpdateButtons(page: Page) {
  return page.getByRole('button', { name: /^Open the \d+% update/ });
}

/** The centre of a card can be a photo, which opens the viewer. */
const CARD_CORNER = { position: { x: 20, y: 20 } };

test('timeline with a returned update', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured, 'Progress');
  await phone.captureScreenshot('progress');

  await getUpdateButtons(page).nth(1).click(CARD_CORNER);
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

  await getUpdateButtons(page).first().click(CARD_CORNER);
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
  await enterText(page, 'Comment', 'The cube results are due on Friday.');
  await phone.captureScreenshot('update-comment-offline');

  await pressButton(page, 'Photo 9 of 10');
  await phone.captureScreenshot('photo-viewer-offline');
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

test('timeline without updates', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await phone.failRequests('/updates');
  await openProject(phone.page, DEMO_CODES.notStarted, 'Progress');
  await phone.captureScreenshot('progress-error');

  await phone.restoreRequests();
  await pressButton(phone.page, 'Retry');
  await phone.captureScreenshot('progress-empty');
});

test('loading timeline', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await phone.stallRequests('/updates');
  await openProject(phone.page, DEMO_CODES.featured, 'Progress');
  await phone.captureScreenshot('progress-loading');
});
