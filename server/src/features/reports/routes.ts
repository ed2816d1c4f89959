import { idParamsSchema, MIME_BY_REPORT_FORMAT, monthlyReportQuerySchema } from '@kosmark/domain';
import type { FastifyReply } from 'fastify';
import type { Router } from '../../shared/http/routing';
import { createMonthlyReport } from './application/createMonthlyReport';
import { createProjectReport } from './application/createProjectReport';
import type { ReportFile } from './application/ReportTask';
import { startReportPool } from './startReportPool';

function sendReport(reply: FastifyReply, { fileName, format, content }: ReportFile): FastifyReply {
  return reply
    .type(MIME_BY_REPORT_FORMAT[format])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

/** A request's `signal` stops its rendering when the client disconnects. */
export function registerReportRoutes(router: Router): void {
  // With a pool of its own, a workbook neither waits for PDFs nor loads their libraries.
  const poolsByFormat = {
    pdf: startReportPool(router, 'renderPdfReport.worker'),
    xlsx: startReportPool(router, 'renderWorkbook.worker'),
  };

  router.get(
    '/reports/monthly',
    {
      schema: {
        summary: 'Download the monthly progress report of the readable projects, as XLSX or PDF',
        querystring: monthlyReportQuerySchema,
      },
    },
    async ({ callerContext, query, signal }, reply) => {
      const report = await createMonthlyReport(
        callerContext,
        loadTask => poolsByFormat[query.format].runTask(loadTask, signal),
        query,
      );
      return sendReport(reply, report);
    },
  );

  router.get(
    '/projects/:id/report',
    { schema: { summary: 'Download the report of a project, as PDF', params: idParamsSchema } },
    async ({ callerContext, params, signal }, reply) => {
      const report = await createProjectReport(
        callerContext,
        loadTask => poolsByFormat.pdf.runTask(loadTask, signal),
        params.id,
      );
      return sendReport(reply, report);
    },
  );
}
