import { idParamsSchema, MIME_BY_REPORT_FORMAT, monthlyReportQuerySchema } from '@kosmark/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import path from 'node:path';
import type { Router } from '../../shared/http/routing';
import { WorkerPool } from '../../shared/workers/WorkerPool';
import { createMonthlyReport } from './application/createMonthlyReport';
import { createProjectReport } from './application/createProjectReport';
import type { ReportFile, ReportRenderer, ReportTask } from './application/ReportTask';

function sendReport(reply: FastifyReply, { fileName, format, content }: ReportFile): FastifyReply {
  return reply
    .type(MIME_BY_REPORT_FORMAT[format])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

export function registerReportRoutes(router: Router): void {
  const workerPool = new WorkerPool<ReportTask, Uint8Array>({
    modulePath: path.join(__dirname, 'renderReport.worker'),
    threadCount: 2,
    maxTaskCount: 200,
    maxHeapMb: 512,
  });
  router.addHook('onClose', () => workerPool.stopThreads());

  /** Rendering stops when the client of `request` disconnects. */
  function createRenderer(request: FastifyRequest): ReportRenderer {
    return loadTask => workerPool.runTask(loadTask, request.signal);
  }

  router.get(
    '/reports/monthly',
    {
      schema: {
        summary: 'Download the monthly progress report of the readable projects, as XLSX or PDF',
        querystring: monthlyReportQuerySchema,
      },
    },
    async (request, reply) =>
      sendReport(
        reply,
        await createMonthlyReport(request.callerContext, createRenderer(request), request.query),
      ),
  );

  router.get(
    '/projects/:id/report',
    { schema: { summary: 'Download the report of a project, as PDF', params: idParamsSchema } },
    async (request, reply) =>
      sendReport(
        reply,
        await createProjectReport(
          request.callerContext,
          createRenderer(request),
          request.params.id,
        ),
      ),
  );
}
