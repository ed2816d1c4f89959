import type { Page } from '@playwright/test';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  openProject,
  pressButton,
  pressRadio,
  pressTab,
  waitForText,
} from '../testing/browser/pageActions';
import { createTestProject, editTestProject } from '../testing/server/projectBuilders';

async function openMonthlyReport(page: Page): Promise<void> {
  await pressTab(page, 'Summary');
  await pressButton(page, 'Monthly report');
  await waitForText(page, 'Excel workbook');
}

test('monthly report', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await openMonthlyReport(page);
  await phone.captureScreenshot('report-monthly');

  await phone.failRequests('/reports');
  await pressButton(page, 'Open PDF');
  await page.getByRole('alert').waitFor();
  await phone.captureScreenshot('report-monthly-error');

  await phone.restoreRequests();
  await pressButton(page, 'Open PDF');
  await waitForText(page, /^Page 1 of/);
  await phone.captureScreenshot('report-monthly-viewer');

  await pressButton(page, 'Back');
  await pressRadio(page, 'Excel workbook');
  await phone.stallRequests('/reports');
  await pressButton(page, 'Share workbook');
  await phone.captureScreenshot('report-monthly-preparing');
});

test('monthly report offline and without projects', async ({ openPhone, server }) => {
  const admin = await server.createUser('admin');
  const officer = await server.createUser('field');
  const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
  const phone = await openPhone({ user: officer });
  await openMonthlyReport(phone.page);

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('report-monthly-offline');

  await editTestProject(admin, project, { assignedOfficerIds: [] });
  await phone.changeSettings({ isOnline: true });
  await waitForText(phone.page, 'No projects to report on');
  await phone.captureScreenshot('report-monthly-empty');
});

test('project report', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openProject(phone.page, DEMO_CODES.featured);

  await phone.changeSettings({ isOnline: false });
  await pressButton(phone.page, 'Share project report');
  await phone.captureScreenshot('report-project-offline');
});
