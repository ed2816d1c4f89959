import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildUserInput } from '../../../dev/testing/server/accountRequests';
import {
  buildUploadForm,
  createTestJpeg,
  createTestPdf,
} from '../../../dev/testing/server/attachmentBuilders';
import { buildEntryInput } from '../../../dev/testing/server/financeBuilders';
import { buildHindranceInput } from '../../../dev/testing/server/hindranceBuilders';
import { buildImportForm } from '../../../dev/testing/server/importBuilders';
import { buildProjectInput } from '../../../dev/testing/server/projectBuilders';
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
import {
  closeProject,
  completeProject,
  createDocumentKey,
  createEntryId,
  createHindranceId,
  createPhotoKey,
  createUnsubmittedPhotoKey,
  createUpdateBody,
  createUpdateId,
  createUserId,
  downloadMonthlyWorkbook,
  receiveProjectEvents,
  REMARKS,
  stallProject,
} from './accessRequests';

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
    'POST /users/:id/assign-projects',
    ADMINS,
    { arrange: createUserId, createBody: ({ project }) => ({ projectIds: [project.id] }) },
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

  ['GET /reports/monthly', LIST_READERS, { sendRequest: downloadMonthlyWorkbook }],
  ['GET /projects/:id/report', READERS],

  ['POST /imports/outline', ADMINS, { createBody: () => buildImportForm() }],
  ['POST /imports/preview', ADMINS, { createBody: () => buildImportForm() }],
  ['POST /imports', ADMINS, { createBody: () => buildImportForm() }],

  ['GET /notifications', RECIPIENTS],
  ['POST /notifications/read', SIGNED_IN],
];
