import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createSamplePdf } from '../adapters/sampleFiles';
import { createSitePhoto } from '../seed/demoFiles';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  getButton,
  openProject,
  pressButton,
  pressTab,
  scrollToText,
  waitForText,
} from '../testing/browser/pageActions';
import { createTestProject } from '../testing/server/projectBuilders';
import type { TestServer } from '../testing/server/startTestServer';
import {
  closeTestProject,
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../testing/server/updateBuilders';
import { createDivision } from './createDivision';

const NEAR_SITE = { lat: 17.9012, lng: 73.9485 };
const REMARKS = 'Bituminous macadam laid from km 4/200 to 5/600. Side drains in progress.';
const OTHER_WORKS = {
  'DR/2026/007': 'मार्केट यार्ड रस्त्यालगत पावसाळी गटाराचे बांधकाम, ता. वाई, जि. सातारा',
  'RD/2026/009':
    'Improvements to the approach road to Limb, with cross drainage works, protection walls and road furniture, km 0/000 to 7/450, Taluka Satara',
  'BL/2026/004': 'Repairs to the rest house at Medha',
};

async function createStartedProject(server: TestServer) {
  const division = await createDivision(server);
  await createApprovedUpdate(division.officer, division.admin, division.project);
  return division;
}

async function openForm(page: Page, code: string) {
  await openProject(page, code);
  await pressButton(page, 'Add update');
}

async function fillForm(page: Page) {
  await enterText(page, 'Physical progress', '46');
  await enterText(page, 'Remarks', REMARKS);
  await pressButton(page, 'Camera');
  await pressButton(page, 'Camera');
  await getButton(page, 'View photo 2').waitFor();
}

test('progress update form', async ({ openPhone, server }) => {
  const { officer, project } = await createStartedProject(server);
  const phone = await openPhone({ user: officer, position: null });
  const { page } = phone;
  await openForm(page, project.code);
  await phone.captureScreenshot('update-form-searching');
  await phone.changeSettings({ position: { ...NEAR_SITE, accuracyM: 240 } });
  await phone.captureScreenshot('update-form-weak-signal');
  await phone.changeSettings({ position: NEAR_SITE, eastOffsetM: 2000 });
  await pressButton(page, 'Save update');
  await phone.captureScreenshot('update-form-off-site-errors');

  await phone.changeSettings({ eastOffsetM: 0 });
  await fillForm(page);
  const pdf = { fileName: 'Density test report.pdf', bytes: createSamplePdf('Density test') };
  await phone.chooseFiles(getButton(page, 'Add PDF'), [pdf]);
  await getButton(page, `Remove ${pdf.fileName}`).waitFor();
  await phone.captureScreenshot('update-form');
  await getButton(page, 'View photo 1').click({ position: { x: 16, y: 64 } });
  await phone.captureScreenshot('update-form-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove photo 1');
  await phone.captureScreenshot('update-form-remove-photo');
  await pressButton(page, 'Cancel');

  const photos = range(8).map(async seed => ({
    fileName: `${seed}.jpg`,
    bytes: new Uint8Array(
      await createSitePhoto({ workType: 'road', physicalPct: 12 * seed, seed }, ''),
    ),
  }));
  await phone.chooseFiles(getButton(page, 'Gallery'), await Promise.all(photos));
  await waitForText(page, '10 of 10');
  await enterText(page, 'Physical progress', '35');
  await phone.captureScreenshot('update-form-ten-photos-lower');

  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add PDF')]);
  await phone.restartApp();
  await waitForText(page, 'Your draft is safe');
  await page.evaluate(async () => {
    (await window.phoneControls).device.outboxStorage.failingWriteCount = Infinity;
  });
  await pressButton(page, 'Save update');
  await phone.captureScreenshot('update-form-restored-disk-full');
});

test('correction with permissions denied', async ({ openPhone, server }) => {
  const { admin, officer, project } = await createStartedProject(server);
  const content = await createSitePhoto({ workType: 'road', physicalPct: 50, seed: 1 }, '');
  const overrides = { physicalPct: 100, lat: null, lng: null, photos: [{ content }] };
  await returnTestUpdate(admin, await submitTestUpdate(officer, project, overrides));
  const phone = await openPhone({
    user: officer,
    cameraPermission: 'blocked',
    locationPermission: 'blocked',
  });
  const { page } = phone;
  await openProject(page, project.code, 'Progress');
  await pressButton(page, 'Correct and resend');
  await pressButton(page, 'Camera');
  await phone.captureScreenshot('update-form-correction-denied');
});

test('outbox', async ({ openPhone, server }) => {
  const { admin, officer, project } = await createStartedProject(server);
  const [drain, closedRoad, building] = await Promise.all(
    Object.entries(OTHER_WORKS).map(([code, name]) =>
      createTestProject(admin, { code, name, assignedOfficerIds: [officer.id] }),
    ),
  );
  const phone = await openPhone({ user: officer, position: NEAR_SITE });
  const { page } = phone;
  await waitForText(page, '4 assigned to you');
  await pressTab(page, 'Outbox');
  await phone.captureScreenshot('outbox-empty');

  await pressTab(page, 'Projects');
  await phone.changeSettings({ isOnline: false });
  for (const work of [project, drain!, closedRoad!, building!]) {
    await openForm(page, work.code);
    await fillForm(page);
    await pressButton(page, work === building ? 'Close form' : 'Save update');
    if (work === building) {
      await phone.captureScreenshot('project-with-draft');
    }
    await pressButton(page, 'Back');
  }
  await pressTab(page, 'Outbox');
  await phone.advanceTime(5_000);
  await phone.captureScreenshot('outbox-offline');

  await closeTestProject(officer, admin, closedRoad!);
  await page.route(`${server.url}/updates`, async route => {
    const { projectId } = route.request().postDataJSON();
    if (projectId !== project.id) {
      await (projectId === drain!.id ? route.fulfill({ status: 503 }) : route.continue());
    }
  });
  await phone.changeSettings({ isOnline: true });
  await waitForText(page, 'This project has been closed');
  await phone.captureScreenshot('outbox');
  await scrollToText(page, 'Move to drafts');
  await phone.captureScreenshot('outbox-failed-and-draft');
  await pressButton(page, /^Delete,/);
  await phone.captureScreenshot('outbox-delete-draft');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await phone.captureScreenshot('profile-sign-out-unsent');
});

test('outbox with damaged storage', async ({ openPhone, server }) => {
  const officer = await server.createUser('field', { name: 'Anil Patil' });
  const phone = await openPhone({ user: officer });
  const { page } = phone;
  await pressTab(page, 'Outbox');
  await page.evaluate(async userId => {
    const { outboxStorage, appLifecycle } = (await window.phoneControls).device;
    await outboxStorage.setItems({ [`${userId}:1`]: '{', [`${userId}:2`]: '{"version":2}' });
    appLifecycle.enterForeground();
  }, officer.id);
  await phone.captureScreenshot('outbox-unreadable');

  await page.evaluate(async () => {
    const { outboxStorage, appLifecycle } = (await window.phoneControls).device;
    outboxStorage.failingReadCount = Infinity;
    appLifecycle.enterForeground();
  });
  await phone.captureScreenshot('outbox-error');
});
