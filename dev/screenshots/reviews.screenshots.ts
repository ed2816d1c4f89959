import type { Page } from '@playwright/test';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  waitForText,
} from '../testing/browser/pageActions';
import { createTestProject } from '../testing/server/projectBuilders';
import {
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../testing/server/updateBuilders';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { buildIllustratedUpdate } from './createDivision';

async function openReview(page: Page, code: string) {
  await pressTab(page, 'Review');
  await page.getByRole('button', { name: new RegExp(`${code}.*From \\d+%`) }).click();
  await waitForText(page, 'Physical progress');
}

test('review queue', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await pressTab(page, 'Review');
  await phone.captureScreenshot('review-queue');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('review-queue-stored');
  await phone.changeSettings({ isOnline: true });

  await pressButton(page, 'Flagged');
  await pressButton(page, 'Project');
  await phone.captureScreenshot('review-queue-project-filter');

  await pressRadio(page, DEMO_CODES.lowerPct);
  await phone.captureScreenshot('review-queue-no-matches');
});

test('review queue without data', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('reviewer') });
  await captureLoadStates(phone, { name: 'review-queue', pathPrefix: '/updates' }, () =>
    pressTab(phone.page, 'Review'),
  );
  await phone.captureScreenshot('review-queue-empty');
});

test('review of an off-site update', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await openReview(page, DEMO_CODES.offSite);
  await phone.captureScreenshot('review-off-site');

  await page.getByText('No comments yet').scrollIntoViewIfNeeded();
  await phone.captureScreenshot('review-map');

  await pressButton(page, 'Return');
  await pressButton(page, 'Return update');
  await phone.captureScreenshot('review-return-without-reason');

  await pressButton(page, 'Close');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('review-offline');
});

test('review of a lower percentage', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await openReview(phone.page, DEMO_CODES.lowerPct);
  await pressButton(phone.page, 'Approve');
  await phone.captureScreenshot('review-override');
});

test('review of ten photos with comments', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await openReview(phone.page, DEMO_CODES.tenPhotos);
  await phone.captureScreenshot('review-ten-photos');

  await pressButton(phone.page, 'Add comment');
  await enterText(phone.page, 'Comment', 'Please send the 28-day cube results when they arrive.');
  await phone.captureScreenshot('review-comment');
});

test('review of flagged evidence', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const codesByScreenshot = {
    'review-gallery-photos': DEMO_CODES.longName,
    'review-mock-location': DEMO_CODES.devanagariName,
    'review-reused-photo': DEMO_CODES.reusedPhoto,
  };
  for (const [name, code] of Object.entries(codesByScreenshot)) {
    await openReview(phone.page, code);
    await phone.captureScreenshot(name);
    await pressButton(phone.page, 'Back');
  }
});

test('review without an approval', async ({ openPhone, server }) => {
  const admin = await server.createUser('admin', { name: 'Sanjay Deshmukh' });
  const author = await server.createUser('reviewer', { name: 'Meera Kulkarni' });
  const code = 'RD/2026/014';
  const project = await createTestProject(admin, { code, assignedOfficerIds: [author.id] });
  const update = await submitTestUpdate(author, project, await buildIllustratedUpdate(90));
  await createApprovedUpdate(author, admin, project, await buildIllustratedUpdate(100));
  await admin.api.post(`/projects/${project.id}/close`);

  const phone = await openPhone({ user: admin });
  await openReview(phone.page, code);
  await phone.captureScreenshot('review-closed-project');

  await phone.signIn(author);
  await openReview(phone.page, code);
  await phone.captureScreenshot('review-own-update');

  await returnTestUpdate(admin, update);
  await waitForText(phone.page, 'Returned by');
  await phone.captureScreenshot('review-already-decided');
});

test('return', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await openReview(phone.page, DEMO_CODES.offSite);
  await pressButton(phone.page, 'Return');
  await enterText(phone.page, 'Reason', 'Please take the photos at the site.');
  const options = { name: 'review-return', pathPrefix: '/updates/' };
  await captureWriteStates(phone, options, 'Return update');
});

test('approval', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await pressTab(phone.page, 'Review');
  await waitForText(phone.page, 'Off-site');
  await phone.failRequests('/updates?projectId');
  await openReview(phone.page, DEMO_CODES.offSite);
  await captureWriteStates(phone, { name: 'review-approval', pathPrefix: '/updates/' }, 'Approve');
});
