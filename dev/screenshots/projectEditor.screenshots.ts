import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  openProject,
  pressButton,
  pressCheckbox,
  pressRadio,
  scrollToText,
  selectDate,
} from '../testing/browser/pageActions';

test('new project', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin', locationPermission: 'blocked' });
  const { page } = phone;
  await pressButton(page, 'New project');
  await phone.captureScreenshot('editor-new');
  await pressButton(page, /^Assigned officers:/);
  await pressCheckbox(page, 'Anil Patil');
  await phone.captureScreenshot('editor-officers');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save project');
  await phone.captureScreenshot('editor-invalid');
  await pressButton(page, 'Use my location');
  await phone.captureScreenshot('editor-location-denied');
});

test('existing project', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured);
  await pressButton(page, 'Project actions');
  await phone.captureScreenshot('project-actions');
  await pressButton(page, /^Mark as stalled/);
  await page.getByLabel('Remarks').waitFor();
  await phone.captureScreenshot('project-stall');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit project');
  await phone.captureScreenshot('editor');
  await selectDate(page, 'Target date', '2030-03-31');
  await pressRadio(page, 'Time extension');
  await scrollToText(page, /^Target date$/);
  await phone.captureScreenshot('editor-time-extension');
  await scrollToText(page, /^Location$/);
  await phone.captureScreenshot('editor-location');
  await pressButton(page, /^Alignment:/);
  await phone.captureScreenshot('editor-alignment');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Done');
  await pressButton(page, 'Drop a pin');
  await phone.captureScreenshot('editor-pin');
  await pressButton(page, 'Done');
  await scrollToText(page, /^Milestones/);
  await phone.captureScreenshot('editor-milestones');
});
