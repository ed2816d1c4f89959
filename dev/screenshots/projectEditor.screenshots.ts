import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  openProject,
  pressButton,
  pressCheckbox,
  pressRadio,
  scrollToText,
  selectDate,
  waitForText,
} from '../testing/browser/pageActions';
import { createApprovedUpdate, submitTestUpdate } from '../testing/server/updateBuilders';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { createDivision } from './createDivision';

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

test('officer list without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  await captureLoadStates(phone, { name: 'editor-officers', pathPrefix: '/users' }, async () => {
    await pressButton(phone.page, 'New project');
    await pressButton(phone.page, /^Assigned officers:/);
  });
});

test('saving a project', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  await openProject(phone.page, DEMO_CODES.longName);
  await pressButton(phone.page, 'Edit project');
  await captureWriteStates(phone, { name: 'editor', pathPrefix: '/projects/' }, 'Save project');
});

test('closing a project with a pending update', async ({ openPhone, server }) => {
  const { admin, officer, project } = await createDivision(server);
  await submitTestUpdate(officer, project, { physicalPct: 90 });
  await createApprovedUpdate(officer, admin, project, { physicalPct: 100 });
  const phone = await openPhone({ user: admin });
  await openProject(phone.page, project.code);
  await pressButton(phone.page, 'Project actions');
  await pressButton(phone.page, /^Close project/);
  await waitForText(phone.page, '90% by Anil Patil');
  await phone.captureScreenshot('project-close');
  const options = { name: 'project-close', pathPrefix: `/projects/${project.id}/close` };
  await captureWriteStates(phone, options, 'Close project');
});
