import { getCalendarDate } from '@kosmark/domain';
import { strFromU8, unzipSync } from 'fflate';
import {
  uploadTestDocument,
  uploadTestPhoto,
} from '../../../dev/testing/server/attachmentBuilders';
import { createTestEntry } from '../../../dev/testing/server/financeBuilders';
import { createTestHindrance } from '../../../dev/testing/server/hindranceBuilders';
import { openSocket } from '../../../dev/testing/server/TestSocket';
import {
  closeTestProject,
  createApprovedUpdate,
  createTestComment,
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../dev/testing/server/updateBuilders';

export const REMARKS = { remarks: 'Land is not handed over.' };

export const createUserId = async ({ server }) => (await server.createUser('field')).id;
export const createUpdateId = async ({ officer, project }) =>
  (await submitTestUpdate(officer, project)).id;
export const createEntryId = async ({ admin, project }) =>
  (await createTestEntry(admin, project)).id;
export const createHindranceId = async ({ officer, project }) =>
  (await createTestHindrance(officer, project)).id;
export const createPhotoKey = async ({ officer, project }) =>
  (await submitTestUpdate(officer, project)).attachments[0].remoteKey;
export const createUnsubmittedPhotoKey = async ({ officer }) =>
  (await uploadTestPhoto(officer)).remoteKey;
export const createDocumentKey = async ({ officer, project }) =>
  (await uploadTestDocument(officer, { projectId: project.id })).remoteKey;
export const stallProject = async ({ admin, project }) =>
  (await admin.api.post(`/projects/${project.id}/stall`, REMARKS)).body.id;
export const completeProject = async ({ officer, admin, project }) =>
  (await createApprovedUpdate(officer, admin, project, { physicalPct: 100 })).projectId;
export const closeProject = async ({ officer, admin, project }) =>
  (await closeTestProject(officer, admin, project)).id;

export function createUpdateBody({ caller, officer, project }) {
  const canUpload = ['field', 'reviewer', 'admin'].includes(caller.role);
  return prepareUpdateInput(canUpload ? caller : officer, project);
}

export async function downloadMonthlyWorkbook({ caller }) {
  const month = getCalendarDate(Date.now()).slice(0, 7);
  const { status, body } = await caller.api.get(`/reports/monthly?month=${month}&format=xlsx`);
  return {
    status,
    body: status === 200 && Object.values(unzipSync(body)).map(part => strFromU8(part)),
  };
}

export async function receiveProjectEvents({ admin, officer, project, caller }) {
  const socket = await openSocket(caller.api);
  socket.sendMessage({ type: 'authenticate', accessToken: caller.api.accessToken ?? '' });
  if ((await socket.waitForMessage({})).type === 'unauthorized') {
    return { status: 401 };
  }
  await createTestComment(admin, await submitTestUpdate(officer, project));
  await createTestEntry(admin, project);
  await createTestHindrance(admin, project);
  await uploadTestDocument(admin, { projectId: project.id });
  // Every user receives an edit of their own account, which marks the end of the events.
  await admin.api.patch(`/users/${caller.id}`, { name: 'Renamed user' });
  await socket.waitForMessage({ entity: 'user', id: caller.id });
  return { status: 200, body: socket.messages };
}
