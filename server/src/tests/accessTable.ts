import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildUserInput } from '../../../dev/testing/server/accountRequests';
import {
  buildUploadForm,
  createTestJpeg,
  createTestPdf,
  uploadTestDocument,
  uploadTestPhoto,
} from '../../../dev/testing/server/attachmentBuilders';
import { buildEntryInput, createTestEntry } from '../../../dev/testing/server/financeBuilders';
import {
  buildHindranceInput,
  createTestHindrance,
} from '../../../dev/testing/server/hindranceBuilders';
import { buildProjectInput } from '../../../dev/testing/server/projectBuilders';
import { openSocket } from '../../../dev/testing/server/TestSocket';
import {
  closeTestProject,
  createApprovedUpdate,
  createTestComment,
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../dev/testing/server/updateBuilders';
import {
  ADMINS,
  ASSIGNED_WRITERS,
  CONTRIBUTORS,
  LIST_READERS,
  OFFICE,
  PROJECT_ADMINS,
  PUBLIC,
  READERS,
  RECIPIENTS,
  SIGNED_IN,
  UPLOADER_ONLY,
  WRITERS,
} from './accessPolicies';

const REMARKS = { remarks: 'Land is not handed over.' };

const createUserId = async ({ server }) => (await server.createUser('field')).id;
const createUpdateId = async ({ officer, project }) =>
  (await submitTestUpdate(officer, project)).id;
const createEntryId = async ({ admin, project }) => (await createTestEntry(admin, project)).id;
const createHindranceId = async ({ officer, project }) =>
  (await createTestHindrance(officer, project)).id;
const createPhotoKey = async ({ officer, project }) =>
  (await submitTestUpdate(officer, project)).attachments[0].remoteKey;
const createUnsubmittedPhotoKey = async ({ officer }) => (await uploadTestPhoto(officer)).remoteKey;
const createDocumentKey = async ({ officer, project }) =>
  (await uploadTestDocument(officer, { projectId: project.id })).remoteKey;
const stallProject = async ({ admin, project }) =>
  (await admin.api.post(`/projects/${project.id}/stall`, REMARKS)).body.id;
const completeProject = async ({ officer, admin, project }) =>
  (await createApprovedUpdate(officer, admin, project, { physicalPct: 100 })).projectId;
const closeProject = async ({ officer, admin, project }) =>
  (await closeTestProject(officer, admin, project)).id;

function createUpdateBody({ caller, officer, project }) {
  const canUpload = ['field', 'reviewer', 'admin'].includes(caller.role);
  return prepareUpdateInput(canUpload ? caller : officer, project);
}

async function receiveProjectEvents({ admin, officer, project, caller }) {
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

/**
 * A row is a route, its policy and how to make a valid request:
 * - `arrange` creates the target and resolves the value for `:id` or `:key`, by default the project's id;
 * - `createBody` builds the body;
 * - `sendRequest` replaces the whole request.
 */
export const ACCESS_TABLE = [
  ['GET /health', PUBLIC],
  [
    'POST /auth/login',
    PUBLIC,
    { createBody: ({ officer }) => pick(officer, ['email', 'password']) },
  ],
  ['POST /auth/refresh', PUBLIC, { createBody: ({ officer }) => pick(officer, ['refreshToken']) }],
  ['POST /auth/logout', PUBLIC, { createBody: () => ({ refreshToken: 'unknown' }) }],
  ['GET /auth/me', SIGNED_IN],
  [
    'POST /auth/password',
    SIGNED_IN,
    {
      createBody: ({ caller }) => ({ currentPassword: caller.password, newPassword: randomUUID() }),
    },
  ],
  ['GET /events', LIST_READERS, { sendRequest: receiveProjectEvents }],

  ['GET /users', ADMINS],
  ['POST /users', ADMINS, { createBody: () => buildUserInput() }],
  ['PATCH /users/:id', ADMINS, { arrange: createUserId, createBody: () => ({ role: 'admin' }) }],
  [
    'POST /users/:id/password',
    ADMINS,
    { arrange: createUserId, createBody: () => ({ password: randomUUID() }) },
  ],
  [
    'POST /users/:id/transfer-projects',
    ADMINS,
    {
      arrange: ({ officer }) => officer.id,
      createBody: ({ admin, project }) => ({ toUserId: admin.id, projectIds: [project.id] }),
    },
  ],
  ['GET /audit-log', ADMINS],

  ['GET /projects', LIST_READERS],
  ['GET /projects?ids=:id', LIST_READERS],
  ['GET /projects/versions', LIST_READERS],
  ['GET /projects/:id', READERS],
  ['GET /projects/:id/progress-history', READERS],
  ['GET /projects/:id/documents', READERS],
  ['POST /projects', ADMINS, { createBody: () => buildProjectInput() }],
  ['PATCH /projects/:id', PROJECT_ADMINS, { createBody: () => ({ name: 'Renamed work' }) }],
  ['POST /projects/:id/stall', PROJECT_ADMINS, { createBody: () => REMARKS }],
  ['POST /projects/:id/resume', PROJECT_ADMINS, { arrange: stallProject }],
  ['POST /projects/:id/close', PROJECT_ADMINS, { arrange: completeProject }],
  ['POST /projects/:id/reopen', PROJECT_ADMINS, { arrange: closeProject }],

  [
    'POST /attachments for an update',
    WRITERS,
    {
      createBody: async () =>
        buildUploadForm({ updateId: randomUUID(), kind: 'photo' }, await createTestJpeg()),
    },
  ],
  [
    'POST /attachments for a project',
    CONTRIBUTORS,
    {
      createBody: ({ project }) =>
        buildUploadForm({ projectId: project.id, kind: 'document' }, createTestPdf()),
    },
  ],
  ['GET /attachments/:key of a photo', READERS, { arrange: createPhotoKey }],
  ['GET /attachments/:key?variant=thumbnail', READERS, { arrange: createPhotoKey }],
  ['GET /attachments/:key of a document', READERS, { arrange: createDocumentKey }],
  [
    'GET /attachments/:key before its update exists',
    UPLOADER_ONLY,
    { arrange: createUnsubmittedPhotoKey },
  ],
  ['DELETE /attachments/:key', OFFICE, { arrange: createDocumentKey }],

  ['GET /updates', LIST_READERS, { arrange: createUpdateId }],
  ['GET /updates?state=submitted&limit=500', LIST_READERS, { arrange: createUpdateId }],
  ['GET /updates?projectId=:id', READERS],
  ['GET /updates/:id', READERS, { arrange: createUpdateId }],
  ['POST /updates', ASSIGNED_WRITERS, { createBody: createUpdateBody }],
  ['POST /updates/:id/approve', OFFICE, { arrange: createUpdateId }],
  [
    'POST /updates/:id/return',
    OFFICE,
    { arrange: createUpdateId, createBody: () => ({ returnReason: 'Blurred photos' }) },
  ],
  ['GET /comments?updateId=:id', READERS, { arrange: createUpdateId }],
  [
    'POST /comments',
    CONTRIBUTORS,
    {
      createBody: async scenario => ({
        id: randomUUID(),
        updateId: await createUpdateId(scenario),
        text: 'Noted',
      }),
    },
  ],

  ['GET /financial-entries?limit=500', LIST_READERS, { arrange: createEntryId }],
  ['GET /financial-entries?projectId=:id', READERS],
  ['POST /financial-entries', OFFICE, { createBody: ({ project }) => buildEntryInput(project) }],
  [
    'PATCH /financial-entries/:id',
    OFFICE,
    { arrange: createEntryId, createBody: () => ({ amount: '500' }) },
  ],
  ['DELETE /financial-entries/:id', OFFICE, { arrange: createEntryId }],

  ['GET /hindrances?projectId=:id', READERS],
  ['POST /hindrances', CONTRIBUTORS, { createBody: ({ project }) => buildHindranceInput(project) }],
  [
    'PATCH /hindrances/:id',
    CONTRIBUTORS,
    { arrange: createHindranceId, createBody: () => REMARKS },
  ],

  ['GET /notifications', RECIPIENTS],
  ['POST /notifications/read', SIGNED_IN],
];
