import sharp from 'sharp';
import { createSamplePdf } from '../../dev/adapters/sampleFiles';
import { expect, test } from '../../dev/testing/browser/fixtures';
import {
  enterText,
  getButton,
  getVisibleText,
  openProject,
  pressButton,
  pressTab,
} from '../../dev/testing/browser/pageActions';
import { createTestProject } from '../../dev/testing/server/projectBuilders';

const PROJECT = {
  code: 'EE/RD/2026-27/14 Dtd. 20.05.2026',
  name: 'Improvement and upgradation of the major district road from Wai to Pachwad, with reconstruction of cross drainage works, protection walls, pucca side drains in built-up areas and road furniture, under the State Road Fund for the year 2026-27',
};

async function createTwelveMegapixelPhoto(fileName) {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  const image = sharp({ create: { width: 4000, height: 3000, channels: 3, noise } });
  return { fileName, bytes: await image.jpeg().toBuffer() };
}

test('an update saved offline survives a restart, reaches the reviewer and moves the project', async ({
  openPhone,
  server,
}) => {
  const officer = await server.createUser('field');
  const reviewer = await server.createUser('reviewer');
  const project = await createTestProject(await server.createUser('admin'), {
    ...PROJECT,
    assignedOfficerIds: [officer.id],
  });
  const officerPhone = await openPhone({ user: officer, position: project });
  const officerPage = officerPhone.page;
  const { page: reviewerPage } = await openPhone({ user: reviewer });
  await pressTab(reviewerPage, 'Review');

  await test.step('the officer saves 40% offline, with two photos and a PDF', async () => {
    await openProject(officerPage, project.code);
    await officerPhone.changeSettings({ isOnline: false });
    await pressButton(officerPage, 'Add update');
    await officerPage.getByRole('textbox', { name: 'Physical progress' }).fill('40');
    await officerPhone.chooseFiles(
      getButton(officerPage, 'Gallery'),
      await Promise.all(['left.jpg', 'right.jpg'].map(createTwelveMegapixelPhoto)),
    );
    await getButton(officerPage, /^View photo 2/).waitFor();
    await officerPhone.chooseFiles(getButton(officerPage, 'Add PDF'), [
      { fileName: 'Density test.pdf', bytes: createSamplePdf('Density test') },
    ]);
    await getButton(officerPage, 'Remove Density test.pdf').waitFor();
    await enterText(officerPage, 'Remarks', 'Wet mix macadam laid up to km 7/400.');
    await pressButton(officerPage, 'Save update');
    await getButton(officerPage, 'Add update').waitFor();
  });

  await test.step('the update is still queued after a restart', async () => {
    await officerPhone.restartApp();
    await pressTab(officerPage, 'Outbox');
    await expect(getVisibleText(officerPage, 'Queued')).toBeVisible();
  });

  await test.step('the reviewer receives it live after the officer reconnects, and approves', async () => {
    await pressTab(officerPage, 'Projects');
    await officerPhone.changeSettings({ isOnline: true });
    await pressButton(reviewerPage, new RegExp(project.code));
    await expect(getVisibleText(reviewerPage, 'Density test.pdf')).toBeVisible();
    await pressButton(reviewerPage, 'Approve');
  });

  await test.step("the officer's card shows In progress at 40%", async () => {
    await expect(getButton(officerPage, new RegExp(project.code))).toHaveText(
      /In progress.*Physical40%/,
    );
  });

  await test.step('the server holds the photos at 1600 px', async () => {
    const [update] = (await reviewer.api.get('/updates')).body.items;
    const { body: photo } = await reviewer.api.get(
      `/attachments/${update.attachments[0].remoteKey}`,
    );
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1200 });
  });
});
