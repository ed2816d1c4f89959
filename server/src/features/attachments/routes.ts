import {
  attachmentQuerySchema,
  attachmentSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@kosmark/domain';
import { z } from 'zod';
import { discardUnreadBody } from '../../shared/http/multipart';
import { sendCreation, type Router } from '../../shared/http/routing';
import { getAttachmentFile, listDocuments } from './application/readAttachments';
import { removeProjectDocument } from './application/removeProjectDocument';
import { uploadAttachment } from './application/uploadAttachment';
import { readUpload } from './readUpload';
import { sendAttachmentFile } from './sendAttachmentFile';

const keyParamsSchema = z.object({ key: idSchema });

export function registerAttachmentRoutes(router: Router): void {
  router.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a photo or PDF for an update, or a PDF for a project',
        consumes: ['multipart/form-data'],
        response: { '2xx': attachmentSchema },
      },
      onError: discardUnreadBody,
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      return sendCreation(reply, await uploadAttachment(request.callerContext, upload));
    },
  );

  router.get(
    '/attachments/:key',
    {
      schema: {
        summary: 'Download a file or its thumbnail',
        params: keyParamsSchema,
        querystring: attachmentQuerySchema,
      },
    },
    async ({ callerContext, params, query }, reply) =>
      sendAttachmentFile(reply, await getAttachmentFile(callerContext, params.key, query.variant)),
  );

  router.delete(
    '/attachments/:key',
    { schema: { summary: 'Remove a project document', params: keyParamsSchema } },
    async (request, reply) => {
      await removeProjectDocument(request.callerContext, request.params.key);
      return reply.status(204).send();
    },
  );

  router.get(
    '/projects/:id/documents',
    {
      schema: {
        summary: 'List the PDFs of a project and its updates, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(attachmentSchema) },
      },
    },
    request => listDocuments(request.callerContext, request.params.id, request.query),
  );
}
