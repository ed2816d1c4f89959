import { randomUUID } from 'node:crypto';
import {
  buildUploadForm,
  createTestPdf,
  uploadTestDocument,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  buildEntryInput,
  createTestEntry,
} from '../../../../../dev/testing/server/financeBuilders';
import {
  buildHindranceInput,
  createTestHindrance,
} from '../../../../../dev/testing/server/hindranceBuilders';
import { editTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listItems, readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';
import {
  closeTestProject,
  prepareUpdateInput,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

/** `target` is the record whose id the request names. */
const RECORD_WRITES = [
  {
    route: 'POST /updates',
    entity: 'update',
    action: 'create',
    target: 'project',
    shouldMoveUpdatedAt: true,
    sendWrite: (api, id, { updateInput }) =>
      api.post('/updates', { ...updateInput, projectId: id }),
  },
  {
    route: 'POST /updates/:id/approve',
    entity: 'update',
    action: 'approve',
    target: 'update',
    shouldMoveUpdatedAt: true,
    sendWrite: (api, id) => api.post(`/updates/${id}/approve`),
  },
  {
    route: 'POST /updates/:id/return',
    entity: 'update',
    action: 'return',
    target: 'update',
    shouldMoveUpdatedAt: true,
    isAllowedWhenClosed: true,
    sendWrite: (api, id) => api.post(`/updates/${id}/return`, { returnReason: 'Blurred photos' }),
  },
  {
    route: 'POST /comments',
    entity: 'comment',
    action: 'create',
    target: 'update',
    sendWrite: (api, id) =>
      api.post('/comments', { id: randomUUID(), updateId: id, text: 'Noted' }),
  },
  {
    route: 'POST /financial-entries',
    entity: 'financial_entry',
    action: 'create',
    target: 'project',
    shouldMoveUpdatedAt: true,
    sendWrite: (api, id) => api.post('/financial-entries', buildEntryInput({ id })),
  },
  {
    route: 'PATCH /financial-entries/:id',
    entity: 'financial_entry',
    action: 'edit',
    target: 'entry',
    shouldMoveUpdatedAt: true,
    sendWrite: (api, id) => api.patch(`/financial-entries/${id}`, { refNo: 'RA-9' }),
  },
  {
    route: 'DELETE /financial-entries/:id',
    entity: 'financial_entry',
    action: 'delete',
    target: 'entry',
    shouldMoveUpdatedAt: true,
    sendWrite: (api, id) => api.delete(`/financial-entries/${id}`),
  },
  {
    route: 'POST /hindrances',
    entity: 'hindrance',
    action: 'create',
    target: 'project',
    sendWrite: (api, id) => api.post('/hindrances', buildHindranceInput({ id })),
  },
  {
    route: 'PATCH /hindrances/:id',
    entity: 'hindrance',
    action: 'edit',
    target: 'hindrance',
    sendWrite: (api, id) => api.patch(`/hindrances/${id}`, { remarks: 'Award passed' }),
  },
  {
    route: 'POST /attachments',
    entity: 'attachment',
    action: 'create',
    target: 'project',
    sendWrite: (api, projectId) =>
      api.post('/attachments', buildUploadForm({ projectId, kind: 'document' }, createTestPdf())),
  },
  {
    route: 'DELETE /attachments/:key',
    entity: 'attachment',
    action: 'delete',
    target: 'document',
    sendWrite: (api, remoteKey) => api.delete(`/attachments/${remoteKey}`),
  },
];

describe.each(PERSISTENCE_KINDS)("writes to a project's records on %s", kind => {
  const createDivision = setUpTestDivisions(kind);

  describe.each(RECORD_WRITES)('$route', write => {
    const { entity, action, shouldMoveUpdatedAt = false, isAllowedWhenClosed = false } = write;

    async function prepareWrite() {
      const division = await createDivision();
      const { admin, officer, project } = division;
      await editTestProject(admin, project, { assignedOfficerIds: [officer.id, admin.id] });
      const targetFactories = {
        project: async () => project.id,
        update: async () => (await submitTestUpdate(officer, project)).id,
        entry: async () => (await createTestEntry(admin, project)).id,
        hindrance: async () => (await createTestHindrance(admin, project)).id,
        document: async () =>
          (await uploadTestDocument(admin, { projectId: project.id })).remoteKey,
      };
      const targetId = await targetFactories[write.target]();
      const updateInput = await prepareUpdateInput(admin, project);
      const sendAs = (user, id = targetId) => write.sendWrite(user.api, id, { updateInput });
      return { ...division, project: await readTestProject(admin, project), targetId, sendAs };
    }

    test("increments the project's version", async () => {
      const { admin, project, sendAs } = await prepareWrite();

      await sendAs(admin);

      expect((await readTestProject(admin, project)).version).toBe(project.version + 1);
    });

    test(`${shouldMoveUpdatedAt ? 'moves' : 'keeps'} the project's updatedAt`, async () => {
      const { admin, project, sendAs } = await prepareWrite();

      await requireSuccess(sendAs(admin));

      const { updatedAt } = await readTestProject(admin, project);
      expect(updatedAt > project.updatedAt).toBe(shouldMoveUpdatedAt);
    });

    test(`sends the assigned officer a ${entity} event`, async () => {
      const { admin, officer, project, sendAs } = await prepareWrite();
      const socket = await openAuthenticatedSocket(officer.api);

      await requireSuccess(sendAs(admin));

      expect((await socket.waitForMessage({ entity })).projectId).toBe(project.id);
    });

    test('writes an audit row under the project', async () => {
      const { admin, project, sendAs } = await prepareWrite();

      await sendAs(admin);

      const [auditEntry] = await listItems(admin, `/audit-log?projectId=${project.id}`);
      expect(auditEntry).toMatchObject({ entity, action, userId: admin.id });
    });

    test('rejects a viewer as forbidden', async () => {
      const { viewer, sendAs } = await prepareWrite();

      expect((await sendAs(viewer)).status).toBe(403);
    });

    test('answers an unassigned officer as if the record did not exist', async () => {
      const { unassignedOfficer, targetId, sendAs } = await prepareWrite();
      const unknownId = randomUUID();
      const { message } = (await sendAs(unassignedOfficer, unknownId)).body;

      const { body } = await sendAs(unassignedOfficer);

      expect(body).toEqual({ code: 'not_found', message: message.replace(unknownId, targetId) });
    });

    test(`${isAllowedWhenClosed ? 'succeeds' : 'is rejected'} on a closed project`, async () => {
      const { admin, officer, project, sendAs } = await prepareWrite();
      await closeTestProject(officer, admin, project);

      expect(await sendAs(admin)).toMatchObject(
        isAllowedWhenClosed ? { status: 200 } : { status: 409, body: { code: 'project_closed' } },
      );
    });
  });
});
