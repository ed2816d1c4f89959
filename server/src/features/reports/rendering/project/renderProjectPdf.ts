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
import type { Content } from 'pdfmake/interfaces';
import type { ProjectReportTask } from '../../application/ReportTask';
import {
  buildLetterhead,
  buildSignatureLines,
  buildStatisticTiles,
  renderPdf,
} from '../pdfDocument';
import { buildText } from '../pdfText';
import { COLORS } from '../reportStyle';
import { buildFactSection } from './buildFactSection';
import { buildPhotoSection } from './buildPhotoSection';
import { drawProgressChart } from './drawProgressChart';
import {
  buildHindranceSection,
  buildMilestoneSection,
  buildOrderSection,
  buildPaymentSection,
} from './recordSections';
import { buildHeading } from './sections';

function buildOverview(project: FlaggedProject, today: CalendarDate): Content {
  const flagLabels = project.attentionFlags.map(flag => ATTENTION_FLAG_LABELS[flag]).join(' · ');
  const warningStyle = { color: COLORS.danger, marginBottom: 8 };
  return [
    buildText(project.name, { fontSize: 12, bold: true, lineHeight: 1.1, marginBottom: 9 }),
    buildStatisticTiles([
      { label: 'Status', value: PROJECT_STATUS_LABELS[project.status] },
      { label: 'Physical progress', value: `${project.physicalPct}%` },
      { label: 'Planned progress', value: `${calculatePlannedPct(project, today)}%` },
      { label: 'Financial progress', value: formatFinancialPct(project.financialPct) },
    ]),
    flagLabels ? buildText(`Needs attention: ${flagLabels}`, warningStyle) : [],
    project.stallRemarks ? buildText(`Stalled: ${project.stallRemarks}`, warningStyle) : [],
  ];
}

function buildChartSection(
  { project, approvals, entries }: ProjectReportTask,
  today: CalendarDate,
): Content {
  const series = {
    planned: getPlanPoints(project),
    physical: buildPhysicalHistory(approvals),
    financial: buildFinancialHistory(entries, project.sanctionedCost),
  };
  return {
    stack: [buildHeading('Progress over time'), { svg: drawProgressChart(series, today) }],
    unbreakable: true,
  };
}

export function renderProjectPdf(task: ProjectReportTask): Promise<Buffer> {
  const { project } = task;
  const today = getCalendarDate(task.createdAt);
  return renderPdf({
    title: `Project report, ${project.code}`,
    origin: task,
    orientation: 'portrait',
    margin: 40,
    fontSize: 8.5,
    content: [
      buildLetterhead('Project report', [project.code, `Position as on ${formatDate(today)}`]),
      buildOverview(project, today),
      buildFactSection(project),
      buildChartSection(task, today),
      buildMilestoneSection(project),
      buildOrderSection(project.revisions),
      buildHindranceSection(task.hindrances, today),
      buildPaymentSection(task.entries),
      buildPhotoSection(task.photos),
      buildSignatureLines(),
    ],
  });
}
