import {
  ATTENTION_FLAG_LABELS,
  buildFinancialHistory,
  buildPhysicalHistory,
  calculatePlannedPct,
  formatDate,
  formatFinancialPct,
  getCalendarDate,
  getPlanPoints,
  PROJECT_STATUS_LABELS,
  type CalendarDate,
  type FlaggedProject,
} from '@kosmark/domain';
import { compact } from 'es-toolkit';
import type { ProjectReportTask } from '../../application/ReportTask';
import {
  buildLetterhead,
  buildSignatureLines,
  buildSpacer,
  buildStatisticTiles,
  buildTextBlock,
} from '../pdf/commonElements';
import type { Paragraph, Section } from '../pdf/elements';
import { renderPdf } from '../pdf/renderPdf';
import { COLORS } from '../reportStyle';
import { buildFactSection } from './buildFactSection';
import { buildPhotoSection } from './buildPhotoSection';
import { buildProgressChart } from './buildProgressChart';
import {
  buildHindranceSection,
  buildMilestoneSection,
  buildOrderSection,
  buildPaymentSection,
} from './recordSections';
import { buildHeading, CONTENT_WIDTH, FONT_SIZE } from './sections';

function listWarnings({ attentionFlags, stallRemarks }: FlaggedProject): Paragraph[] {
  const flagLabels = attentionFlags.map(flag => ATTENTION_FLAG_LABELS[flag]).join(' · ');
  return compact([
    flagLabels && `Needs attention: ${flagLabels}`,
    stallRemarks && `Stalled: ${stallRemarks}`,
  ]).map(text => ({ text, color: COLORS.danger }));
}

function buildOverviewSection(project: FlaggedProject, today: CalendarDate): Section {
  const details = [project.code, `Position as on ${formatDate(today)}`];
  const elements = [
    ...buildLetterhead(CONTENT_WIDTH, 'Project report', details),
    buildTextBlock(CONTENT_WIDTH, 12, [{ text: project.name, isBold: true }]),
    buildSpacer(8),
    buildStatisticTiles(CONTENT_WIDTH, {
      Status: PROJECT_STATUS_LABELS[project.status],
      'Physical progress': `${project.physicalPct}%`,
      'Planned progress': `${calculatePlannedPct(project, today)}%`,
      'Financial progress': formatFinancialPct(project.financialPct),
    }),
    { ...buildTextBlock(CONTENT_WIDTH, FONT_SIZE, listWarnings(project)), paddingY: 6 },
  ];
  return { groups: [elements] };
}

function buildChartSection(
  { project, approvals, entries }: ProjectReportTask,
  today: CalendarDate,
): Section {
  const series = {
    planned: getPlanPoints(project),
    physical: buildPhysicalHistory(approvals),
    financial: buildFinancialHistory(entries, project.sanctionedCost),
  };
  return {
    header: buildHeading('Progress over time'),
    groups: [[buildProgressChart(series, today)]],
  };
}

export function renderProjectPdf(task: ProjectReportTask): Promise<Buffer> {
  const { project } = task;
  const today = getCalendarDate(task.createdAt);
  return renderPdf({
    title: `Project report, ${project.code}`,
    origin: task,
    orientation: 'portrait',
    sections: [
      buildOverviewSection(project, today),
      buildFactSection(project),
      buildChartSection(task, today),
      buildMilestoneSection(project),
      buildOrderSection(project.revisions),
      buildHindranceSection(task.hindrances, today),
      buildPaymentSection(task.entries),
      buildPhotoSection(task.photos),
      { groups: [[buildSignatureLines(CONTENT_WIDTH)]] },
    ],
  });
}
