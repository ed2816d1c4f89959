import {
  formatFinancialPct,
  formatLakh,
  type MonthlyReport,
  type SchemeGroup,
} from '@kosmark/domain';
import type { ReportOrigin } from '../../application/ReportTask';
import {
  buildLetterhead,
  buildSignatureLines,
  buildSpacer,
  buildStatisticTiles,
  buildTextBlock,
} from '../pdf/commonElements';
import type { PdfElement, Section } from '../pdf/elements';
import { PAGE_FORMATS, renderPdf } from '../pdf/renderPdf';
import { COLORS } from '../reportStyle';
import {
  formatGrandTotalLabel,
  formatSubtotalLabel,
  formatTitle,
  listNotes,
  listSubtitles,
  NO_WORKS_MESSAGE,
} from './monthlyWording';
import { buildHeaderRows, buildProjectRow, buildTotalRow } from './pdfRows';

const WIDTH = PAGE_FORMATS.landscape.contentWidth;

function buildOverview({ projectCount, total }: MonthlyReport): PdfElement {
  if (projectCount === 0) {
    return buildTextBlock(WIDTH, 11, [{ text: NO_WORKS_MESSAGE }]);
  }
  return buildStatisticTiles(WIDTH, {
    Works: String(projectCount),
    'Sanctioned (₹ lakh)': formatLakh(total.revisedCost),
    'Spent this month': formatLakh(total.spentThisMonth),
    'Spent this year': formatLakh(total.spentThisYear),
    'Spent in all': formatLakh(total.spentInAll),
    'Physical progress': `${total.physicalPctThisMonth}%`,
    'Financial progress': formatFinancialPct(total.financialPct),
  });
}

function buildClosing({ period, projectCount, total }: MonthlyReport): PdfElement[] {
  const notes = listNotes(period).map((note, index) => ({
    text: `${index + 1}. ${note}`,
    color: COLORS.secondaryText,
  }));
  return [
    buildTotalRow(formatGrandTotalLabel(projectCount), total, COLORS.accentFill),
    buildSpacer(8),
    buildTextBlock(WIDTH, 6.5, notes),
    buildSignatureLines(WIDTH),
  ];
}

/** The last row stays with the subtotal and `closing`, so that no page holds only those. */
function buildSchemeSection(
  { scheme, rows, subtotal }: SchemeGroup,
  closing: PdfElement[],
): Section {
  const projectRows = rows.map(buildProjectRow);
  const subtotalRow = buildTotalRow(formatSubtotalLabel(rows.length), subtotal, COLORS.subtleFill);
  return {
    header: [
      buildSpacer(9),
      buildTextBlock(WIDTH, 9, [{ text: scheme, isBold: true, color: COLORS.accent }]),
      buildSpacer(3),
      ...buildHeaderRows(),
    ],
    groups: [
      ...projectRows.slice(0, -1).map(row => [row]),
      [...projectRows.slice(-1), subtotalRow, ...closing],
    ],
  };
}

export function renderMonthlyPdf(report: MonthlyReport, origin: ReportOrigin): Promise<Buffer> {
  const { period, groups } = report;
  const title = formatTitle(period);
  const letterhead = buildLetterhead(WIDTH, title, listSubtitles(period, origin));
  const sections = [
    { groups: [[...letterhead, buildOverview(report)]] },
    ...groups.map(group =>
      buildSchemeSection(group, group === groups.at(-1) ? buildClosing(report) : []),
    ),
  ];
  return renderPdf({ title, origin, orientation: 'landscape', sections });
}
