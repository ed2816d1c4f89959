import { createSamplePdf } from '../adapters/sampleFiles';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { getButton, openProject, pressButton, waitForText } from '../testing/browser/pageActions';
import { uploadTestDocument } from '../testing/server/attachmentBuilders';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { createDivision } from './createDivision';

test('documents tab', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.notStarted, 'Documents');
  await phone.captureScreenshot('documents-empty');
  await pressButton(page, 'Back');

  await openProject(page, DEMO_CODES.tenPhotos, 'Documents');
  await phone.captureScreenshot('documents');

  await pressButton(page, 'Remove Work order.pdf');
  await phone.captureScreenshot('documents-remove');
  await pressButton(page, 'Cancel');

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

test('documents tab without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await waitForText(phone.page, DEMO_CODES.featured);
  await captureLoadStates(phone, { name: 'documents', pathPrefix: '/projects/' }, () =>
    openProject(phone.page, DEMO_CODES.featured, 'Documents'),
  );
});

test('document upload', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await openProject(phone.page, DEMO_CODES.featured, 'Documents');
  await phone.chooseFiles(getButton(phone.page, 'Add document'), [
    { fileName: 'Measurement book 14.pdf', bytes: createSamplePdf('Measurements') },
  ]);
  await captureWriteStates(phone, { name: 'documents-add', pathPrefix: '/attachments' }, 'Upload');
});

test('PDF viewer', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured, 'Documents');
  await captureLoadStates(phone, { name: 'pdf-viewer', pathPrefix: '/attachments' }, () =>
    pressButton(page, /\.pdf/),
  );
  await waitForText(page, /Page 1 of/);
  await phone.captureScreenshot('pdf-viewer');
});

test('PDF viewer with a damaged file', async ({ openPhone, server }) => {
  const { admin, project } = await createDivision(server);
  await uploadTestDocument(admin, { projectId: project.id });
  const phone = await openPhone({ user: admin });
  await openProject(phone.page, project.code, 'Documents');
  await pressButton(phone.page, /^measurements\.pdf/);
  await waitForText(phone.page, 'This PDF cannot be shown here');
  await phone.captureScreenshot('pdf-viewer-damaged');
});
