import {
  createHindranceSchema,
  createPageSchema,
  editHindranceSchema,
  hindranceListQuerySchema,
  hindranceSchema,
  idParamsSchema,
} from '@kosmark/domain';
import { sendCreation, type Router } from '../../shared/http/routing';
import { createHindrance } from './application/createHindrance';
import { editHindrance } from './application/editHindrance';
import { listHindrances } from './application/listHindrances';

export function registerHindranceRoutes(router: Router): void {
  router.get(
    '/hindrances',
    {
      schema: {
        summary: "List a project's hindrances, newest start date first",
        querystring: hindranceListQuerySchema,
        response: { 200: createPageSchema(hindranceSchema) },
      },
    },
    request => listHindrances(request.callerContext, request.query),
  );

  router.post(
    '/hindrances',
    {
      schema: {
        summary: 'Record a hindrance',
        body: createHindranceSchema,
        response: { '2xx': hindranceSchema },
      },
    },
    async (request, reply) =>
      sendCreation(reply, await createHindrance(request.callerContext, request.body)),
  );

  router.patch(
    '/hindrances/:id',
    {
      schema: {
        summary: 'Edit or clear a hindrance',
        params: idParamsSchema,
        body: editHindranceSchema,
        response: { 200: hindranceSchema },
      },
    },
    request => editHindrance(request.callerContext, request.params.id, request.body),
  );
}
