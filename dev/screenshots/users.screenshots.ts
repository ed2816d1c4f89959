import type { Page } from '@playwright/test';
import { test } from '../testing/browser/fixtures';
import {
  enterSearchText,
  enterText,
  pressButton,
  selectOption,
  waitForText,
} from '../testing/browser/pageActions';
import { editTestProject } from '../testing/server/projectBuilders';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { createDivision } from './createDivision';

async function openUsers(page: Page) {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Users/);
}

async function openOfficer(page: Page) {
  await openUsers(page);
  await pressButton(page, /^Anil Patil/);
}

test('user list', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await captureLoadStates(phone, { name: 'users', pathPrefix: '/users' }, () => openUsers(page));
  await waitForText(page, 'Anil Patil');
  await phone.captureScreenshot('users');
  await enterText(page, 'Search by name or email', 'Gauri');
  await phone.captureScreenshot('users-no-matches');
  await enterText(page, 'Search by name or email', 'Vasant');
  await pressButton(page, /^Vasant Gaikwad/);
  await phone.captureScreenshot('user-detail-disabled');
});

test('user detail', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openOfficer(page);
  await phone.captureScreenshot('user-detail');
  await pressButton(page, 'Disable account');
  await phone.captureScreenshot('user-disable');
  await phone.changeSettings({ isOnline: false });
  await pressButton(page, 'Disable only');
  await phone.captureScreenshot('user-detail-offline');
});

test('password reset', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: (await createDivision(server)).admin });
  const { page } = phone;
  await openOfficer(page);
  await pressButton(page, /^Reset password/);
  await phone.captureScreenshot('user-reset-password');
  await pressButton(page, 'Set this password');
  await waitForText(page, 'The password is not shown again');
  await phone.captureScreenshot('user-reset-password-done');
});

test('failing password reset', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  await openOfficer(phone.page);
  await pressButton(phone.page, /^Reset password/);
  const options = { name: 'user-reset-password', pathPrefix: '/users/' };
  await captureWriteStates(phone, options, 'Set this password');
});

test('new user', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('admin') });
  const { page } = phone;
  await openUsers(page);
  await pressButton(page, 'Add user');
  await pressButton(page, 'Save user');
  await phone.captureScreenshot('user-form-invalid');
  await enterText(page, 'Name', 'गौरी शिंदे');
  await enterText(page, 'Official email', 'gauri.shinde@satara.example');
  await phone.captureScreenshot('user-form');
  await pressButton(page, /^Role:/);
  await phone.captureScreenshot('user-form-roles');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save user');
  await waitForText(page, 'Account created');
  await phone.captureScreenshot('user-created');
});

test('edited user', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  await openOfficer(phone.page);
  await pressButton(phone.page, /^Edit details/);
  await captureWriteStates(phone, { name: 'user-form', pathPrefix: '/users/' }, 'Save user');
});

test('project transfer', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openOfficer(page);
  await pressButton(page, /^Transfer projects/);
  await phone.captureScreenshot('transfer-projects');
  await selectOption(page, 'Transfer to', 'Imran Shaikh');
  const options = { name: 'transfer-projects', pathPrefix: '/users/' };
  await captureWriteStates(phone, options, /^Transfer \d+/);
});

test('project transfer without projects', async ({ openPhone, server }) => {
  const { admin, project } = await createDivision(server);
  const phone = await openPhone({ user: admin });
  await openOfficer(phone.page);
  await pressButton(phone.page, /^Transfer projects/);
  await editTestProject(admin, project, { assignedOfficerIds: [] });
  await waitForText(phone.page, 'Nothing to transfer');
  await phone.captureScreenshot('transfer-projects-empty');
});

test('project assignment', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openOfficer(page);
  await pressButton(page, /^Assign projects/);
  await enterSearchText(page, 'metro station');
  await phone.captureScreenshot('assign-projects-no-matches');
  await pressButton(page, 'Clear filters');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await phone.captureScreenshot('assign-projects');
  const options = { name: 'assign-projects', pathPrefix: '/users/' };
  await captureWriteStates(phone, options, 'Assign 2 projects');
});

test('project assignment without projects', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: (await createDivision(server)).admin });
  await openOfficer(phone.page);
  await pressButton(phone.page, /^Assign projects/);
  await phone.captureScreenshot('assign-projects-empty');
});
