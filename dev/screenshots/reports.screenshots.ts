import type { Page } from '@playwright/test';
import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { getVisibleText, openProject, pressButton, pressTab } from '../testing/browser/pageActions';
import { createTestProject } from '../testing/server/projectBuilders';

async function openMonthlyReport(page: Page): Promise<void> {
  await pressTab(page, 'Summary');
  await pressButton(page, 'Monthly report');
  await getVisibleText(page, 'Excel workbook').waitFor();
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
  await getVisibleText(page, /^Page 1 of/).waitFor();
  await phone.captureScreenshot('report-monthly-viewer');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Excel workbook' }).click();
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

  await admin.api.patch(`/projects/${project.id}`, { assignedOfficerIds: [] });
  await phone.changeSettings({ isOnline: true });
  await getVisibleText(phone.page, 'No projects to report on').waitFor();
  await phone.captureScreenshot('report-monthly-empty');
});

test('project report', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openProject(phone.page, DEMO_CODES.featured);

  await phone.changeSettings({ isOnline: false });
  await pressButton(phone.page, 'Share project report');
  await phone.captureScreenshot('report-project-offline');
});
