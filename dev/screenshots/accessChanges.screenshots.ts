import type { Page } from '@playwright/test';
import { createSamplePdf } from '../adapters/sampleFiles';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  openHindranceRegister,
  openProject,
  openTimelineUpdate,
  pressButton,
  pressTab,
  waitForText,
} from '../testing/browser/pageActions';
import { uploadTestDocument } from '../testing/server/attachmentBuilders';
import { editTestProject } from '../testing/server/projectBuilders';
import { closeTestProject, submitTestUpdate } from '../testing/server/updateBuilders';
import { buildIllustratedUpdate, createDivision } from './createDivision';

/** Each function starts on the Overview of a project with one update and one document. */
const SCREEN_OPENERS = {
  overview: async () => {},
  'update-form': (page: Page) => pressButton(page, 'Add update'),
  async update(page: Page) {
    await pressTab(page, 'Progress');
    await openTimelineUpdate(page);
  },
  async 'photo-viewer'(page: Page) {
    await pressTab(page, 'Progress');
    await pressButton(page, 'Photo 1 of 1');
  },
  async 'pdf-viewer'(page: Page) {
    await pressTab(page, 'Documents');
    await pressButton(page, /\.pdf/);
  },
  hindrances: openHindranceRegister,
  async 'hindrance-form'(page: Page) {
    await openHindranceRegister(page);
    await pressButton(page, 'Record hindrance');
  },
  async 'entry-form'(page: Page) {
    await pressTab(page, 'Finance');
    await pressButton(page, 'Add financial entry');
    await enterText(page, 'Amount', '12,50,000');
  },
  editor: (page: Page) => pressButton(page, 'Edit project'),
};

for (const name of [
  'overview',
  'update-form',
  'update',
  'photo-viewer',
  'pdf-viewer',
  'hindrances',
  'hindrance-form',
] as const) {
  test(`${name} after unassignment`, async ({ openPhone, server }) => {
    const { admin, officer, project } = await createDivision(server);
    await submitTestUpdate(officer, project, await buildIllustratedUpdate(40));
    const pdf = Buffer.from(createSamplePdf('Work order'));
    await uploadTestDocument(admin, { projectId: project.id }, pdf);
    const phone = await openPhone({ user: officer });
    await openProject(phone.page, project.code);
    await SCREEN_OPENERS[name](phone.page);

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    await waitForText(phone.page, 'This project is no longer available');
    await phone.captureScreenshot(`${name}-access-lost`);
  });
}

for (const name of ['update-form', 'hindrance-form', 'entry-form', 'editor'] as const) {
  test(`${name} after the project closes`, async ({ openPhone, server }) => {
    const { admin, officer, project } = await createDivision(server);
    await editTestProject(admin, project, { assignedOfficerIds: [officer.id, admin.id] });
    const phone = await openPhone({ user: admin });
    await openProject(phone.page, project.code);
    await SCREEN_OPENERS[name](phone.page);

    await closeTestProject(officer, admin, project);

    await waitForText(phone.page, 'This project has been closed');
    await phone.captureScreenshot(`${name}-project-closed`);
  });
}

test('entry form after a role change', async ({ openPhone, server }) => {
  const { admin, reviewer, project } = await createDivision(server);
  const phone = await openPhone({ user: reviewer });
  await openProject(phone.page, project.code);
  await SCREEN_OPENERS['entry-form'](phone.page);

  await admin.api.patch(`/users/${reviewer.id}`, { role: 'viewer' });

  await waitForText(phone.page, 'Your role no longer allows');
  await phone.advanceTime(6_000);
  await phone.captureScreenshot('entry-form-access-lost');
});

test('review after a role change', async ({ openPhone, server }) => {
  const { admin, reviewer, officer, project } = await createDivision(server);
  await submitTestUpdate(officer, project, await buildIllustratedUpdate(40));
  const phone = await openPhone({ user: reviewer });
  await pressTab(phone.page, 'Review');
  await pressButton(phone.page, /From 0% to 40%/);

  await admin.api.patch(`/users/${reviewer.id}`, { role: 'viewer' });

  await waitForText(phone.page, 'Your role has been changed');
  await phone.captureScreenshot('review-access-lost');
});

test('administration after a role change', async ({ openPhone, server }) => {
  const { admin } = await createDivision(server);
  const secondAdmin = await server.createUser('admin');
  const phone = await openPhone({ user: admin });
  await pressButton(phone.page, 'Profile');
  await pressButton(phone.page, /^Users/);
  await waitForText(phone.page, 'Anil Patil');

  await secondAdmin.api.patch(`/users/${admin.id}`, { role: 'reviewer' });

  await waitForText(phone.page, 'Your role has been changed');
  await phone.captureScreenshot('administration-access-lost');
});
