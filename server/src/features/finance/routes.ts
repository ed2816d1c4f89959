import {
  createFinancialEntrySchema,
  createPageSchema,
  editFinancialEntrySchema,
  financialEntryListQuerySchema,
  financialEntrySchema,
  idParamsSchema,
} from '@kosmark/domain';
import { sendCreation, type Router } from '../../shared/http/routing';
import { createFinancialEntry } from './application/createFinancialEntry';
import { deleteFinancialEntry } from './application/deleteFinancialEntry';
import { editFinancialEntry } from './application/editFinancialEntry';
import { listFinancialEntries } from './application/listFinancialEntries';

export function registerFinanceRoutes(router: Router): void {
  router.get(
    '/financial-entries',
    {
      schema: {
        summary: 'List financial entries, newest date first',
        querystring: financialEntryListQuerySchema,
        response: { 200: createPageSchema(financialEntrySchema) },
      },
    },
    request => listFinancialEntries(request.callerContext, request.query),
  );

  router.post(
    '/financial-entries',
    {
      schema: {
        summary: 'Create a financial entry',
        body: createFinancialEntrySchema,
        response: { '2xx': financialEntrySchema },
      },
    },
    async (request, reply) =>
      sendCreation(reply, await createFinancialEntry(request.callerContext, request.body)),
  );

  router.patch(
    '/financial-entries/:id',
    {
      schema: {
        summary: 'Edit a financial entry',
        params: idParamsSchema,
        body: editFinancialEntrySchema,
        response: { 200: financialEntrySchema },
      },
    },
    request => editFinancialEntry(request.callerContext, request.params.id, request.body),
  );

  router.delete(
    '/financial-entries/:id',
    { schema: { summary: 'Delete a financial entry', params: idParamsSchema } },
    async (request, reply) => {
      await deleteFinancialEntry(request.callerContext, request.params.id);
      return reply.status(204).send();
    },
  );
}
