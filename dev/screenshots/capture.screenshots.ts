import { range } from 'es-toolkit';
import { createSamplePdf } from '../adapters/sampleFiles';
import { createSitePhoto } from '../seed/demoFiles';
import { test } from '../testing/browser/fixtures';
import type { Phone } from '../testing/browser/Phone';
import { createTestProject } from '../testing/server/projectBuilders';
import type { TestServer } from '../testing/server/startTestServer';
import {
  closeTestProject,
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../testing/server/updateBuilders';

const NEAR_SITE = { lat: 17.9012, lng: 73.9485 };
const REMARKS = 'Bituminous macadam laid from km 4/200 to 5/600. Side drains in progress.';
const OTHER_WORKS = {
  'DR/2026/007': 'मार्केट यार्ड रस्त्यालगत पावसाळी गटाराचे बांधकाम, ता. वाई, जि. सातारा',
  'RD/2026/009':
    'Improvements to the approach road to Limb, with cross drainage works, protection walls and road furniture, km 0/000 to 7/450, Taluka Satara',
  'BL/2026/004': 'Repairs to the rest house at Medha',
};

async function createDivision(server: TestServer) {
  const admin = await server.createUser('admin', { name: 'Meera Kulkarni' });
  const officer = await server.createUser('field', { name: 'Anil Patil' });
  const project = await createTestProject(admin, {
    code: 'RD/2026/014',
    name: 'Widening and strengthening of Wai–Pachwad road, km 4/200 to 11/600',
    assignedOfficerIds: [officer.id],
    milestones: [{ name: 'Bituminous layers', date: '2027-02-28', cumulativePct: 70 }],
  });
  await createApprovedUpdate(officer, admin, project);
  return { admin, officer, project };
}

function getButton({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function openForm(phone: Phone, code: string) {
  await phone.page.getByLabel('Search by name or code').fill(code);
  await phone.page.getByText(code, { exact: true }).click();
  await getButton(phone, 'Add update').click();
}

async function fillForm(phone: Phone, physicalPct: string) {
  await phone.page.getByRole('textbox', { name: 'Physical progress' }).fill(physicalPct);
  await phone.page.getByLabel('Remarks').fill(REMARKS);
  await getButton(phone, 'Camera').click();
  await getButton(phone, 'Camera').click();
  await getButton(phone, 'View photo 2').waitFor();
}

test('progress update form', async ({ openPhone, server }) => {
  const { officer, project } = await createDivision(server);
  const phone = await openPhone({ user: officer, position: null });
  await openForm(phone, project.code);
  await phone.captureScreenshot('update-form-searching');
  await phone.changeSettings({ position: { ...NEAR_SITE, accuracyM: 240 } });
  await phone.captureScreenshot('update-form-weak-signal');
  await phone.changeSettings({ position: NEAR_SITE, eastOffsetM: 2000 });
  await getButton(phone, 'Save update').click();
  await phone.captureScreenshot('update-form-off-site-errors');

  await phone.changeSettings({ eastOffsetM: 0 });
  await fillForm(phone, '46');
  const pdf = { fileName: 'Density test report.pdf', bytes: createSamplePdf('Density test') };
  await phone.chooseFiles(getButton(phone, 'Add PDF'), [pdf]);
  await getButton(phone, `Remove ${pdf.fileName}`).waitFor();
  await phone.captureScreenshot('update-form');
  await getButton(phone, 'View photo 1').click({ position: { x: 16, y: 64 } });
  await phone.captureScreenshot('update-form-photo');
  await getButton(phone, 'Close').click();

  const photos = range(8).map(async seed => ({
    fileName: `${seed}.jpg`,
    bytes: new Uint8Array(
      await createSitePhoto({ workType: 'road', physicalPct: 12 * seed, seed }, ''),
    ),
  }));
  await phone.chooseFiles(getButton(phone, 'Gallery'), await Promise.all(photos));
  await phone.page.getByText('10 of 10').waitFor();
  await phone.page.getByRole('textbox', { name: 'Physical progress' }).fill('35');
  await phone.captureScreenshot('update-form-ten-photos-lower');

  await Promise.all([phone.page.waitForEvent('filechooser'), getButton(phone, 'Add PDF').click()]);
  await phone.restartApp();
  await phone.page.getByText('Your draft is safe').waitFor();
  await phone.page.evaluate(async () => {
    (await window.phoneControls).device.outboxStorage.failingWriteCount = Infinity;
  });
  await getButton(phone, 'Save update').click();
  await phone.captureScreenshot('update-form-restored-disk-full');
});

test('correction with permissions denied', async ({ openPhone, server }) => {
  const { admin, officer, project } = await createDivision(server);
  const content = await createSitePhoto({ workType: 'road', physicalPct: 50, seed: 1 }, '');
  const overrides = { physicalPct: 100, lat: null, lng: null, photos: [{ content }] };
  await returnTestUpdate(admin, await submitTestUpdate(officer, project, overrides));
  const phone = await openPhone({
    user: officer,
    cameraPermission: 'blocked',
    locationPermission: 'blocked',
  });
  await phone.page.getByText(project.code).click();
  await phone.page.getByRole('tab', { name: 'Progress' }).click();
  await getButton(phone, 'Correct and resend').click();
  await getButton(phone, 'Camera').click();
  await phone.captureScreenshot('update-form-correction-denied');
});

test('outbox', async ({ openPhone, server }) => {
  const { admin, officer, project } = await createDivision(server);
  const [drain, closedRoad, building] = await Promise.all(
    Object.entries(OTHER_WORKS).map(([code, name]) =>
      createTestProject(admin, { code, name, assignedOfficerIds: [officer.id] }),
    ),
  );
  const phone = await openPhone({ user: officer, position: NEAR_SITE });
  const { page } = phone;
  await page.getByText('4 assigned to you').waitFor();
  await page.getByRole('tab', { name: 'Outbox' }).click();
  await phone.captureScreenshot('outbox-empty');

  await page.getByRole('tab', { name: 'Projects' }).click();
  await phone.changeSettings({ isOnline: false });
  for (const work of [project, drain!, closedRoad!, building!]) {
    await openForm(phone, work.code);
    await fillForm(phone, '46');
    await getButton(phone, work === building ? 'Close form' : 'Save update').click();
    if (work === building) {
      await phone.captureScreenshot('project-with-draft');
    }
    await getButton(phone, 'Back').click();
  }
  await page.getByRole('tab', { name: 'Outbox' }).click();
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
  await page.getByText('This project has been closed').waitFor();
  await phone.captureScreenshot('outbox');
});

test('outbox with damaged storage', async ({ openPhone, server }) => {
  const officer = await server.createUser('field', { name: 'Anil Patil' });
  const phone = await openPhone({ user: officer });
  await phone.page.getByRole('tab', { name: 'Outbox' }).click();
  await phone.page.evaluate(async userId => {
    const { outboxStorage, appLifecycle } = (await window.phoneControls).device;
    await outboxStorage.setItems({ [`${userId}:1`]: '{', [`${userId}:2`]: '{"version":2}' });
    appLifecycle.enterForeground();
  }, officer.id);
  await phone.captureScreenshot('outbox-unreadable');

  await phone.page.evaluate(async () => {
    const { outboxStorage, appLifecycle } = (await window.phoneControls).device;
    outboxStorage.failingReadCount = Infinity;
    appLifecycle.enterForeground();
  });
  await phone.captureScreenshot('outbox-error');
});
