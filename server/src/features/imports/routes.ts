import { canAdminister, fileOutlineSchema, importSummarySchema } from '@kosmark/domain';
import type { FastifyRequest } from 'fastify';
import { assertPermitted } from '../../shared/errors/assertions';
import { discardUnreadBody } from '../../shared/http/multipart';
import type { Router } from '../../shared/http/routing';
import { importProjects } from './application/importProjects';
import { previewImport } from './application/previewImport';
import { readFileUpload, readRegisterUpload } from './readImportUpload';
import { startFileParser } from './startFileParser';

/** A hook, so that the file of any other role is never buffered. */
async function requireAdmin({ callerContext: { actor } }: FastifyRequest): Promise<void> {
  assertPermitted(canAdminister(actor), actor, 'import projects');
}

const UPLOAD_HOOKS = { preHandler: requireAdmin, onError: discardUnreadBody };

export function registerImportRoutes(router: Router): void {
  const parseFile = startFileParser(router);

  router.post(
    '/imports/outline',
    {
      ...UPLOAD_HOOKS,
      schema: {
        summary: 'List the sheets of a CSV or XLSX file, with their first rows',
        consumes: ['multipart/form-data'],
        response: { 200: fileOutlineSchema },
      },
    },
    async request => parseFile(await readFileUpload(request)),
  );

  router.post(
    '/imports/preview',
    {
      ...UPLOAD_HOOKS,
      schema: {
        summary: 'Report what importing a register of works would do',
        consumes: ['multipart/form-data'],
        response: { 200: importSummarySchema },
      },
    },
    async request =>
      previewImport(request.callerContext, parseFile, await readRegisterUpload(request)),
  );

  router.post(
    '/imports',
    {
      ...UPLOAD_HOOKS,
      schema: {
        summary: 'Import the valid rows of a register of works, skipping existing codes',
        consumes: ['multipart/form-data'],
        response: { 200: importSummarySchema },
      },
    },
    async request =>
      importProjects(request.callerContext, parseFile, await readRegisterUpload(request)),
  );
}
