import { createSamplePdf } from '../adapters/sampleFiles';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { getButton, openProject, pressButton, waitForText } from '../testing/browser/pageActions';

test('documents tab', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.notStarted, 'Documents');
  await phone.captureScreenshot('documents-empty');
  await pressButton(page, 'Back');

  await openProject(page, DEMO_CODES.tenPhotos, 'Documents');
  await phone.captureScreenshot('documents');

  const fileName = 'Revised general arrangement drawing.pdf';
  await phone.chooseFiles(getButton(page, 'Add document'), [
    { fileName, bytes: createSamplePdf('Drawing') },
  ]);
  await phone.captureScreenshot('documents-add');
  await pressButton(page, 'Close');
  await phone.chooseFiles(getButton(page, 'Add document'), [
    { fileName, bytes: new Uint8Array(8) },
  ]);
  await phone.captureScreenshot('documents-refused');
});

test('PDF viewer', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured, 'Documents');
  await phone.stallRequests('/attachments');
  await pressButton(page, /\.pdf/);
  await phone.captureScreenshot('pdf-viewer-loading');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('pdf-viewer-offline');

  await phone.restoreRequests();
  await phone.changeSettings({ isOnline: true });
  await waitForText(page, /Page 1 of/);
  await phone.captureScreenshot('pdf-viewer');
});
