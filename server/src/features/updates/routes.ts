import {
  approveUpdateSchema,
  createPageSchema,
  idParamsSchema,
  progressUpdateSchema,
  returnUpdateSchema,
  submitUpdateSchema,
  updateListQuerySchema,
} from '@kosmark/domain';
import { sendCreation, type Router } from '../../shared/http/routing';
import { approveUpdate } from './application/approveUpdate';
import { getUpdate, listUpdates } from './application/readUpdates';
import { returnUpdate } from './application/returnUpdate';
import { submitUpdate } from './application/submitUpdate';

const UPDATE_BY_ID_SCHEMA = { params: idParamsSchema, response: { 200: progressUpdateSchema } };

export function registerUpdateRoutes(router: Router): void {
  router.get(
    '/updates',
    {
      schema: {
        summary: 'List progress updates: the review queue oldest first, others newest first',
        querystring: updateListQuerySchema,
        response: { 200: createPageSchema(progressUpdateSchema) },
      },
    },
    request => listUpdates(request.callerContext, request.query),
  );

  router.get(
    '/updates/:id',
    { schema: { summary: 'Read a progress update', ...UPDATE_BY_ID_SCHEMA } },
    request => getUpdate(request.callerContext, request.params.id),
  );

  router.post(
    '/updates',
    {
      schema: {
        summary: 'Submit a progress update whose attachments are uploaded',
        body: submitUpdateSchema,
        response: { '2xx': progressUpdateSchema },
      },
    },
    async (request, reply) =>
      sendCreation(reply, await submitUpdate(request.callerContext, request.body)),
  );

  router.post(
    '/updates/:id/approve',
    { schema: { summary: 'Approve an update', ...UPDATE_BY_ID_SCHEMA, body: approveUpdateSchema } },
    ({ callerContext, params, body }) =>
      approveUpdate(callerContext, params.id, body.overrideLowerPct),
  );

  router.post(
    '/updates/:id/return',
    { schema: { summary: 'Return an update', ...UPDATE_BY_ID_SCHEMA, body: returnUpdateSchema } },
    ({ callerContext, params, body }) => returnUpdate(callerContext, params.id, body.returnReason),
  );
}
