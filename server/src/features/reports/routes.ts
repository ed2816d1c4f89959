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

/** Rendering stops when the client of the request disconnects. */
function createRendererFactory(
  router: Router,
  workerName: string,
): (request: FastifyRequest) => ReportRenderer {
  const workerPool = new WorkerPool<ReportTask, Uint8Array>({
    modulePath: path.join(__dirname, workerName),
    threadCount: 2,
    maxTaskCount: 200,
    maxHeapMb: 512,
  });
  router.addHook('onClose', () => workerPool.stopThreads());
  return request => loadTask => workerPool.runTask(loadTask, request.signal);
}

export function registerReportRoutes(router: Router): void {
  // With a pool of its own, a workbook neither waits for PDFs nor loads their libraries.
  const rendererFactories = {
    pdf: createRendererFactory(router, 'renderPdfReport.worker'),
    xlsx: createRendererFactory(router, 'renderWorkbook.worker'),
  };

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
        await createMonthlyReport(
          request.callerContext,
          rendererFactories[request.query.format](request),
          request.query,
        ),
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
          rendererFactories.pdf(request),
          request.params.id,
        ),
      ),
  );
}
